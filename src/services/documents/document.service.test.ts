import { buildEmail } from '../../../test/builders/email';
import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { buildZip } from '../../../test/builders/zip';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

describe('documentService.listContents', () => {
  it('shows an envelope without a row of its own as its invoice, and SdI messages last', async () => {
    const services = await createTestServices();
    const zip = await buildZip({
      'receipt.xml': buildSdiReceiptBytes(),
      'invoice.xml.p7m': await buildEnvelope(buildInvoiceBytes()),
    });
    const [zipId] = (await importFile(services, 'year.zip', zip)).documentIds;

    const { documents } = await services.documentService.listContents(zipId);

    expect(documents.map(({ format }) => format)).toEqual(['invoice', 'sdi-message']);
  });

  it('shows an attachment that an earlier import stored', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services);
    const content = await buildEnvelope(buildInvoiceBytes());
    const email = buildEmail({ attachments: [{ fileName: 'invoice.xml.p7m', content }] });
    const [emailId] = (await importFile(services, 'mail.eml', email)).documentIds;

    const { documents } = await services.documentService.listContents(emailId);

    expect(documents.map(({ id }) => id)).toEqual([invoiceId]);
  });

  it('counts the contents past the limit', async () => {
    const services = await createTestServices();
    const zip = await buildZip({ 'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c' });
    const [zipId] = (await importFile(services, 'notes.zip', zip)).documentIds;

    const { documents, totalCount } = await services.documentService.listContents(zipId, 2);

    expect([documents.length, totalCount]).toEqual([2, 3]);
  });
});

describe('documentService.previewDeletion', () => {
  it('counts the documents, copies and deadlines that go with an email', async () => {
    const services = await createTestServices();
    const content = buildInvoiceBytes({ payments: [{ amount: 100 }, { amount: 22 }] });
    const email = buildEmail({ attachments: [{ fileName: 'invoice.xml', content }] });
    const { documentIds } = await importFile(services, 'mail.eml', email);
    await importInvoice(services, { payments: [{ amount: 122 }] });

    expect(await services.documentService.previewDeletion(documentIds)).toEqual({
      dependentCount: 1,
      copyCount: 1,
      invoiceCount: 1,
      deadlineCount: 2,
    });
  });
});
