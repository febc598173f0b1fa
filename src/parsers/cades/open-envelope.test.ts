import { fromBinaryString, toBinaryString } from '@/lib/binary-string';

import { buildCertificate } from '../../../test/builders/certificate';
import { buildEnvelope, type EnvelopeOptions } from '../../../test/builders/envelope';
import { TEST_TRUSTED_LIST, UNLISTED_AUTHORITY } from '../../../test/support/stand-ins';
import {
  CONTENT,
  openTestEnvelope,
  replaceBytes,
  signAndOpen,
} from '../../../test/support/envelopes';

describe('a valid envelope', () => {
  it('yields its content and names the signer', async () => {
    const signingTime = new Date('2026-03-31T10:00:00Z');

    const { content, report } = await signAndOpen({ signingTime });

    expect(content).toEqual(CONTENT);
    expect(report).toEqual({
      status: 'valid',
      problems: [],
      trustedListIssuedAt: TEST_TRUSTED_LIST.issuedAt,
      signers: [
        {
          status: 'valid',
          problems: [],
          certificate: {
            commonName: 'Elena Marchetti',
            taxCode: 'MRCLNE80A41F205X',
            organization: null,
            issuerName: 'Esempio Qualified CA',
            notBefore: '2010-01-01T00:00:00.000Z',
            notAfter: '2080-01-01T00:00:00.000Z',
          },
          signingTime: '2026-03-31T10:00:00.000Z',
          digestAlgorithm: 'SHA-256',
          integrity: 'passed',
          certificateValidity: 'passed',
          trust: 'passed',
          countersigners: [],
        },
      ],
    });
  });

  it.each<EnvelopeOptions>([
    { encoding: 'base64' },
    { encoding: 'pem' },
    { chunkSize: 7 },
    { chunkSize: 7, encoding: 'pem' },
    { hash: 'SHA-1' },
    { hash: 'SHA-384' },
    { hash: 'SHA-512' },
    { algorithm: 'rsa-pss' },
    { algorithm: 'rsa-pss', hash: 'SHA-512' },
    { algorithm: 'P-256' },
    { algorithm: 'P-384', hash: 'SHA-384' },
    { algorithm: 'P-521', hash: 'SHA-512' },
    { signedAttributes: 'none' },
    { signedAttributes: 'stored-order' },
    { signedAttributes: 'der-order' },
    { certificateReference: 'key-identifier' },
    { stringType: 'printable' },
    { stringType: 'bmp' },
  ])('opens with %j', async (options) => {
    const { content, report } = await signAndOpen(options);

    expect(content).toEqual(CONTENT);
    expect(report.status).toBe('valid');
  });

  it.each(['utf8', 'bmp'] as const)('keeps the accents of a %s name', async (stringType) => {
    const { report } = await signAndOpen({ signerName: 'Niccolò Röck', stringType });

    expect(report.signers[0]?.certificate?.commonName).toBe('Niccolò Röck');
  });

  it.each(['binary', 'base64', 'pem'] as const)(
    'opens as %s between a BOM and trailing bytes',
    async (encoding) => {
      const envelope = toBinaryString(await buildEnvelope(CONTENT, { encoding }));

      const opened = await openTestEnvelope(
        fromBinaryString(`\xef\xbb\xbf\r\n${envelope}\r\n\0\0`),
      );

      expect(opened.report.status).toBe('valid');
    },
  );

  it("finds the signer's certificate after another one", async () => {
    const extraCertificates = [await buildCertificate({ subject: UNLISTED_AUTHORITY })];

    const { report } = await signAndOpen({ extraCertificates });

    expect(report.signers).toMatchObject([
      { status: 'valid', certificate: { commonName: 'Elena Marchetti' } },
    ]);
  });

  it.each([150_000, 150_001, 150_002])('opens as PEM around %i bytes', async (length) => {
    const content = Uint8Array.from({ length }, (_, index) => index % 251);

    const { report } = await openTestEnvelope(await buildEnvelope(content, { encoding: 'pem' }));

    expect(report.status).toBe('valid');
  });

  it('yields a nested envelope as its content', async () => {
    const inner = await buildEnvelope(CONTENT);

    const { content } = await openTestEnvelope(await buildEnvelope(inner));

    expect(content).toEqual(inner);
  });

  it('yields empty content as empty, not as detached', async () => {
    const { content, report } = await openTestEnvelope(await buildEnvelope(new Uint8Array()));

    expect(content).toHaveLength(0);
    expect(report.status).toBe('valid');
  });
});

describe('an invalid envelope', () => {
  it.each<[EnvelopeOptions, string]>([
    [{ isContentAltered: true }, 'digest-mismatch'],
    [{ isContentAltered: true, signedAttributes: 'none' }, 'signature-mismatch'],
    [{ isSignatureAltered: true }, 'signature-mismatch'],
    [{ isSignatureAltered: true, algorithm: 'rsa-pss' }, 'signature-mismatch'],
    [{ isSignatureAltered: true, algorithm: 'P-256' }, 'signature-mismatch'],
    [{ certificate: 'substituted' }, 'signature-mismatch'],
    [{ signers: [] }, 'no-signer'],
  ])('with %j reports %s and keeps its content', async (options, problem) => {
    const { content, report } = await signAndOpen(options);

    expect(content).toEqual(CONTENT);
    expect(report).toMatchObject({ status: 'invalid', problems: [problem] });
  });

  it('is one whose content type differs from the signed one', async () => {
    const pkcs7 = '\x2a\x86\x48\x86\xf7\x0d\x01\x07';
    const envelope = replaceBytes(await buildEnvelope(CONTENT), `${pkcs7}\x01`, `${pkcs7}\x05`);

    const { report } = await openTestEnvelope(envelope);

    expect(report).toMatchObject({ status: 'invalid', problems: ['malformed-signer'] });
  });

  it('stays invalid when its issuer is also untrusted', async () => {
    const { report } = await signAndOpen({ isContentAltered: true, isIssuerUntrusted: true });

    expect(report.signers).toMatchObject([
      { status: 'invalid', integrity: 'failed', trust: 'failed' },
    ]);
  });
});

describe('an indeterminate envelope', () => {
  it.each<[EnvelopeOptions, string, object]>([
    [{ isCertificateExpired: true }, 'certificate-out-of-date', { certificateValidity: 'failed' }],
    [{ isIssuerUntrusted: true }, 'issuer-not-trusted', { integrity: 'passed', trust: 'failed' }],
    [{ isDetached: true }, 'detached-content', { integrity: 'not-checked', trust: 'passed' }],
    [{ certificate: 'absent' }, 'certificate-missing', { certificate: null, trust: 'not-checked' }],
  ])('with %j reports %s', async (options, problem, checks) => {
    const { report } = await signAndOpen(options);

    expect(report).toMatchObject({
      status: 'indeterminate',
      problems: [problem],
      signers: [checks],
    });
  });

  it('is any envelope when there is no trusted list', async () => {
    const { report } = await signAndOpen({}, { trustedList: null });

    expect(report).toMatchObject({
      status: 'indeterminate',
      problems: ['no-trusted-list'],
      trustedListIssuedAt: null,
    });
  });

  it('is one with a SHA-3 digest', async () => {
    const nistHash = '\x60\x86\x48\x01\x65\x03\x04\x02';
    const envelope = toBinaryString(await buildEnvelope(CONTENT));

    const { report } = await openTestEnvelope(
      fromBinaryString(envelope.replaceAll(`${nistHash}\x01`, `${nistHash}\x08`)),
    );

    expect(report).toMatchObject({ status: 'indeterminate', problems: ['unsupported-algorithm'] });
  });

  it('is one without a signing time that is imported after its certificate ended', async () => {
    const { report } = await signAndOpen({ signingTime: null }, { now: new Date('2081-01-01') });

    expect(report.signers).toMatchObject([
      { signingTime: null, problems: ['certificate-out-of-date'] },
    ]);
  });

  it('is not one whose certificate ended after the signing time', async () => {
    const { report } = await signAndOpen({}, { now: new Date('2081-01-01') });

    expect(report.status).toBe('valid');
  });
});

describe('several signers', () => {
  it('are listed in stored order under the worst status', async () => {
    const { report } = await signAndOpen({
      signers: [{ signerName: 'Anna' }, { signerName: 'Bruno', isCertificateExpired: true }],
    });

    expect(report).toMatchObject({
      status: 'indeterminate',
      signers: [
        { status: 'valid', certificate: { commonName: 'Anna' } },
        { status: 'indeterminate', certificate: { commonName: 'Bruno' } },
      ],
    });
  });

  it('include a countersigner under the signature that it signs', async () => {
    const { report } = await signAndOpen({ countersigners: [{ signerName: 'Carla' }] });

    expect(report.signers).toMatchObject([
      { countersigners: [{ status: 'valid', certificate: { commonName: 'Carla' } }] },
    ]);
  });

  it('make the envelope invalid when a countersignature fails', async () => {
    const { report } = await signAndOpen({ countersigners: [{ isSignatureAltered: true }] });

    expect(report).toMatchObject({ status: 'invalid', signers: [{ status: 'valid' }] });
  });

  it('are not called valid past the 64 that are checked', async () => {
    const { report } = await signAndOpen({ signers: Array<EnvelopeOptions>(70).fill({}) });

    expect(report.signers).toHaveLength(65);
    expect(report.status).toBe('invalid');
  });
});
