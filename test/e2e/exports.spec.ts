import { expect } from '@playwright/test';

import { buildEmail } from '../builders/email';
import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes, type InvoiceOptions } from '../builders/invoice';
import { test } from './preview';
import type { Preview } from './preview-driver';
import { printLastHtml } from './print-pdf';

async function importDocument(app: Preview, name: string, bytes: Uint8Array<ArrayBuffer>) {
  const [result] = await app.importFiles([{ name, bytes }]);
  return result?.documentIds[0] ?? NaN;
}

function sharePdf(app: Preview, documentId: number) {
  return app.evaluate(({ services }, id) => services.exportService.sharePdf(id), documentId);
}

async function shareInvoicePdf(app: Preview, options: InvoiceOptions) {
  await sharePdf(app, await importDocument(app, 'fattura.xml', buildInvoiceBytes(options)));
}

test('an invoice prints on one A4 page with its parties and totals', async ({ openApp, page }) => {
  const app = await openApp();
  await shareInvoicePdf(app, { number: '2026/418', lines: [{ unitPrice: 1500 }] });

  const { text, info } = await printLastHtml(app, page);

  expect(info).toMatch(/Pages: +1\n[^]*\(A4\)/);
  expect(text).toMatch(/Invoice TD01 .*No\. 2026\/418/);
  expect(text).toContain('Officina Bellandi S.r.l. Studio Marchetti S.n.c.');
  expect(text).toContain('VAT IT00990000010 VAT IT00990000028');
  expect(text).toContain('Taxable amount €1,500.00');
  expect(text).toContain('Total €1,830.00');
  expect(text).toContain('no tax, accounting or legal advice');
});

test('a long invoice repeats its table header and splits no row', async ({ openApp, page }) => {
  const app = await openApp();
  const lines = Array.from({ length: 300 }, (_, index) => ({
    description: `Start${index} ${'materiale di consumo '.repeat(index % 7)}End${index}`,
  }));
  await shareInvoicePdf(app, { lines });

  const { text, pageTexts } = await printLastHtml(app, page);

  expect(text.match(/Start\d+/g)).toHaveLength(300);
  for (const pageText of pageTexts.filter((pageText) => pageText.includes('Start'))) {
    expect(pageText).toContain('DESCRIPTION');
    expect(pageText.match(/(?<=End)\d+/g)).toEqual(pageText.match(/(?<=Start)\d+/g));
  }
});

test('markup in an email prints as text', async ({ openApp, page }) => {
  const app = await openApp();
  const markup = '<img src="pixel.png"><script>document.title = "run"</script>';
  const email = buildEmail({ subject: '</title><b>Oggetto', text: markup });
  await sharePdf(app, await importDocument(app, 'messaggio.eml', email));

  const { text, printPage } = await printLastHtml(app, page);

  expect(text).toContain(markup);
  await expect(printPage).toHaveTitle('</title><b>Oggetto');
  await expect(printPage.locator('img, script, b')).toHaveCount(0);
});

test('a signature report prints its result and signer', async ({ openApp, page }) => {
  const app = await openApp();
  const envelope = await buildEnvelope(buildInvoiceBytes(), { isContentAltered: true });
  const documentId = await importDocument(app, 'fattura.xml.p7m', envelope);
  await app.navigate('SignatureReport', { documentId });

  await page.getByRole('button', { name: 'Share the report as PDF' }).click();

  const { text } = await printLastHtml(app, page);
  expect(text).toContain('fattura.xml.p7m');
  expect(text).toContain('Invalid.');
  expect(text).toContain('SIGNER');
});

test('a quarter is exported for the accountant', async ({ openApp, page }) => {
  const app = await openApp({ documents: 'samples', isPro: true });
  await app.navigate('AccountantExport');
  await page.getByRole('radio', { name: 'Quarter' }).click();

  await page.getByRole('button', { name: 'Export ZIP' }).click();

  const listSharedNames = () =>
    app.evaluate(({ fakes }) => fakes.sharing.sharedFiles.map(({ name }) => name));
  await expect.poll(listSharedNames).toEqual(['Invoices Q4 2026.zip']);
  expect((await printLastHtml(app, page)).text).toMatch(/Issued .* VAT 22% .* Received .* VAT 22%/);
});
