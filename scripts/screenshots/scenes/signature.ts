import { buildEnvelope, type EnvelopeOptions } from '../../../dev/builders/envelope';
import { buildInvoiceBytes } from '../../../dev/builders/invoice';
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
