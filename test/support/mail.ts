import type { Services } from '@/services/create-services';
import type { MailAccountValues } from '@/services/mail/mail-account.schema';
import type { MailClient } from '@/platform/mail-client';

import { buildPec } from '../builders/email';
import { buildInvoiceBytes } from '../builders/invoice';
import { TEST_MAIL_ACCOUNT } from '../../dev/mail.fake';
import { activatePro } from './activate-pro';
import { createTestServices } from './test-services';

export function buildInvoicePec(number: string, content = buildInvoiceBytes({ number })) {
  return buildPec({ subject: `Fattura ${number}`, attachments: [{ fileName: 'a.xml', content }] });
}

export function buildTruncatedInvoicePec(number: string) {
  return buildInvoicePec(number, buildInvoiceBytes({ number }).slice(0, 900));
}

/** A subscriber's services with one saved account. `client` replaces the fake's two methods. */
export async function createMailServices(
  values: Partial<MailAccountValues> = {},
  client?: MailClient,
) {
  const services = await createTestServices();
  Object.assign(services.platform.mailClient, client);
  await activatePro(services);
  const { mailAccountService, mailSyncService, platform } = services;
  const accountValues = { ...TEST_MAIL_ACCOUNT, ...values };
  const accountId = await mailAccountService.saveAccount(null, accountValues);
  return {
    ...services,
    accountId,
    mailClient: platform.mailClient,
    syncNow: () => mailSyncService.syncNow(accountId),
    getAccount: async () => (await mailAccountService.listAccounts())[0],
    editAccount: (changes: Partial<MailAccountValues>) =>
      mailAccountService.saveAccount(accountId, { ...accountValues, ...changes }),
  };
}

export async function listInvoiceNumbers({ database }: Services): Promise<string[]> {
  const rows = await database.getAll<{ number: string }>('SELECT number FROM invoices ORDER BY 1');
  return rows.map(({ number }) => number);
}
