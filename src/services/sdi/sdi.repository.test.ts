import { createHash } from 'node:crypto';

import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPortalMetadataBytes, buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { listListedFileNames } from '../../../test/support/archive-contents';
import { createTestServices, importFile } from '../../../test/support/test-services';

const invoiceFileName = 'IT00990000010_00001.xml';
const invoice = [invoiceFileName, buildInvoiceBytes()];
const receipt = ['receipt.xml', buildSdiReceiptBytes({ invoiceFileName })];

/** Imports the files in order and returns the history of the first invoice among them. */
async function listHistoryTypes(...files) {
  const services = await createTestServices();
  const results = [];
  for (const [fileName, bytes] of files) results.push(await importFile(services, fileName, bytes));
  const [invoiceId] = results.find(({ format }) => format === 'invoice').documentIds;
  return (await services.invoiceService.getInvoice(invoiceId)).sdiHistory.map(({ type }) => type);
}

it('links a receipt that arrives after its invoice', async () => {
  expect(await listHistoryTypes(invoice, receipt)).toEqual(['delivered']);
});

it('links a receipt that arrives before its invoice', async () => {
  expect(await listHistoryTypes(receipt, invoice)).toEqual(['delivered']);
});

it('links a receipt to a signed invoice that was downloaded twice', async () => {
  const envelope = ['IT00990000010_00001.XML (1).p7m', await buildEnvelope(buildInvoiceBytes())];

  expect(await listHistoryTypes(envelope, receipt)).toEqual(['delivered']);
});

it('links a receipt by hash to an invoice that was renamed', async () => {
  const invoiceFileHash = createHash('sha256').update(buildInvoiceBytes()).digest('hex');

  const types = await listHistoryTypes(
    ['March.xml', buildInvoiceBytes()],
    ['receipt.xml', buildSdiReceiptBytes({ invoiceFileHash })],
  );

  expect(types).toEqual(['delivered']);
});

it('links a receipt through the name under which a duplicate arrived', async () => {
  expect(await listHistoryTypes(['March.xml', buildInvoiceBytes()], invoice, receipt)).toEqual([
    'delivered',
  ]);
});

it('links a message without a file name through its SdI id', async () => {
  const decision = buildSdiReceiptBytes({ type: 'decision-rejected', invoiceFileName: undefined });

  expect(await listHistoryTypes(invoice, receipt, ['se.xml', decision])).toEqual([
    'delivered',
    'decision-rejected',
  ]);
});

it('does not link the portal metadata of another invoice whose name collided', async () => {
  const metadata = [
    `42_${invoiceFileName}_metaDato.xml`,
    buildPortalMetadataBytes({ invoiceFileName }),
  ];

  expect(await listHistoryTypes(invoice, metadata)).toEqual([]);
});

it('gives a receipt no row in Documents', async () => {
  const services = await createTestServices();

  const result = await importFile(services, ...receipt);

  expect([result.status, await listListedFileNames(services)]).toEqual(['imported', []]);
});

it('does not link the receipt of a file whose sequence differs only in case', async () => {
  const types = await listHistoryTypes(
    ['IT00990000010_0000a.xml', buildInvoiceBytes()],
    ['receipt.xml', buildSdiReceiptBytes({ invoiceFileName: 'IT00990000010_0000A.xml' })],
  );

  expect(types).toEqual([]);
});

describe('a rejection that states the hash of one of two invoices with the same file name', () => {
  async function importRejection() {
    const services = await createTestServices();
    const rejectedBytes = buildInvoiceBytes({ number: 'rejected' });
    const invoiceFileHash = createHash('sha256').update(rejectedBytes).digest('hex');
    const rejection = buildSdiReceiptBytes({ type: 'rejected', invoiceFileName, invoiceFileHash });
    const [otherId] = (await importFile(services, ...invoice)).documentIds;
    const [rejectedId] = (await importFile(services, invoiceFileName, rejectedBytes)).documentIds;
    const [messageId] = (await importFile(services, 'ns.xml', rejection)).documentIds;
    const getHistory = async (id) => (await services.invoiceService.getInvoice(id)).sdiHistory;
    return { ...services, otherId, rejectedId, messageId, getHistory };
  }

  it('shows on that invoice only', async () => {
    const { otherId, rejectedId, getHistory } = await importRejection();

    expect([await getHistory(otherId), await getHistory(rejectedId)]).toMatchObject([
      [],
      [{ type: 'rejected' }],
    ]);
  });

  it('names that invoice only', async () => {
    const { documentService, rejectedId, messageId } = await importRejection();

    expect(await documentService.listInvoicesOfMessage(messageId)).toMatchObject([
      { id: rejectedId },
    ]);
  });

  it('does not pass to the other invoice when its own is deleted', async () => {
    const { documentService, otherId, rejectedId, getHistory } = await importRejection();

    await documentService.deleteDocuments([rejectedId]);

    expect(await getHistory(otherId)).toEqual([]);
  });
});
