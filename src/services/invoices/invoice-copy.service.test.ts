import { buildEmail } from '../../../test/builders/email';
import { buildInvoiceBytes, type InvoiceOptions } from '../../../test/builders/invoice';
import { getInvoiceDetail } from '../../../test/support/invoice-detail';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

const CURRENT: InvoiceOptions = {
  payments: [{ dueDate: '2027-01-15' }, { dueDate: '2027-02-15' }],
};
const COPY: InvoiceOptions = { lines: [{ unitPrice: 200 }], payments: [{ dueDate: '2027-03-31' }] };

async function importConflict() {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services, CURRENT);
  const result = await importFile(services, 'copy.xml', buildInvoiceBytes(COPY));
  const getDetail = () => getInvoiceDetail(services, invoiceId);
  return { ...services, invoiceId, copyId: result.storedDocumentIds[0], getDetail };
}

describe('invoiceCopyService', () => {
  it('leaves the invoice as it is and warns until the user chooses', async () => {
    const { getDetail } = await importConflict();

    expect(await getDetail()).toMatchObject({
      document: { totalCents: 12_200 },
      warnings: ['conflicting-copy'],
    });
  });

  it('keeps the copy reachable after the current version is kept', async () => {
    const { invoiceCopyService, copyId, getDetail } = await importConflict();

    await invoiceCopyService.keepCurrentVersion(copyId);

    expect(await getDetail()).toMatchObject({
      document: { totalCents: 12_200 },
      warnings: [],
      copies: [{ documentId: copyId, isReviewed: true }],
    });
  });

  it('gives the invoice the amounts and deadlines of the adopted copy', async () => {
    const { invoiceCopyService, database, copyId, getDetail } = await importConflict();

    await invoiceCopyService.adoptCopy(copyId);

    expect(await getDetail()).toMatchObject({ document: { totalCents: 24_400 }, warnings: [] });
    expect(await database.getAll('SELECT date, amount_cents AS cents FROM deadlines')).toEqual([
      { date: '2027-03-31', cents: 24_400 },
    ]);
  });

  it('removes the contact of a customer that the adopted copy corrects', async () => {
    const services = await createTestServices();
    const supplier = { vatId: 'IT00990000999' };
    await services.ownIdService.setOwnVatId(supplier.vatId);
    await importInvoice(services, {
      supplier,
      customer: { name: 'Wrong', vatId: 'IT00990000051' },
    });
    const copy = buildInvoiceBytes({
      supplier,
      customer: { name: 'Right', vatId: 'IT00990000069' },
    });
    const { storedDocumentIds } = await importFile(services, 'copy.xml', copy);

    await services.invoiceCopyService.adoptCopy(storedDocumentIds[0]);

    expect((await services.contactService.listContacts('')).contacts).toMatchObject([
      { name: 'Right' },
    ]);
  });

  it('exchanges the two originals on adoption', async () => {
    const { invoiceCopyService, documentService, invoiceId, copyId } = await importConflict();
    const readText = async (documentId: number) =>
      new TextDecoder().decode((await documentService.readOriginal(documentId)).bytes);
    const [currentText, copyText] = [await readText(invoiceId), await readText(copyId)];

    await invoiceCopyService.adoptCopy(copyId);

    expect([await readText(invoiceId), await readText(copyId)]).toEqual([copyText, currentText]);
  });

  it('names as a source only the email that holds the adopted file', async () => {
    const services = await importConflict();
    for (const [fileName, options] of Object.entries({
      'current.eml': CURRENT,
      'copy.eml': COPY,
    })) {
      const attachments = [{ fileName: 'a.xml', content: buildInvoiceBytes(options) }];
      await importFile(services, fileName, buildEmail({ attachments }));
    }

    await services.invoiceCopyService.adoptCopy(services.copyId);

    expect(await services.documentService.listContainers(services.invoiceId)).toMatchObject([
      { fileName: 'copy.eml' },
    ]);
  });

  it('carries the paid amount over to the adopted copy', async () => {
    const { invoiceCopyService, paymentService, invoiceId, copyId, getDetail } =
      await importConflict();
    await paymentService.setPaymentStatus([invoiceId], 'paid');

    await invoiceCopyService.adoptCopy(copyId);

    expect((await getDetail()).document).toMatchObject({
      paymentStatus: 'partial',
      openCents: 12_200,
    });
  });

  it('returns to the first version when the copy is adopted twice', async () => {
    const { invoiceCopyService, copyId, getDetail } = await importConflict();
    const { document, content, paymentRecord } = await getDetail();

    await invoiceCopyService.adoptCopy(copyId);
    await invoiceCopyService.adoptCopy(copyId);

    expect(await getDetail()).toMatchObject({ document, content, paymentRecord });
  });

  it('raises no new conflict when the replaced file is imported again', async () => {
    const services = await importConflict();
    await services.invoiceCopyService.adoptCopy(services.copyId);

    await importInvoice(services, CURRENT);

    expect(await services.getDetail()).toMatchObject({
      warnings: [],
      copies: [{ isReviewed: true }],
    });
  });

  it('changes nothing when the adoption cannot be written', async () => {
    const { invoiceCopyService, platform, copyId, getDetail } = await importConflict();
    const detail = await getDetail();
    platform.sqlite.beforeStatement = (sql) => {
      if (sql.startsWith('INSERT INTO deadlines')) throw new Error('SQLITE_FULL');
    };

    await expect(invoiceCopyService.adoptCopy(copyId)).rejects.toThrow();

    expect(await getDetail()).toEqual(detail);
  });
});
