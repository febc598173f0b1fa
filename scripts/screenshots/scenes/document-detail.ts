import { buildEmail, buildPec } from '../../../test/builders/email';
import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { buildSdiReceiptBytes } from '../../../test/builders/sdi';
import { buildZip } from '../../../test/builders/zip';
import { defineScene } from '../define-scene';

const INVOICE_FILE_NAME = 'IT04512870231_0418.xml.p7m';
const PARAGRAPH =
  'Gentile cliente, le ricordiamo le nuove condizioni del contratto di fornitura.\n\n';

async function buildFiles() {
  const signedInvoice = await buildEnvelope(buildInvoiceBytes({ number: '2026/418' }));
  const invoices = Array.from(
    { length: 30 },
    (_, index) => [`${index}.xml`, buildInvoiceBytes({ number: `Z/${index + 1}` })] as const,
  );
  const pec = buildPec({
    subject: 'Invio fattura 2026/418 e listino aggiornato',
    from: 'Tipografia Aurora <aurora@pec.example.com>',
    text: 'Buongiorno,\n\nin allegato la fattura di dicembre.\n\nCordiali saluti',
    attachments: [
      { fileName: INVOICE_FILE_NAME, content: signedInvoice },
      { fileName: 'listino-2027.pdf', content: buildPdf('Listino') },
    ],
  });
  const longEmail = buildEmail({ subject: PARAGRAPH.repeat(2), text: PARAGRAPH.repeat(2000) });
  const receipt = buildSdiReceiptBytes({
    type: 'rejected',
    reasons: [{ code: '00305', description: 'IdFiscaleIVA del cessionario non valido' }],
    invoiceFileName: INVOICE_FILE_NAME,
  });
  const zip = await buildZip({ 'nota.pdf': buildPdf('Nota'), ...Object.fromEntries(invoices) });
  return {
    'long-email': { name: 'condizioni.eml', bytes: longEmail },
    'signed-file': { name: 'Contratto.pdf.p7m', bytes: await buildEnvelope(buildPdf('Contratto')) },
    file: { name: 'Ricevuta F24 novembre.pdf', bytes: buildPdf('F24') },
    zip: { name: 'fatture-ricevute-2026.zip', bytes: zip },
    'sdi-message': { name: 'IT04512870231_0418_NS_001.xml', bytes: receipt },
    pec: { name: 'posta-certificata.eml', bytes: pec },
  };
}

defineScene('detail', {}, async ({ app, page, t, capture }) => {
  const files = await buildFiles();
  await app.importFiles(Object.values(files));
  for (const [name, file] of Object.entries(files)) {
    await app.navigate('Tabs');
    await app.navigate('DocumentDetail', { documentId: await app.findDocumentId(file.name) });
    await page.getByRole('button', { name: t('common.share') }).waitFor();
    await capture(name);
  }
  await app.scrollBy(900);
  await capture('message');
  await page.getByRole('button', { name: t('common.delete') }).click();
  await page.getByText(t('documentDetail.deletion.title', { count: 1 })).waitFor();
  await capture('deletion');
});

defineScene('missing', {}, async ({ app, page, t, capture }) => {
  await app.navigate('DocumentDetail', { documentId: 1 });
  await page.getByText(t('documentDetail.missing.title')).waitFor();
  await capture();

  await app.navigate('Tabs');
  await app.runControl('failDatabaseReads');
  await app.navigate('DocumentDetail', { documentId: 2 });
  await page.getByText(t('common.loadFailed.title')).last().waitFor();
  await capture('error');
});
