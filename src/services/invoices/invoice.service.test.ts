import type { InvoiceOptions } from '../../../test/builders/invoice';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const buildCreditNote = (date: string | null): InvoiceOptions => ({
  documentType: 'TD04',
  number: 'NC1',
  date: '2026-06-01',
  references: [{ type: 'invoice', number: '7', date }],
});

async function importNumberSevenTwice() {
  const services = await createTestServices();
  const olderId = await importInvoice(services, { number: '7', date: '2025-03-01' });
  const newerId = await importInvoice(services, { number: '7', date: '2026-03-01' });
  const listLinkedIds = async (invoiceId: number) =>
    (await services.invoiceService.listLinkedInvoices(invoiceId)).map(({ id }) => id);
  return { services, olderId, newerId, listLinkedIds };
}

describe('invoiceService', () => {
  it('returns null for an invoice that does not exist', async () => {
    const { invoiceService } = await createTestServices();

    expect(await invoiceService.getInvoice(1)).toBeNull();
  });

  it('reads a range of lines in order', async () => {
    const services = await createTestServices();
    const lines = ['a', 'b', 'c', 'd'].map((description) => ({ description }));
    const invoiceId = await importInvoice(services, { lines });

    const range = await services.invoiceService.listLines(invoiceId, {
      startIndex: 1,
      lineCount: 2,
    });

    expect(range.map(({ description }) => description)).toEqual(['b', 'c']);
  });

  it('reads an embedded attachment from the original', async () => {
    const services = await createTestServices();
    const attachments = [1, 2].map((byte) => ({
      fileName: `${byte}.pdf`,
      bytes: Uint8Array.of(byte),
    }));
    const invoiceId = await importInvoice(services, { attachments });

    const attachment = await services.invoiceService.readAttachment(invoiceId, 1);

    expect([attachment.fileName, ...attachment.bytes]).toEqual(['2.pdf', 2]);
  });

  it('links a credit note and the invoice that it names in both directions', async () => {
    const { services, olderId, newerId, listLinkedIds } = await importNumberSevenTwice();

    const creditId = await importInvoice(services, buildCreditNote('2025-03-01'));

    expect(await listLinkedIds(creditId)).toEqual([olderId]);
    expect(await listLinkedIds(olderId)).toEqual([creditId]);
    expect(await listLinkedIds(newerId)).toEqual([]);
  });

  it('links a reference without a date to the latest invoice of that number', async () => {
    const { services, olderId, newerId, listLinkedIds } = await importNumberSevenTwice();

    const creditId = await importInvoice(services, buildCreditNote(null));

    expect(await listLinkedIds(creditId)).toEqual([newerId]);
    expect(await listLinkedIds(olderId)).toEqual([]);
  });

  it('does not link the invoice of another supplier', async () => {
    const { services, listLinkedIds } = await importNumberSevenTwice();
    const supplier = { vatId: 'IT00000000011', taxCode: null };

    const creditId = await importInvoice(services, { ...buildCreditNote(null), supplier });

    expect(await listLinkedIds(creditId)).toEqual([]);
  });
});
