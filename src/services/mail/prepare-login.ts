import type { MailLogin } from '@/platform/mail-client';
import type { Platform } from '@/platform/platform';

import { LocalMailError } from './mail-errors';
import type { MailSettings } from './mail.types';

/** Rejects when a connection attempt is pointless. */
export async function prepareLogin(
  { device }: Platform,
  settings: MailSettings,
  password: string | null,
): Promise<MailLogin> {
  if (password === null) throw new LocalMailError('password-missing', 'password is null');
  if (!(await device.isConnected())) throw new LocalMailError('offline', 'isConnected is false');
  return { ...settings, password };
}
