import { MAX_FILE_SIZE } from '@/constants/limits';

import { buildEmail, buildPec } from '../../../test/builders/email';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { buildZip } from '../../../test/builders/zip';
import { replyTo, startImapFixture } from '../../../test/support/imap';
import {
  buildInvoicePec,
  buildTruncatedInvoicePec,
  createMailServices,
  listInvoiceNumbers,
} from '../../../test/support/mail';

async function syncMessages(...messages: Uint8Array<ArrayBuffer>[]) {
  const services = await createMailServices();
  services.mailClient.setMessages(messages);
  const run = await services.syncNow();
  const failures = await services.mailAccountService.listFailures(services.accountId);
  return { ...services, run, failures };
}

describe('a synced message', () => {
  it('is imported without its unsupported attachments', async () => {
    const attachments = [
      { fileName: 'a.xml', content: buildInvoiceBytes() },
      { fileName: 'a.pdf', content: buildPdf() },
    ];

    const { database } = await syncMessages(buildPec({ attachments }));

    expect(await database.getAll('SELECT format FROM documents ORDER BY 1')).toEqual([
      { format: 'email' },
      { format: 'invoice' },
    ]);
  });

  it('is passed over when it has no supported attachment', async () => {
    const attachments = [{ fileName: 'a.pdf', content: buildPdf() }];

    const { run, getAccount } = await syncMessages(buildEmail(), buildEmail({ attachments }));

    expect(run).toMatchObject({ processedCount: 2, newEmailCount: 0, failureCount: 0 });
    expect(await getAccount()).toMatchObject({ lastUid: 2 });
  });

  it('counts only the invoices that are new', async () => {
    const content = await buildZip({
      '1.xml': buildInvoiceBytes({ number: '1' }),
      '2.xml': buildInvoiceBytes({ number: '2' }),
    });

    const { run } = await syncMessages(buildInvoicePec('1'), buildInvoicePec('zip', content));

    expect(run).toMatchObject({ newEmailCount: 2, newInvoiceCount: 2 });
  });

  it('reports a damaged attachment with its stored email', async () => {
    const { failures } = await syncMessages(buildTruncatedInvoicePec('1'));

    expect(failures).toMatchObject([
      {
        subject: 'Fattura 1',
        fileName: 'a.xml',
        reason: 'xml-truncated',
        documentId: expect.any(Number),
      },
    ]);
  });

  it('does not block later messages when it cannot be parsed', async () => {
    const services = await syncMessages(Uint8Array.of(0, 1, 2), buildInvoicePec('2'));

    expect(services.failures).toMatchObject([{ subject: null, reason: 'email-malformed' }]);
    expect(await listInvoiceNumbers(services)).toEqual(['2']);
  });

  it('is reported by subject when it exceeds the size limit', async () => {
    const oversizedMessage = new Uint8Array(MAX_FILE_SIZE + 1);
    oversizedMessage.set(buildEmail({ subject: 'Archivio 2026' }));

    const services = await syncMessages(oversizedMessage, buildInvoicePec('2'));

    expect(services.failures).toMatchObject([
      { subject: 'Archivio 2026', fileName: null, reason: 'file-too-large' },
    ]);
    expect(await listInvoiceNumbers(services)).toEqual(['2']);
  });

  it('does not block later messages when the server refuses it', async () => {
    const { client, account } = await startImapFixture({
      messages: [1, 2].map((uid) => ({ uid, bytes: buildInvoicePec(String(uid)) })),
      intercept: replyTo(/^UID FETCH 1 \(BODY/, '$tag NO Message is corrupt'),
    });
    const services = await createMailServices(
      {},
      {
        ...client,
        fetchSince: (_, cursor) => client.fetchSince(account, cursor),
      },
    );

    await services.syncNow();

    const failures = await services.mailAccountService.listFailures(services.accountId);
    expect(failures).toMatchObject([{ reason: 'server-refused' }]);
    expect(await listInvoiceNumbers(services)).toEqual(['2']);
  });

  it('keeps its failure listed after a later clean sync', async () => {
    const { syncNow, mailAccountService, accountId } = await syncMessages(Uint8Array.of(0));

    await syncNow();

    expect(await mailAccountService.listFailures(accountId)).toHaveLength(1);
  });
});
