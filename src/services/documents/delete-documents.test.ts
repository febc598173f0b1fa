import { buildEmail } from '../../../test/builders/email';
import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPortalMetadataBytes, buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { buildZip } from '../../../test/builders/zip';
import {
  countOriginalFiles,
  countRows,
  listListedFileNames,
} from '../../../test/support/archive-contents';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

const firstInvoice = buildInvoiceBytes({ number: '1' });
const secondInvoice = buildInvoiceBytes({ number: '2' });

const buildEmailWith = (...contents) =>
  buildEmail({
    attachments: contents.map((content, index) => ({ fileName: `${index}.xml`, content })),
  });

it('deletes an invoice with its deadlines and original, and keeps its contact', async () => {
  const services = await createTestServices();

  await services.documentService.deleteDocuments([await importInvoice(services)]);

  expect({
    deadlines: await countRows(services, 'deadlines'),
    originals: countOriginalFiles(services),
    contacts: await countRows(services, 'contacts'),
  }).toEqual({ deadlines: 0, originals: 0, contacts: 1 });
});

it('counts the documents that go with a parent', async () => {
  const services = await createTestServices();
  const email = buildEmailWith(firstInvoice, await buildEnvelope(secondInvoice));
  const { documentIds } = await importFile(services, 'mail.eml', email);

  expect(await services.documentService.previewDeletion(documentIds)).toMatchObject({
    dependentCount: 2,
  });
});

it('deletes the children of an email and their originals', async () => {
  const services = await createTestServices();
  const { documentIds } = await importFile(services, 'mail.eml', buildEmailWith(firstInvoice));

  await services.documentService.deleteDocuments(documentIds);

  expect([await countRows(services, 'documents'), countOriginalFiles(services)]).toEqual([0, 0]);
});

it('keeps an invoice that the deleted email only repeated', async () => {
  const services = await createTestServices();
  await importFile(services, '1.xml', firstInvoice);
  const { documentIds } = await importFile(services, 'mail.eml', buildEmailWith(firstInvoice));

  await services.documentService.deleteDocuments(documentIds);

  expect(await listListedFileNames(services)).toEqual(['1.xml']);
});

it('keeps an email when its last attachment is deleted', async () => {
  const services = await createTestServices();
  const { entries } = await importFile(services, 'mail.eml', buildEmailWith(firstInvoice));

  await services.documentService.deleteDocuments(entries[0].documentIds);

  expect(await listListedFileNames(services)).toEqual(['mail.eml']);
});

it('deletes the envelope, the metadata and the ZIP with their last invoice', async () => {
  const services = await createTestServices();
  const zip = await buildZip({
    '1.xml.p7m': await buildEnvelope(firstInvoice),
    '1.xml.p7m_metaDato.xml': buildPortalMetadataBytes({ sdiId: '1' }),
    'missing.xml_metaDato.xml': buildPortalMetadataBytes({ sdiId: '2' }),
  });
  const { entries } = await importFile(services, 'portal.zip', zip);

  await services.documentService.deleteDocuments(entries[0].documentIds);

  expect([await countRows(services, 'documents'), countOriginalFiles(services)]).toEqual([0, 0]);
});

it('keeps a ZIP that holds a receipt of a remaining invoice', async () => {
  const services = await createTestServices();
  const { documentIds } = await importFile(services, '1.xml', firstInvoice);
  const receipt = buildSdiReceiptBytes({ invoiceFileName: '1.xml' });
  const zip = await buildZip({ '2.xml': secondInvoice, 'receipt.xml': receipt });
  const { entries } = await importFile(services, 'a.zip', zip);

  await services.documentService.deleteDocuments(entries[0].documentIds);

  expect((await services.invoiceService.getInvoice(documentIds[0])).sdiHistory).toHaveLength(1);
});

it('keeps the original that another body of the file still uses', async () => {
  const services = await createTestServices();
  const bytes = buildInvoiceBytes({ bodies: [{ number: '1' }, { number: '2' }] });
  const { documentIds } = await importFile(services, 'lot.xml', bytes);

  await services.documentService.deleteDocuments([documentIds[0]]);

  expect((await services.documentService.readOriginal(documentIds[1])).bytes).toHaveLength(
    bytes.length,
  );
});

it('deletes the conflicting copies and later envelopes of an invoice', async () => {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services, { number: '1' });
  await importInvoice(services, { number: '1', notes: ['Corrected'] });
  await importFile(services, '1.xml.p7m', await buildEnvelope(firstInvoice));

  await services.documentService.deleteDocuments([invoiceId]);

  expect([await countRows(services, 'documents'), countOriginalFiles(services)]).toEqual([0, 0]);
});

it('removes the badge of an invoice whose envelope goes with an email', async () => {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services, { number: '1' });
  const { documentIds } = await importFile(
    services,
    'mail.eml',
    buildEmailWith(await buildEnvelope(firstInvoice)),
  );

  await services.documentService.deleteDocuments(documentIds);

  expect((await services.documentService.getDocument(invoiceId)).signatureStatus).toBe('none');
});

it.each([
  ['an envelope', (receipt) => buildEnvelope(receipt)],
  ['an inner ZIP', (receipt) => buildZip({ 'receipt.xml': receipt })],
])('deletes a ZIP that is left with an unmatched receipt in %s', async (_, wrapReceipt) => {
  const services = await createTestServices();
  const zip = await buildZip({
    '1.xml': firstInvoice,
    wrapped: await wrapReceipt(buildSdiReceiptBytes()),
  });
  const { entries } = await importFile(services, 'a.zip', zip);

  await services.documentService.deleteDocuments(entries[0].documentIds);

  expect([await countRows(services, 'documents'), countOriginalFiles(services)]).toEqual([0, 0]);
});

it('deletes a signed ZIP with its last invoice', async () => {
  const services = await createTestServices();
  const envelope = await buildEnvelope(await buildZip({ '1.xml': firstInvoice }));
  const { entries } = await importFile(services, 'a.zip.p7m', envelope);

  await services.documentService.deleteDocuments(entries[0].documentIds);

  expect([await countRows(services, 'documents'), countOriginalFiles(services)]).toEqual([0, 0]);
});

it('runs as many statements for several signed invoices as for one', async () => {
  const services = await createTestServices();
  const invoiceIds = [];
  for (const number of ['1', '2', '3', '4']) {
    const envelope = await buildEnvelope(buildInvoiceBytes({ number }));
    invoiceIds.push(...(await importFile(services, 'a.xml.p7m', envelope)).documentIds);
  }
  async function countStatements(documentIds) {
    let statementCount = 0;
    services.platform.sqlite.beforeStatement = () => void (statementCount += 1);
    await services.documentService.deleteDocuments(documentIds);
    return statementCount;
  }

  expect(await countStatements(invoiceIds.slice(1))).toBe(await countStatements([invoiceIds[0]]));
});
