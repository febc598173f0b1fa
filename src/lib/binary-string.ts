import type { Bytes } from './bytes';

/** One character per byte: the representation of node-forge and `atob`. */
export type BinaryString = string;

/** Stays below the engines' limits on the number of call arguments. */
const CHUNK_SIZE = 8192;

export function toBinaryString(bytes: Uint8Array): BinaryString {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE);
    // Unlike spreading, applying does not run the iterator once per byte.
    chunks.push(Reflect.apply(String.fromCharCode, null, chunk) as string);
  }
  return chunks.join('');
}

export function fromBinaryString(text: BinaryString): Bytes {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** Returns null when `base64` is not valid base64. */
export function decodeBase64(base64: string): Bytes | null {
  try {
    return fromBinaryString(atob(base64));
  } catch {
    return null;
  }
}
