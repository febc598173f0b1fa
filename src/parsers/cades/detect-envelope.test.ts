import { fromBinaryString, toBinaryString } from '@/lib/binary-string';

import { buildCertificate } from '../../../test/builders/certificate';
import { buildEnvelope, type EnvelopeOptions } from '../../../test/builders/envelope';
import { CONTENT } from '../../../test/support/envelopes';
import { isEnvelope } from './detect-envelope';

describe('isEnvelope', () => {
  describe.each<EnvelopeOptions>([
    {},
    { chunkSize: 8 },
    { encoding: 'base64' },
    { encoding: 'pem' },
  ])('with %j', (options) => {
    it('accepts an envelope after a BOM and whitespace', async () => {
      const envelope = toBinaryString(await buildEnvelope(CONTENT, options));

      expect(isEnvelope(fromBinaryString(`\xef\xbb\xbf${' \r\n'.repeat(100)}${envelope}`))).toBe(
        true,
      );
    });

    it('accepts a truncated envelope', async () => {
      expect(isEnvelope((await buildEnvelope(CONTENT, options)).slice(0, 36))).toBe(true);
    });
  });

  it.each([
    '',
    ' \n',
    '0',
    '01/2026',
    'MIME-Version: 1.0',
    '<?xml version="1.0"?>',
    '%PDF-1.7',
    'PK\x03\x04',
  ])('rejects %j', (text) => {
    expect(isEnvelope(fromBinaryString(text))).toBe(false);
  });

  it('rejects a certificate', async () => {
    expect(isEnvelope(await buildCertificate())).toBe(false);
  });
});
