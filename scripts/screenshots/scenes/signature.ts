import { buildCertificate } from '../../../test/builders/certificate';
import { buildEnvelope, type EnvelopeOptions } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { defineScene } from '../define-scene';

const ENVELOPES: Record<string, EnvelopeOptions> = {
  valid: {},
  invalid: { isContentAltered: true },
  indeterminate: { isCertificateExpired: true, isIssuerUntrusted: true },
  'several-signers': {
    signers: [
      { countersigners: [{ signerName: 'Ugo Neri' }] },
      { signerName: 'Maria Concetta Santangelo Della Rovere', isCertificateExpired: true },
    ],
  },
};

defineScene('report', {}, async ({ app, page, t, capture }) => {
  for (const [name, options] of Object.entries(ENVELOPES)) {
    const bytes = await buildEnvelope(buildInvoiceBytes({ number: `N/${name}` }), options);
    await app.importFiles([{ name: 'IT04512870231_0418.xml.p7m', bytes }]);
    await app.navigate('Tabs');
    await app.navigate('SignatureReport', { documentId: await app.findDocumentId(`N/${name}`) });
    await page.getByText(t('signature.checks.revocation')).last().waitFor();
    await capture(name);
  }
  await app.scrollBy(600);
  await capture('countersigner');
});

async function buildXadesInvoice() {
  const certificate = Buffer.from(await buildCertificate()).toString('base64');
  const keyInfo = `<KeyInfo><X509Data><X509Certificate>${certificate}</X509Certificate></X509Data></KeyInfo>`;
  const signature = `<Signature xmlns="http://www.w3.org/2000/09/xmldsig#">${keyInfo}</Signature>`;
  const xml = new TextDecoder().decode(buildInvoiceBytes());
  return new TextEncoder().encode(xml.replace('</p:FatturaElettronica>', `${signature}$&`));
}

defineScene('unverified', {}, async ({ app, page, t, capture }) => {
  const name = 'IT04512870231_0419.xml';
  await app.importFiles([{ name, bytes: await buildXadesInvoice() }]);
  await app.navigate('SignatureReport', { documentId: await app.findDocumentId(name) });
  await page.getByText(t('signature.problems.xades.detail')).waitFor();
  await capture('xades');

  await app.navigate('Tabs');
  await app.runControl('failDatabaseReads');
  await app.navigate('SignatureReport', { documentId: 999 });
  await page.getByText(t('common.loadFailed.title')).last().waitFor();
  await capture('error');
});
