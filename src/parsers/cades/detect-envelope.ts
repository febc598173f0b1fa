import { fromBinaryString, toBinaryString } from '@/lib/binary-string';
import { type Bytes, startsWithBytes } from '@/lib/bytes';

const UTF8_BOM = [0xef, 0xbb, 0xbf];
const WHITESPACE = [0x09, 0x0a, 0x0d, 0x20];
const SEQUENCE_TAG = 0x30;
/** The encoded OID 1.2.840.113549.1.7.2, with its tag and length. */
const SIGNED_DATA_OID = [0x06, 0x09, 0x2a, 0x86, 0x48, 0x86, 0xf7, 0x0d, 0x01, 0x07, 0x02];
/** Holds a PEM header and the base64 of the content type. */
const SNIFF_LENGTH = 160;
const BLOCK_SIZE = 65_536;
const PEM_HEADER = /^-+BEGIN[^-\r\n]*-+/;

function skipPreamble(bytes: Bytes): Bytes {
  let offset = startsWithBytes(bytes, UTF8_BOM) ? UTF8_BOM.length : 0;
  while (WHITESPACE.includes(bytes[offset] ?? 0)) offset++;
  return bytes.subarray(offset);
}

/** Compares only the bytes that are present, so that a truncated envelope matches. */
function startsAsSignedData(bytes: Bytes): boolean {
  const [tag, lengthByte = 0] = bytes;
  if (tag !== SEQUENCE_TAG) return false;
  const oidOffset = lengthByte > 0x80 ? 2 + (lengthByte & 0x7f) : 2;
  const oid = bytes.subarray(oidOffset, oidOffset + SIGNED_DATA_OID.length);
  return oid.length > 0 && oid.every((byte, index) => byte === SIGNED_DATA_OID[index]);
}

/**
 * Decodes up to the padding, the PEM footer or any other character outside the alphabet. Working in
 * blocks keeps a large file from being held as several strings at once.
 */
function decodeBase64Body(bytes: Bytes): Bytes {
  const header = PEM_HEADER.exec(toBinaryString(bytes.subarray(0, SNIFF_LENGTH)))?.[0] ?? '';
  const decoded = new Uint8Array(Math.ceil(bytes.length * 0.75));
  let decodedLength = 0;
  const appendDigits = (digits: string) => {
    const block = fromBinaryString(atob(digits));
    decoded.set(block, decodedLength);
    decodedLength += block.length;
  };

  let pendingDigits = '';
  for (let offset = header.length; offset < bytes.length; offset += BLOCK_SIZE) {
    const text = toBinaryString(bytes.subarray(offset, offset + BLOCK_SIZE));
    const end = text.search(/[^A-Za-z0-9+/\t\n\r ]/);
    const digits = pendingDigits + (end === -1 ? text : text.slice(0, end)).replace(/\s+/g, '');
    const wholeGroupsLength = digits.length - (digits.length % 4);
    appendDigits(digits.slice(0, wholeGroupsLength));
    pendingDigits = digits.slice(wholeGroupsLength);
    if (end !== -1) break;
  }
  // A truncated file can end in one digit, which holds less than a byte.
  if (pendingDigits.length > 1) appendDigits(pendingDigits.padEnd(4, '='));
  return decoded.subarray(0, decodedLength);
}

/** Returns the BER of an envelope that is stored as BER, base64 or PEM. */
export function decodeEnvelope(bytes: Bytes): Bytes {
  const body = skipPreamble(bytes);
  return body[0] === SEQUENCE_TAG ? body : decodeBase64Body(body);
}

/** Whether `bytes` start as CMS SignedData. It reads the head only and loads no ASN.1 parser. */
export function isEnvelope(bytes: Bytes): boolean {
  return startsAsSignedData(decodeEnvelope(skipPreamble(bytes).subarray(0, SNIFF_LENGTH)));
}
