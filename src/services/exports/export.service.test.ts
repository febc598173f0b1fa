import { buildEmail } from '../../../test/builders/email';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { activatePro } from '../../../test/support/activate-pro';
import { getPrintedText, readZipEntries } from '../../../test/support/exports';
import {
  createTestServices,
  importFile,
  importInvoice,
  TEST_NOW,
} from '../../../test/support/test-services';
import { RETENTION_MS } from './file-exporter';

async function createServicesWithInvoice() {
  const services = await createTestServices();
  return { ...services, invoiceId: await importInvoice(services) };
}

describe('sharing one document', () => {
  it.each([
    ['Tipografia Aurora S.r.l.', '2026-12-15 Tipografia Aurora 2026-418.pdf'],
    ['A'.repeat(200), `2026-12-15 ${'A'.repeat(70)} 2026-418.pdf`],
  ])('names a PDF after the date, counterparty and number (%#)', async (name, expectedName) => {
    const services = await createTestServices();
    const options = { date: '2026-12-15', number: '2026/418', supplier: { name } };

    await services.exportService.sharePdf(await importInvoice(services, options));

    expect(services.platform.sharing.sharedFiles).toMatchObject([
      { name: expectedName, mimeType: 'application/pdf' },
    ]);
  });

  it('shares an original byte for byte under its own name', async () => {
    const services = await createTestServices();
    const bytes = buildInvoiceBytes();
    const { documentIds } = await importFile(services, 'Caffè #1.xml', bytes);

    await services.exportService.shareOriginal(documentIds[0]);

    expect(services.platform.sharing.sharedFiles).toEqual([
      { name: 'Caffè #1.xml', mimeType: 'application/xml', bytes },
    ]);
  });

  it('prints the headers, text and attachment names of an email', async () => {
    const services = await createTestServices();
    const attachments = [{ fileName: 'contratto.pdf', content: buildPdf() }];
    const email = buildEmail({ subject: 'Rinnovo', text: 'Buongiorno', attachments });
    const { documentIds } = await importFile(services, 'a.eml', email);

    await services.exportService.sharePdf(documentIds[0]);

    expect(getPrintedText(services.platform)).toMatch(
      /Rinnovo From Mario Rossi .* Buongiorno Attachments contratto\.pdf .* no tax/,
    );
  });

  it('opens an embedded attachment in the viewer', async () => {
    const services = await createTestServices();
    const bytes = buildPdf();
    const attachments = [{ fileName: 'dettaglio.pdf', bytes }];

    await services.exportService.viewFile(await importInvoice(services, { attachments }), 0);

    expect(services.platform.sharing.viewedFiles).toEqual([
      { name: 'dettaglio.pdf', mimeType: 'application/pdf', bytes },
    ]);
  });
});

describe('plaintext removal', () => {
  it.each([
    ['keeps a shared file until', RETENTION_MS - 1, 1],
    ['removes a shared file once', RETENTION_MS, 0],
  ])('%s the retention period has passed', async (_, elapsedMs, expectedCount) => {
    const { exportService, platform, invoiceId } = await createServicesWithInvoice();
    await exportService.shareOriginal(invoiceId);

    platform.clock.setNow(new Date(TEST_NOW.getTime() + elapsedMs));
    await exportService.removeExpiredFiles();

    expect(await platform.files.temporary.list('')).toHaveLength(expectedCount);
  });

  it('keeps a file for as long as its share sheet is open', async () => {
    const { exportService, platform, invoiceId } = await createServicesWithInvoice();
    platform.sharing.shareFile = () => {
      platform.clock.setNow(new Date(TEST_NOW.getTime() + 2 * RETENTION_MS));
      return exportService.removeExpiredFiles();
    };

    await exportService.shareOriginal(invoiceId);

    expect(await platform.files.temporary.list('')).toHaveLength(1);
  });

  it('leaves no file when no app opens it', async () => {
    const { exportService, platform, invoiceId } = await createServicesWithInvoice();
    platform.sharing.hasViewer = false;

    expect(await exportService.viewFile(invoiceId)).toBe(false);
    expect(await platform.files.temporary.list('')).toEqual([]);
  });

  it.each([
    ['printer', 'print-failed'],
    ['sharing', 'share-failed'],
  ] as const)('leaves no file when %s fails, and reports %s', async (capability, code) => {
    const { exportService, platform, invoiceId } = await createServicesWithInvoice();
    platform[capability].isFailing = true;

    await expect(exportService.sharePdf(invoiceId)).rejects.toMatchObject({ code });
    expect(await platform.files.temporary.list('')).toEqual([]);
  });
});

describe('sharePdfs', () => {
  async function createProServices() {
    const services = await createTestServices();
    await activatePro(services);
    const options = { date: '2026-12-15', supplier: { name: 'Aurora' } };
    const invoiceIds = [
      await importInvoice(services, { ...options, number: '1/2' }),
      await importInvoice(services, { ...options, number: '1-2' }),
    ];
    return { ...services, invoiceIds };
  }

  it('requires PRO', async () => {
    const { exportService, invoiceId } = await createServicesWithInvoice();

    await expect(exportService.sharePdfs([invoiceId])).rejects.toMatchObject({
      code: 'pro-required',
    });
  });

  it('shares several documents as one ZIP, keeping equal names apart', async () => {
    const services = await createProServices();
    const { documentIds } = await importFile(services, 'contratto.pdf', buildPdf());

    await services.exportService.sharePdfs([...services.invoiceIds, ...documentIds]);

    const [file] = services.platform.sharing.sharedFiles;
    expect(file.name).toBe('Faldone PDF 2027-01-10.zip');
    expect(Object.keys(await readZipEntries(file.bytes))).toEqual([
      '2026-12-15 Aurora 1-2.pdf',
      '2026-12-15 Aurora 1-2 (2).pdf',
      'contratto.pdf',
    ]);
  });

  it('shares an only PDF without a ZIP, and counts the documents that have none', async () => {
    const services = await createProServices();
    const email = buildEmail({ attachments: [{ fileName: 'note.txt', content: 'Appunti' }] });
    const { documentIds } = await importFile(services, 'a.eml', email);
    const { documents } = await services.documentService.listContents(documentIds[0]);

    const result = await services.exportService.sharePdfs([
      services.invoiceIds[0],
      documents[0].id,
    ]);

    expect(result).toEqual({ sharedCount: 1, skippedCount: 1 });
    expect(services.platform.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
  });

  it('stops at a cancellation, sharing nothing and leaving no file', async () => {
    const { exportService, platform, invoiceIds } = await createProServices();
    const controller = new AbortController();

    const { sharedCount } = await exportService.sharePdfs(invoiceIds, {
      signal: controller.signal,
      onProgress: ({ completedCount }) => completedCount === 1 && controller.abort(),
    });

    expect(sharedCount).toBe(0);
    expect(platform.printer.renderedHtml).toHaveLength(1);
    expect(platform.sharing.sharedFiles).toEqual([]);
    expect(await platform.files.temporary.list('')).toEqual([]);
  });
});
