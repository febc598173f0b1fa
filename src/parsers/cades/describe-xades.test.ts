import { buildCertificate } from '../../../test/builders/certificate';
import { TEST_AUTHORITY } from '../../../test/support/stand-ins';
import { describeXadesSignature } from './describe-xades';

describe('describeXadesSignature', () => {
  it("shows the signer's certificate when the CA's comes first", async () => {
    const chain = [
      await buildCertificate({ subject: TEST_AUTHORITY, isAuthority: true }),
      await buildCertificate(),
    ];

    expect(describeXadesSignature(chain, '2026-01-15T09:30:00.000Z')).toMatchObject({
      status: 'not-checked',
      signers: [
        { certificate: { commonName: 'Elena Marchetti' }, signingTime: '2026-01-15T09:30:00.000Z' },
      ],
    });
  });

  it('still reports a signature whose certificate is unreadable', () => {
    expect(describeXadesSignature([Uint8Array.of(0x30, 0x05, 1)], null)).toMatchObject({
      status: 'not-checked',
      signers: [{ certificate: null, problems: ['xades'] }],
    });
  });
});
