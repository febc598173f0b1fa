import { createFormatters } from '@/lib/format';
import { getTranslator } from '@/locales/i18n';
import type { SignatureReport } from '@/parsers/cades/cades.types';
import { describeXadesSignature } from '@/parsers/cades/describe-xades';

import type { EnvelopeOptions } from '../../../test/builders/envelope';
import { signAndOpen } from '../../../test/support/envelopes';
import { buildSignatureView } from './signature-view';

const buildLayer = async (options: EnvelopeOptions = {}) => (await signAndOpen(options)).report;

const buildView = (...layers: SignatureReport[]) =>
  buildSignatureView(layers, getTranslator('en'), createFormatters('en'));

describe('buildSignatureView', () => {
  it('lists the checks of an only signer first, ending with the revocation note', async () => {
    const view = buildView(await buildLayer());

    expect(view.checks.map(({ title }) => title)).toEqual([
      'Content is intact',
      'Certificate was in date',
      'Issuer is on the Italian trusted list',
      'Revocation not checked',
    ]);
    expect(view.signers).toMatchObject([{ name: 'Elena Marchetti', checks: [] }]);
  });

  it.each<[EnvelopeOptions, string, string]>([
    [{ isContentAltered: true }, 'Invalid', 'Content changed after signing'],
    [{ isSignatureAltered: true }, 'Invalid', 'Signature does not match'],
    [{ signers: [] }, 'Invalid', 'Nobody signed this file'],
    [{ isDetached: true }, 'Indeterminate', 'Signed document is not included'],
    [{ certificate: 'absent' }, 'Indeterminate', 'Certificate is missing'],
    [{ isCertificateExpired: true }, 'Indeterminate', 'Certificate was not in date'],
    [{ isIssuerUntrusted: true }, 'Indeterminate', 'Issuer is not on the Italian trusted list'],
  ])('explains %j as %s: %s', async (options, statusLabel, summary) => {
    const view = buildView(await buildLayer(options));

    expect(view).toMatchObject({ statusLabel, summary });
    expect(view.checks.filter(({ title }) => title === summary)).toHaveLength(1);
  });

  it('gives the date of the trusted list that lacks the issuer', async () => {
    const layer = await buildLayer({ isIssuerUntrusted: true });

    const view = buildView({ ...layer, trustedListIssuedAt: '2026-12-12T12:00:00.000Z' });

    expect(view.checks[0]?.detail).toContain('List of 12 Dec 2026');
  });

  it('says that the import time stands in for an absent signing time', async () => {
    const view = buildView(await buildLayer({ signingTime: null }));

    expect(view.checks[1]?.detail).toMatch(/day of the import/);
  });

  it('summarises several signers by the worst problem', async () => {
    const signers = [{ isCertificateExpired: true }, { isSignatureAltered: true }];

    const view = buildView(await buildLayer({ signers }));

    expect(view).toMatchObject({ status: 'invalid', summary: 'Signature does not match' });
  });

  it('names the signer whom a countersigner confirms', async () => {
    const view = buildView(await buildLayer({ countersigners: [{ signerName: 'Ugo Neri' }] }));

    expect(view.signers[1]).toMatchObject({
      heading: 'Countersigner',
      name: 'Ugo Neri',
      position: 'Confirms the signature of Elena Marchetti',
    });
  });

  it('names the layer of each signer', async () => {
    const view = buildView(
      await buildLayer(),
      await buildLayer(),
      describeXadesSignature([], null),
    );

    expect(view.signers.map(({ position }) => position)).toEqual([
      '1 of 3 · Envelope 1 of 2',
      '2 of 3 · Envelope 2 of 2',
      '3 of 3 · Inside the XML',
    ]);
  });

  it('claims no passed check for an XAdES signature', () => {
    const view = buildView(describeXadesSignature([], null));

    expect(view.statusLabel).toBe('Not checked');
    expect(view.checks.map(({ status }) => status)).toEqual(['not-checked', 'not-checked']);
  });
});
