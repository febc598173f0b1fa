import { MAX_ENTRIES_PER_BATCH, MAX_FILE_SIZE } from '@/constants/limits';

import { buildEmail, buildPec } from '../../../test/builders/email';
import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { buildZip } from '../../../test/builders/zip';
import { countRows, listListedFileNames } from '../../../test/support/archive-contents';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';
import { flattenResult } from './import-results';

const firstInvoice = buildInvoiceBytes({ number: '1' });
const secondInvoice = buildInvoiceBytes({ number: '2' });
const brokenInvoice = firstInvoice.slice(0, 900);

const buildEmailWith = (fileName, content) => buildEmail({ attachments: [{ fileName, content }] });

/** Overwrites the uncompressed size of every central directory record. */
function declareEntrySize(zip, size) {
  const view = new DataView(zip.buffer, zip.byteOffset);
  for (let offset = 0; offset < zip.length - 4; offset += 1) {
    if (view.getUint32(offset, true) === 0x02014b50) view.setUint32(offset + 24, size, true);
  }
  return zip;
}

const buildZipOfCount = (entryCount) =>
  buildZip(
    Object.fromEntries(Array.from({ length: entryCount }, (_, index) => [`${index}.txt`, ''])),
    {
      compression: 'STORE',
    },
  );

describe('a ZIP', () => {
  it('lists its contents and not itself', async () => {
    const services = await createTestServices();

    await importFile(
      services,
      'a.zip',
      await buildZip({ 'x/1.xml': firstInvoice, 'n.txt': 'Note' }),
    );

    expect(await listListedFileNames(services)).toEqual(['1.xml', 'n.txt']);
  });

  it('accounts for every entry, a bad one included', async () => {
    const zip = await buildZip({
      'bad.xml': brokenInvoice,
      '1.xml': firstInvoice,
      'copy.xml': firstInvoice,
    });

    const { entries } = await importFile(await createTestServices(), 'a.zip', zip);

    expect(entries.map(({ status }) => status)).toEqual(['failed', 'imported', 'duplicate']);
  });

  it('is not stored when it brings nothing new', async () => {
    const services = await createTestServices();
    await importInvoice(services, { number: '1' });

    const result = await importFile(services, 'a.zip', await buildZip({ '1.xml': firstInvoice }));

    expect([result.status, await countRows(services, 'documents')]).toEqual(['duplicate', 1]);
  });

  it('restores what is missing when it is imported again', async () => {
    const services = await createTestServices();
    const zip = await buildZip({ '1.xml': firstInvoice, '2.xml': secondInvoice });
    const { entries } = await importFile(services, 'a.zip', zip);
    await services.documentService.deleteDocuments(entries[0].documentIds);

    const result = await importFile(services, 'a.zip', zip);

    expect(result.entries.map(({ status }) => status)).toEqual(['imported', 'duplicate']);
  });

  it('opens three levels and names the limit at the fourth', async () => {
    let zip = await buildZip({ '1.xml': firstInvoice });
    zip = await buildZip({ 'level4.zip': zip, '2.xml': secondInvoice });
    zip = await buildZip({ 'level2.zip': await buildZip({ 'level3.zip': zip }) });

    const result = await importFile(await createTestServices(), 'level1.zip', zip);

    expect(flattenResult(result).slice(-2)).toMatchObject([
      { fileName: 'level4.zip', reason: 'zip-too-deep' },
      { fileName: '2.xml', status: 'imported' },
    ]);
  });

  it('fails at once past the entry limit', async () => {
    const zip = await buildZipOfCount(MAX_ENTRIES_PER_BATCH + 1);

    const result = await importFile(await createTestServices(), 'a.zip', zip);

    expect(result).toMatchObject({ status: 'failed', reason: 'too-many-entries', entries: [] });
  });

  it('fails at once when it would expand past the batch limit', async () => {
    const zip = declareEntrySize(await buildZipOfCount(21), MAX_FILE_SIZE);

    const result = await importFile(await createTestServices(), 'a.zip', zip);

    expect(result).toMatchObject({ status: 'failed', reason: 'batch-too-large', entries: [] });
  });

  it('fails with its cause when it is empty', async () => {
    const result = await importFile(
      await createTestServices(),
      'a.zip',
      await buildZip({ 'x/': '' }),
    );

    expect(result).toMatchObject({ status: 'failed', reason: 'zip-empty' });
  });
});

describe('an email', () => {
  it('is a row, and so is each document inside it', async () => {
    const services = await createTestServices();

    await importFile(services, 'mail.eml', buildEmailWith('1.xml', firstInvoice));

    expect(await listListedFileNames(services)).toEqual(['mail.eml', '1.xml']);
  });

  it('shows an attachment that was already stored', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services, { number: '1' });

    const { documentIds } = await importFile(
      services,
      'mail.eml',
      buildEmailWith('1.xml', firstInvoice),
    );

    expect(await services.documentService.listContents(documentIds[0])).toMatchObject({
      documents: [{ id: invoiceId }],
    });
  });

  it('shows only the attached ZIP after it is imported again', async () => {
    const services = await createTestServices();
    const email = buildEmailWith('a.zip', await buildZip({ '1.xml': firstInvoice }));
    await importFile(services, 'mail.eml', email);

    const { documentIds } = await importFile(services, 'mail.eml', email);

    expect(await services.documentService.listContents(documentIds[0])).toMatchObject({
      documents: [{ fileName: 'a.zip' }],
    });
  });

  it('keeps an unreadable attachment as a plain file and reports its cause', async () => {
    const services = await createTestServices();

    const { entries } = await importFile(
      services,
      'mail.eml',
      buildEmailWith('1.xml', brokenInvoice),
    );

    expect(entries).toMatchObject([{ status: 'failed', reason: 'xml-truncated', format: 'file' }]);
  });

  it('nests with ZIP and P7M in any order', async () => {
    const services = await createTestServices();
    const innerZip = await buildZip({ '1.xml.p7m': await buildEnvelope(firstInvoice) });
    const pec = buildPec({ attachments: [{ fileName: 'inner.zip', content: innerZip }] });
    const result = await importFile(services, 'outer.zip', await buildZip({ 'pec.eml': pec }));

    const [invoiceId] = flattenResult(result).at(-1).documentIds;
    const containers = await services.documentService.listContainers(invoiceId);

    expect(containers.map(({ fileName }) => fileName)).toEqual([
      '1.xml.p7m',
      'inner.zip',
      'pec.eml',
      'outer.zip',
    ]);
  });
});

describe('a mailbox message', () => {
  const origin = { accountId: 'account', messageUid: 7 };

  it('is not stored without a supported attachment', async () => {
    const services = await createTestServices();

    const result = await services.importService.importMailMessage(
      '7.eml',
      buildEmailWith('a.pdf', buildPdf()),
      origin,
    );

    expect([result.status, await countRows(services, 'documents')]).toEqual(['unsupported', 0]);
  });

  it('skips the unsupported attachments beside an invoice', async () => {
    const services = await createTestServices();
    const attachments = [
      { fileName: 'note.txt', content: 'Note' },
      { fileName: '1.xml', content: firstInvoice },
    ];

    await services.importService.importMailMessage('7.eml', buildEmail({ attachments }), origin);

    expect(await listListedFileNames(services)).toEqual(['7.eml', '1.xml']);
  });
});
