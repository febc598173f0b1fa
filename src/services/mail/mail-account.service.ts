import type { SqlExecutor } from '@/database/database';
import { encodeHex } from '@/lib/bytes';
import { CodedError } from '@/lib/errors';

import type { EntitlementService } from '../pro/entitlement.service';
import type { ServiceContext } from '../service-context';
import * as accounts from './mail-account.repository';
import { createMailAccountSchema, toSettings, type MailAccountValues } from './mail-account.schema';
import { toSyncError } from './mail-errors';
import { deleteFailures, listFailures } from './mail-failure.repository';
import { readMailPassword, removeMailPasswords, writeMailPassword } from './mail-passwords';
import type { ConnectionTestResult } from './mail.types';
import { prepareLogin } from './prepare-login';

const ACCOUNT_ID_SIZE = 16;
const FAILURE_PAGE_LENGTH = 10;

async function validateValues(
  executor: SqlExecutor,
  accountId: string | null,
  values: MailAccountValues,
) {
  const account = accountId === null ? null : await accounts.findAccount(executor, accountId);
  if (accountId !== null && !account) {
    throw new CodedError('account-not-found', `accountId ${accountId} does not exist`);
  }
  const validValues = createMailAccountSchema(account, (code) => code).parse(values);
  return { account, settings: toSettings(validValues) };
}

export function createMailAccountService({
  platform,
  database,
  entitlementService,
}: ServiceContext & { entitlementService: EntitlementService }) {
  const { secureStorage, cryptography, mailClient } = platform;

  async function removeUnusedPasswords(executor: SqlExecutor) {
    const accountIds = (await accounts.listAccounts(executor)).map(({ id }) => id);
    await removeMailPasswords(secureStorage, accountIds);
  }

  return {
    listAccounts: () => accounts.listAccounts(database),

    countSyncedEmails: () => accounts.countSyncedEmails(database),

    /** Adds an account when `accountId` is null. Resolves with the account's id. */
    async saveAccount(accountId: string | null, values: MailAccountValues): Promise<string> {
      await entitlementService.requirePro();
      const { password, isAutoImportEnabled } = values;
      const id = accountId ?? encodeHex(cryptography.generateRandomBytes(ACCOUNT_ID_SIZE));
      await database.runTransaction(async (transaction) => {
        const { account, settings } = await validateValues(transaction, accountId, values);
        if (account) {
          await accounts.updateSettings(transaction, account, settings);
          await accounts.updateAutoImport(transaction, id, isAutoImportEnabled);
        } else {
          await accounts.insertAccount(transaction, id, settings, isAutoImportEnabled);
        }
        // Inside the transaction, so that a keystore failure also undoes the new host.
        if (password !== '') await writeMailPassword(secureStorage, id, password);
      });
      return id;
    },

    async setAutoImport(accountId: string, isEnabled: boolean): Promise<void> {
      await entitlementService.requirePro();
      await accounts.updateAutoImport(database, accountId, isEnabled);
    },

    /** Needs no PRO, so that a former subscriber can remove a password. Documents stay. */
    deleteAccount: (accountId: string) =>
      database.runTransaction(async (transaction) => {
        await accounts.deleteAccount(transaction, accountId);
        await removeUnusedPasswords(transaction);
      }),

    /** Removes the passwords that a failed commit or an earlier installation left behind. */
    removeUnusedPasswords: () => database.runExclusive(removeUnusedPasswords),

    /** Tries `values` without saving them. */
    async testConnection(
      accountId: string | null,
      values: MailAccountValues,
    ): Promise<ConnectionTestResult> {
      await entitlementService.requirePro();
      const { account, settings } = await validateValues(database, accountId, values);
      try {
        const password =
          account && values.password === ''
            ? await readMailPassword(secureStorage, account.id)
            : values.password;
        return await mailClient.testConnection(await prepareLogin(platform, settings, password));
      } catch (error) {
        return { error: toSyncError(error) };
      }
    },

    listFailures: (accountId: string) => listFailures(database, accountId, FAILURE_PAGE_LENGTH),

    /** Removes the failures that the user has seen, which uncovers the older ones. */
    dismissFailures: (failureIds: readonly number[]) => deleteFailures(database, failureIds),
  };
}
