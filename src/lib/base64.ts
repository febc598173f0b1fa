import { fromBinaryString } from './binary-string';
import type { Bytes } from './bytes';

/** Returns null when `base64` is not valid base64. */
export function decodeBase64(base64: string): Bytes | null {
  try {
    return fromBinaryString(atob(base64));
  } catch {
    return null;
  }
}
