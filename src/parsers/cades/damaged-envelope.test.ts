import fc from 'fast-check';

import { fromBinaryString, toBinaryString } from '@/lib/binary-string';
import type { Bytes } from '@/lib/bytes';

import { buildEnvelope, type EnvelopeOptions } from '../../../test/builders/envelope';
import { CONTENT, openTestEnvelope, replaceBytes } from '../../../test/support/envelopes';
import { ParseError } from '../parse-error';
import { readChildren, TAG } from './ber';
import { readSignerSection } from './signed-data';

const PROPERTY_OPTIONS = { seed: 20260115, numRuns: 200 };
const CONTENT_TEXT = toBinaryString(CONTENT);

/** Any error other than `ParseError` fails the test. */
async function openOrFail(bytes: Bytes) {
  try {
    const { content, report } = await openTestEnvelope(bytes);
    return { content, status: report.status };
  } catch (error) {
    if (error instanceof ParseError) return { content: null, status: 'failed' };
    throw error;
  }
}

/** Returns the offsets of the content, the signed attributes and the signature. */
function listProtectedOffsets(envelope: Bytes): number[] {
  const fields = readChildren(readSignerSection(envelope).signerInfos[0], TAG.sequence);
  const contentOffset = toBinaryString(envelope).indexOf(CONTENT_TEXT);
  const signedParts = fields
    .filter(({ tag }) => tag === TAG.constructed0 || tag === TAG.octetString)
    .map(({ encoded }) => encoded);
  return [envelope.subarray(contentOffset, contentOffset + CONTENT.length), ...signedParts].flatMap(
    (part) => Array.from(part, (_, index) => part.byteOffset + index),
  );
}

const flipBits = (bytes: Bytes, offset: number, mask: number) =>
  bytes.map((byte, index) => (index === offset ? byte ^ mask : byte));

describe.each<EnvelopeOptions>([
  {},
  { algorithm: 'P-256', chunkSize: 100 },
  { signedAttributes: 'none' },
])('an envelope with %j', (options) => {
  const anyMask = fc.integer({ min: 1, max: 255 });
  let envelope: Bytes;
  let protectedOffset: fc.Arbitrary<number>;
  let anyOffset: fc.Arbitrary<number>;

  beforeAll(async () => {
    envelope = await buildEnvelope(CONTENT, options);
    protectedOffset = fc.constantFrom(...listProtectedOffsets(envelope));
    anyOffset = fc.nat(envelope.length - 1);
  });

  it('is never valid after a signed byte is changed', () =>
    fc.assert(
      fc.asyncProperty(protectedOffset, anyMask, async (offset, mask) => {
        const { status } = await openOrFail(flipBits(envelope, offset, mask));
        expect(status).not.toBe('valid');
      }),
      PROPERTY_OPTIONS,
    ));

  it('is never valid after a signed byte is removed', () =>
    fc.assert(
      fc.asyncProperty(protectedOffset, async (offset) => {
        const { status } = await openOrFail(envelope.filter((_, index) => index !== offset));
        expect(status).not.toBe('valid');
      }),
      PROPERTY_OPTIONS,
    ));

  it('is invalid or fails when truncated anywhere', () =>
    fc.assert(
      fc.asyncProperty(anyOffset, async (length) => {
        const { status } = await openOrFail(envelope.slice(0, length));
        expect(['invalid', 'failed']).toContain(status);
      }),
      PROPERTY_OPTIONS,
    ));

  it('is valid only with its original content after any byte is changed', () =>
    fc.assert(
      fc.asyncProperty(anyOffset, anyMask, async (offset, mask) => {
        const { content, status } = await openOrFail(flipBits(envelope, offset, mask));
        return status !== 'valid' || (content !== null && toBinaryString(content) === CONTENT_TEXT);
      }),
      PROPERTY_OPTIONS,
    ));
});

describe('a damaged envelope', () => {
  it.each<EnvelopeOptions>([{}, { chunkSize: 8 }, { encoding: 'base64' }, { encoding: 'pem' }])(
    'with %j fails as truncated when it ends inside its content',
    async (options) => {
      const envelope = await buildEnvelope(new Uint8Array(4000), options);

      await expect(openTestEnvelope(envelope.slice(0, 2001))).rejects.toMatchObject({
        code: 'envelope-truncated',
      });
    },
  );

  it('keeps its content when it ends inside its signer', async () => {
    const { content, report } = await openTestEnvelope(
      (await buildEnvelope(CONTENT)).slice(0, -20),
    );

    expect(content).toEqual(CONTENT);
    expect(report).toMatchObject({ status: 'invalid', problems: ['malformed-signer'] });
  });

  it('names its signer when only its content is unreadable', async () => {
    const length = String.fromCharCode(CONTENT.length);
    const envelope = replaceBytes(await buildEnvelope(CONTENT), `\x04${length}<`, `\x02${length}<`);

    const { content, report } = await openTestEnvelope(envelope);

    expect(content).toBeNull();
    expect(report).toMatchObject({
      status: 'invalid',
      signers: [{ status: 'invalid', certificate: { commonName: 'Elena Marchetti' } }],
    });
  });

  it("is invalid when the signer's certificate is unreadable", async () => {
    const envelope = replaceBytes(await buildEnvelope(CONTENT), '100101000000Z', '109901000000Z');

    const { report } = await openTestEnvelope(envelope);

    expect(report).toMatchObject({ status: 'invalid', problems: ['malformed-signer'] });
  });

  it("is invalid when a signer's attributes are presented as the content", async () => {
    const [signerInfo] = readSignerSection(await buildEnvelope(CONTENT)).signerInfos;
    const attributes = readChildren(signerInfo, TAG.sequence)[3].encoded;
    const content = Uint8Array.from([TAG.set, ...attributes.subarray(1)]);

    const { report } = await openTestEnvelope(
      await buildEnvelope(content, { signedAttributes: 'none' }),
    );

    expect(report).toMatchObject({ status: 'invalid', problems: ['malformed-signer'] });
  });

  it('fails with neither content nor a signer', async () => {
    const envelope = await buildEnvelope(CONTENT, { isDetached: true, signers: [] });

    await expect(openTestEnvelope(envelope)).rejects.toMatchObject({ code: 'envelope-malformed' });
  });

  it('fails when it nests 100,000 levels', async () => {
    const head = toBinaryString(await buildEnvelope(CONTENT, { chunkSize: 8 })).slice(0, 17);

    const opening = openTestEnvelope(fromBinaryString(head + '\x30\x80'.repeat(100_000)));

    await expect(opening).rejects.toMatchObject({ code: 'envelope-malformed' });
  });
});
