import { SHA256, WordArray } from 'crypto-es';

import { encodeHex, type Bytes } from '@/lib/bytes';
import type { Subtle } from '@/platform/cryptography';

/**
 * Without a JIT crypto-es takes about 0.6 ms for each kilobyte. That suits receipts and metadata
 * files; on a larger file it would take longer than the rest of the import.
 */
const MAX_INTERPRETED_HASH_SIZE = 2 * 1024;

/** Returns the SHA-256 of `bytes` in lower-case hexadecimal. */
export async function hashFile(subtle: Subtle, bytes: Bytes): Promise<string> {
  if (bytes.length <= MAX_INTERPRETED_HASH_SIZE) return SHA256(WordArray.create(bytes)).toString();
  return encodeHex(new Uint8Array(await subtle.digest('SHA-256', bytes)));
}
