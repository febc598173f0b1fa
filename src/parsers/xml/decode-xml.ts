import { toBinaryString } from '@/lib/binary-string';
import { startsWithBytes } from '@/lib/bytes';

import { ParseError } from '../parse-error';

/** Byte order marks, then `<?` in UTF-16 without one (XML 1.0, appendix F). */
const ENCODING_PREFIXES = [
  { prefix: [0xef, 0xbb, 0xbf], label: 'utf-8', bomLength: 3 },
  { prefix: [0xff, 0xfe], label: 'utf-16le', bomLength: 2 },
  { prefix: [0xfe, 0xff], label: 'utf-16be', bomLength: 2 },
  { prefix: [0x3c, 0x00, 0x3f, 0x00], label: 'utf-16le', bomLength: 0 },
  { prefix: [0x00, 0x3c, 0x00, 0x3f], label: 'utf-16be', bomLength: 0 },
];
const DECLARED_ENCODING = /^\s*<\?xml\s[^>]*?encoding\s*=\s*["']([^"']+)["']/;

/** Covers the declaration and the root's name in an ordinary file. */
export const HEAD_LENGTH = 512;

function findEncodingPrefix(bytes: Uint8Array) {
  return ENCODING_PREFIXES.find(({ prefix }) => startsWithBytes(bytes, prefix));
}

/** Returns the first `length` bytes as text in which only the ASCII characters are reliable. */
export function readAsciiHead(bytes: Uint8Array, length: number): string {
  const encoding = findEncodingPrefix(bytes);
  const head = toBinaryString(bytes.subarray(encoding?.bomLength ?? 0, length));
  return encoding?.label.startsWith('utf-16') ? head.replaceAll('\0', '') : head;
}

function readEncodingLabel(bytes: Uint8Array): string {
  const encoding = findEncodingPrefix(bytes);
  if (encoding) return encoding.label;
  const label = DECLARED_ENCODING.exec(readAsciiHead(bytes, HEAD_LENGTH))?.[1];
  // .NET's StringWriter declares UTF-16 in files saved as UTF-8. A declaration that reads as
  // single bytes cannot be UTF-16, and the WHATWG encoding rules map it to UTF-8.
  return label === undefined || /^utf-?16/i.test(label) ? 'utf-8' : label;
}

function createDecoder(label: string): TextDecoder {
  try {
    return new TextDecoder(label);
  } catch (cause) {
    throw new ParseError('xml-unknown-encoding', `encoding "${label}" is not supported`, { cause });
  }
}

/** Bytes that are invalid in the file's encoding become U+FFFD. */
export function decodeXml(bytes: Uint8Array): string {
  return createDecoder(readEncodingLabel(bytes)).decode(bytes);
}
