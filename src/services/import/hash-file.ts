import { SHA256, WordArray } from 'crypto-es';

import { encodeHex, type Bytes } from '@/lib/bytes';
import type { Subtle } from '@/platform/cryptography';

/** crypto-es runs in the interpreter, so a larger file would block the screen. */
const MAX_INTERPRETED_HASH_SIZE = 64 * 1024;

/** Returns the SHA-256 of `bytes` in lower-case hexadecimal. */
export async function hashFile(subtle: Subtle, bytes: Bytes): Promise<string> {
  if (bytes.length <= MAX_INTERPRETED_HASH_SIZE) return SHA256(WordArray.create(bytes)).toString();
  return encodeHex(new Uint8Array(await subtle.digest('SHA-256', bytes)));
}
