import { fromBinaryString, toBinaryString } from '@/lib/binary-string';
import type { Bytes } from '@/lib/bytes';
import type { VerificationOptions } from '@/parsers/cades/check-signer';
import { openEnvelope } from '@/parsers/cades/open-envelope';

import { buildEnvelope, type EnvelopeOptions } from '../builders/envelope';
import { TEST_TRUSTED_LIST } from '../../dev/test-authority';

export const CONTENT = fromBinaryString('<Fattura>Totale 122.00 \xe0\x80\x00\x00</Fattura>');

export function openTestEnvelope(bytes: Bytes, options: Partial<VerificationOptions> = {}) {
  return openEnvelope(bytes, {
    subtle: globalThis.crypto.subtle,
    trustedList: TEST_TRUSTED_LIST,
    now: new Date('2026-06-01T00:00:00Z'),
    ...options,
  });
}

export async function signAndOpen(
  envelope: EnvelopeOptions,
  options?: Partial<VerificationOptions>,
) {
  return openTestEnvelope(await buildEnvelope(CONTENT, envelope), options);
}

/** Replaces the first occurrence of one binary string with another. */
export function replaceBytes(bytes: Bytes, search: string, replacement: string): Bytes {
  const text = toBinaryString(bytes);
  if (!text.includes(search)) throw new Error(`bytes do not contain ${JSON.stringify(search)}`);
  return fromBinaryString(text.replace(search, () => replacement));
}
