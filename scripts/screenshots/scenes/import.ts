import type { Bytes } from '@/lib/bytes';

import { buildEmail } from '../../../test/builders/email';
import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { buildZip } from '../../../test/builders/zip';
import { defineScene } from '../define-scene';

const buildInvoice = (number: string) => buildInvoiceBytes({ number, date: '2026-11-02' });

function buildInvoiceZip(invoiceCount: number, otherEntries: Record<string, Bytes> = {}) {
  const invoices = Array.from(
    { length: invoiceCount },
    (_, index) => [`IT04512870231_${1000 + index}.xml`, buildInvoice(`Z/${index + 1}`)] as const,
  );
  return buildZip({ ...otherEntries, ...Object.fromEntries(invoices) });
}

async function buildMixedFiles() {
  const truncatedBytes = buildInvoice('9').slice(0, 900);
  const otherEntries = { 'listino.pdf': buildPdf('Listino'), 'IT0113_7.xml': truncatedBytes };
  const attachments = [{ fileName: 'fattura.xml', content: buildInvoice('55') }];
  return [
    { name: 'IT04512870231_0418.xml.p7m', bytes: await buildEnvelope(buildInvoice('2026/418')) },
    { name: 'fatture-dicembre.zip', bytes: await buildInvoiceZip(6, otherEntries) },
    { name: 'IT02210940236_0077.xml', bytes: buildInvoice('2026/418') },
    { name: 'preventivo.docx', bytes: new TextEncoder().encode('Preventivo') },
    { name: 'IT01138480031_9.xml', bytes: truncatedBytes },
    { name: 'posta.eml', bytes: buildEmail({ attachments }) },
    {
      name: 'Fattura di dicembre della Tipografia Aurora (copia corretta).xml.p7m',
      bytes: await buildEnvelope(buildInvoice('2026/419'), { isContentAltered: true }),
    },
    {
      name: 'IT04512870231_0418_bis.xml',
      bytes: buildInvoiceBytes({ number: '2026/418', date: '2026-11-02', payments: [] }),
    },
  ];
}

defineScene('results', {}, async ({ app, page, t, capture }) => {
  await app.shareFiles(await buildMixedFiles());
  await page.getByText(t('import.titles.finished')).waitFor();
  await capture();
  await page.getByRole('button', { name: t('import.filters.problem', { total: 3 }) }).click();
  await app.scrollBy(200);
  await capture('problems');
  await page.getByRole('button', { name: t('import.filters.warning', { total: 2 }) }).click();
  await capture('warnings');
  await page.getByRole('button', { name: t('import.filters.all'), exact: true }).click();
  await page.getByRole('button', { name: 'fatture-dicembre.zip' }).click();
  await app.scrollBy(400);
  await capture('expanded');
});

defineScene('progress', {}, async ({ app, page, t, capture }) => {
  await app.shareFiles([
    { name: 'IT04512870231_0418.xml.p7m', bytes: await buildEnvelope(buildInvoice('2026/418')) },
    { name: 'fatture-2026.zip', bytes: await buildInvoiceZip(3000) },
    { name: 'IT02210940236_0077.xml', bytes: buildInvoice('77') },
  ]);
  await page.getByText(/3[.,]?000…/).waitFor();
  await capture();
  await page.getByRole('button', { name: t('import.stop') }).click();
  await page.getByText(t('import.stoppedNote')).waitFor();
  await capture('stopped');
});

defineScene('empty', {}, async ({ app, page, t, capture }) => {
  await app.navigate('Import');
  await capture();
  const emptyFile = { name: 'fattura.xml', bytes: new Uint8Array() };
  await app.shareFiles(Array.from({ length: 612 }, () => emptyFile));
  await page.getByText(t('import.tooManyFiles.title')).waitFor();
  await capture('too-many-files');
});
