import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes } from '../builders/invoice';
import { buildInvoicePec, createMailServices, listInvoiceNumbers } from '../support/mail';
import { startDovecot, type Dovecot } from './dovecot';

let dovecot: Dovecot;
beforeAll(async () => {
  dovecot = await startDovecot();
});
afterAll(() => dovecot.stop());

async function connectMailbox(folder = 'INBOX') {
  const mailbox = dovecot.createMailbox();
  const values = { ...mailbox.account, port: String(mailbox.account.port), folder };
  return { mailbox, services: await createMailServices(values, dovecot.client) };
}

describe('sync against Dovecot', () => {
  it('imports a signed invoice from a PEC', async () => {
    const { mailbox, services } = await connectMailbox();
    const envelope = await buildEnvelope(buildInvoiceBytes({ number: '7/A' }));
    mailbox.deliver(buildInvoicePec('7/A', envelope));

    const run = await services.syncNow();

    expect(run).toMatchObject({ status: 'completed', newEmailCount: 1, newInvoiceCount: 1 });
    expect(await listInvoiceNumbers(services)).toEqual(['7/A']);
    expect(
      await services.database.getAll(
        "SELECT signature_status AS signatureStatus FROM documents WHERE format = 'invoice'",
      ),
    ).toEqual([{ signatureStatus: 'valid' }]);
  });

  it('finds nothing pending on a second run', async () => {
    const { mailbox, services } = await connectMailbox();
    mailbox.deliver(buildInvoicePec('1'));
    await services.syncNow();

    expect(await services.syncNow()).toMatchObject({ status: 'completed', pendingCount: 0 });
  });

  it('reads a recreated folder from its first message', async () => {
    const { mailbox, services } = await connectMailbox('Fatture');
    mailbox.createFolder('Fatture');
    mailbox.deliver(buildInvoicePec('1'), 'Fatture');
    await services.syncNow();
    mailbox.deleteFolder('Fatture');
    mailbox.createFolder('Fatture');
    mailbox.deliver(buildInvoicePec('2'), 'Fatture');

    await services.syncNow();

    expect(await listInvoiceNumbers(services)).toEqual(['1', '2']);
  });

  it('pauses the account after a wrong password', async () => {
    const { services } = await connectMailbox();
    await services.editAccount({ password: 'wrong' });

    await services.mailSyncService.syncAutomatically();

    expect(await services.getAccount()).toMatchObject({
      isPaused: true,
      lastError: { code: 'authentication-failed' },
    });
  });
});
