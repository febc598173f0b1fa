import type { SecureStorage } from '@/platform/secure-storage';

/** Secure storage cannot list its keys, and it outlives the database that names the accounts. */
const ACCOUNT_IDS_KEY = 'mail-account-ids';

const getPasswordKey = (accountId: string) => `mail.${accountId}`;

async function readAccountIds(secureStorage: SecureStorage): Promise<string[]> {
  return JSON.parse((await secureStorage.getItem(ACCOUNT_IDS_KEY)) ?? '[]') as string[];
}

export function readMailPassword(secureStorage: SecureStorage, accountId: string) {
  return secureStorage.getItem(getPasswordKey(accountId));
}

export async function writeMailPassword(
  secureStorage: SecureStorage,
  accountId: string,
  password: string,
): Promise<void> {
  const accountIds = new Set([...(await readAccountIds(secureStorage)), accountId]);
  await secureStorage.setItem(ACCOUNT_IDS_KEY, JSON.stringify([...accountIds]));
  await secureStorage.setItem(getPasswordKey(accountId), password);
}

/** Removes every stored password except those of `keptAccountIds`. It needs no open archive. */
export async function removeMailPasswords(
  secureStorage: SecureStorage,
  keptAccountIds: readonly string[] = [],
): Promise<void> {
  const accountIds = await readAccountIds(secureStorage);
  const remainingIds = accountIds.filter((accountId) => keptAccountIds.includes(accountId));
  for (const accountId of accountIds) {
    if (!remainingIds.includes(accountId))
      await secureStorage.removeItem(getPasswordKey(accountId));
  }
  await (remainingIds.length > 0
    ? secureStorage.setItem(ACCOUNT_IDS_KEY, JSON.stringify(remainingIds))
    : secureStorage.removeItem(ACCOUNT_IDS_KEY));
}
