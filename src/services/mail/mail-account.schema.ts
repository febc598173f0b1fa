import { z } from 'zod';

import { DEFAULT_FOLDER, IMAP_TLS_PORT } from './mail-providers';
import type { MailAccount, MailSettings } from './mail.types';

const MAX_PORT = 65_535;
const HOST_NAME = /^[a-z\d]([a-z\d.-]*[a-z\d])?$/;

type FieldErrorCode =
  'host' | 'port' | 'username' | 'password' | 'passwordAgain' | 'folder' | 'tls';

export type MailAccountValues = z.input<ReturnType<typeof createMailAccountSchema>>;

/** A stored password goes only to the server and user it was typed for, and never loses TLS. */
function canReusePassword(stored: MailSettings, edited: MailSettings): boolean {
  return (
    stored.host === edited.host &&
    stored.username === edited.username &&
    (edited.isTlsEnabled || !stored.isTlsEnabled)
  );
}

export function hasStoredPassword(account: MailAccount | null): boolean {
  return account !== null && account.lastError?.code !== 'password-missing';
}

/** When `account` is being edited, an empty password stands for the stored one. */
export function createMailAccountSchema(
  account: MailAccount | null,
  getMessage: (code: FieldErrorCode) => string,
) {
  const storedSettings = hasStoredPassword(account) ? account?.settings : undefined;
  return z
    .object({
      label: z.string().trim(),
      host: z.string().trim().toLowerCase().regex(HOST_NAME, getMessage('host')),
      port: z
        .string()
        .trim()
        .refine((text) => /^[1-9]\d*$/.test(text) && Number(text) <= MAX_PORT, getMessage('port')),
      isTlsEnabled: z.boolean(),
      username: z.string().trim().min(1, getMessage('username')),
      password: storedSettings ? z.string() : z.string().min(1, getMessage('password')),
      folder: z.string().trim().min(1, getMessage('folder')),
      isPec: z.boolean(),
      isAutoImportEnabled: z.boolean(),
    })
    .refine(({ isPec, isTlsEnabled }) => isTlsEnabled || !isPec, {
      path: ['isTlsEnabled'],
      error: getMessage('tls'),
    })
    .refine(
      (values) =>
        values.password !== '' ||
        !storedSettings ||
        canReusePassword(storedSettings, toSettings(values)),
      { path: ['password'], error: getMessage('passwordAgain') },
    );
}

export function toSettings(values: Omit<MailSettings, 'port'> & { port: string }): MailSettings {
  const { label, host, port, isTlsEnabled, username, folder, isPec } = values;
  return { label, host, port: Number(port), isTlsEnabled, username, folder, isPec };
}

export function toAccountValues(account: MailAccount | null): MailAccountValues {
  if (account) {
    const { settings, isAutoImportEnabled } = account;
    return { ...settings, port: String(settings.port), password: '', isAutoImportEnabled };
  }
  return {
    label: '',
    host: '',
    port: String(IMAP_TLS_PORT),
    isTlsEnabled: true,
    username: '',
    password: '',
    folder: DEFAULT_FOLDER,
    isPec: false,
    isAutoImportEnabled: true,
  };
}
