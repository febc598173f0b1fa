import { getPeriod } from '@/lib/periods';

import { buildEnvelope } from '../../../test/builders/envelope';
import {
  buildInvoiceBytes,
  DEFAULT_CUSTOMER,
  DEFAULT_SUPPLIER,
  type InvoiceOptions,
} from '../../../test/builders/invoice';
import { buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { activatePro } from '../../../test/support/activate-pro';
import { getPrintedText, readZipEntries } from '../../../test/support/exports';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

const DATE = '2026-12-15';
const PERIOD = getPeriod('month', DATE);

async function createArchive(invoices: InvoiceOptions[]) {
  const services = await createTestServices();
  await activatePro(services);
  await services.ownIdService.setOwnVatId(DEFAULT_CUSTOMER.vatId);
  for (const [index, options] of invoices.entries()) {
    await importInvoice(services, { date: DATE, number: `${index + 1}`, ...options });
  }
  return services;
}

async function exportPeriod(services: Awaited<ReturnType<typeof createArchive>>) {
  await services.accountantExportService.sharePeriod(PERIOD);
  const entries = await readZipEntries(services.platform.sharing.sharedFiles[0].bytes);
  return {
    entries,
    originalPaths: Object.keys(entries).filter((path) => path.includes('/')),
    csvLines: Buffer.from(entries['Invoices December 2026.csv']).toString().split('\r\n'),
    summaryText: getPrintedText(services.platform),
  };
}

describe('the originals in the accountant export', () => {
  it('include both ends of the period, under names kept apart', async () => {
    const dates = ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'];

    const { entries } = await exportPeriod(await createArchive(dates.map((date) => ({ date }))));

    expect(Object.keys(entries)).toEqual([
      'Received/invoice.xml',
      'Received/invoice (2).xml',
      'Summary December 2026.pdf',
      'Invoices December 2026.csv',
    ]);
  });

  it('hold the untouched P7M of a signed file once, however many invoices it has', async () => {
    const services = await createArchive([]);
    const bodies = [{ number: '1' }, { number: '2' }];
    const envelope = await buildEnvelope(buildInvoiceBytes({ date: DATE, bodies }));
    await importFile(services, 'lotto.xml.p7m', envelope);

    const { entries, originalPaths, csvLines } = await exportPeriod(services);

    expect(originalPaths).toEqual(['Received/lotto.xml.p7m']);
    expect(entries['Received/lotto.xml.p7m']).toEqual(envelope);
    expect(csvLines.filter((line) => line.endsWith('"Received/lotto.xml.p7m"'))).toHaveLength(2);
  });
});

describe('the summary in the accountant export', () => {
  it('totals each VAT rate and nature, subtracting credit notes', async () => {
    const services = await createArchive([
      { lines: [{ unitPrice: 200, vatRate: 10 }, { unitPrice: 1000 }, { vatNature: 'N4' }] },
      { documentType: 'TD04', lines: [{ unitPrice: 300 }] },
    ]);

    expect((await exportPeriod(services)).summaryText).toMatch(
      /VAT 22% €700\.00 €154\.00 VAT 10% €200\.00 €20\.00 .*\(N4\) €100\.00 €0\.00 Total €1,000\.00 €174\.00/,
    );
  });

  it('keeps directions, currencies and self-invoices apart', async () => {
    const services = await createArchive([
      { supplier: DEFAULT_CUSTOMER, customer: DEFAULT_SUPPLIER, lines: [{ unitPrice: 1 }] },
      { lines: [{ unitPrice: 2 }] },
      { currency: 'USD', lines: [{ unitPrice: 3 }] },
      { documentType: 'TD17', lines: [{ unitPrice: 4 }] },
    ]);

    expect((await exportPeriod(services)).summaryText).toMatch(
      /Issued · EUR .*22% €1\.00 .*Received · EUR .*22% €2\.00 .*Received · USD .*22% USD 3\.00 .*Self-invoices · EUR .*22% €4\.00/,
    );
  });

  it('gives split-payment VAT a row of its own', async () => {
    const services = await createArchive([{}, { splitPayment: true }]);

    expect((await exportPeriod(services)).summaryText).toContain(
      'VAT 22% €100.00 €22.00 VAT 22% Split payment €100.00 €22.00',
    );
  });

  it('points out an invoice that the SdI rejected, and so does the CSV', async () => {
    const services = await createArchive([{}]);
    const receipt = buildSdiReceiptBytes({ type: 'rejected', invoiceFileName: 'invoice.xml' });
    await importFile(services, 'scarto.xml', receipt);

    const { summaryText, csvLines } = await exportPeriod(services);

    expect(summaryText).toContain('The totals include 1 invoice');
    expect(csvLines[1]).toContain('"Rejected or refused"');
  });

  it('warns that directions are unknown without the VAT ID of the user', async () => {
    const services = await createArchive([{}]);
    await services.ownIdService.setOwnVatId(null);

    expect((await exportPeriod(services)).summaryText).toContain(
      'every invoice counts as received',
    );
  });
});

describe('the CSV in the accountant export', () => {
  it('has a byte order mark, headings, signed amounts and the disclaimer', async () => {
    const { csvLines } = await exportPeriod(await createArchive([{ documentType: 'TD04' }]));

    expect(csvLines).toEqual([
      expect.stringMatching(/^\uFEFF"Direction";.*"Taxable amount";"VAT";"Total"/),
      expect.stringMatching(/^"Received";"TD04";.*;15\/12\/2026;.*"EUR";-100,00;-22,00;-122,00;/),
      '',
      expect.stringContaining('no tax, accounting or legal advice'),
      '',
    ]);
  });

  it('keeps invoice numbers and names as text', async () => {
    const services = await createArchive([{ number: '000043', supplier: { name: '=1+1' } }]);

    expect((await exportPeriod(services)).csvLines[1]).toContain(`"No. 000043";15/12/2026;"'=1+1"`);
  });
});

describe('sharePeriod', () => {
  it('requires PRO', async () => {
    const { accountantExportService } = await createTestServices();

    await expect(accountantExportService.sharePeriod(PERIOD)).rejects.toMatchObject({
      code: 'pro-required',
    });
  });

  it('shares nothing for an empty period', async () => {
    const { accountantExportService } = await createArchive([]);

    expect(await accountantExportService.sharePeriod(PERIOD)).toBe(false);
  });

  it('stops at a cancellation and leaves no file', async () => {
    const { accountantExportService, platform } = await createArchive([{}, {}]);
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    await accountantExportService.sharePeriod(PERIOD, { signal: controller.signal, onProgress });

    expect(onProgress.mock.calls).toEqual([[{ completedCount: 1, totalCount: 2 }]]);
    expect(platform.sharing.sharedFiles).toEqual([]);
    expect(await platform.files.temporary.list('')).toEqual([]);
  });

  it('removes the partial ZIP when the disk fills up', async () => {
    const { accountantExportService, platform } = await createArchive([{}, {}]);
    const fillDisk = () => {
      platform.files.temporary.append = () => Promise.reject(new Error('ENOSPC'));
    };

    await expect(
      accountantExportService.sharePeriod(PERIOD, { onProgress: fillDisk }),
    ).rejects.toMatchObject({ code: 'write-failed' });
    expect(await platform.files.temporary.list('')).toEqual([]);
  });
});
