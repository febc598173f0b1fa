import type { Bytes } from './bytes';

/** Returns null when `base64` is not valid base64. */
export function decodeBase64(base64: string): Bytes | null {
  let binary: string;
  try {
    binary = atob(base64);
  } catch {
    return null;
  }
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
