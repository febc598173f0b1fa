/**
 * Locates BER elements without decoding them. node-forge works on strings and reports no offsets,
 * so it can neither hand back the signed content without copying it byte by byte, nor read past a
 * broken element. Everything that this module locates is a view of the input.
 */
import type { Bytes } from '@/lib/bytes';

import { ParseError } from '../parse-error';

export const TAG = {
  octetString: 0x04,
  oid: 0x06,
  chunkedOctetString: 0x24,
  sequence: 0x30,
  set: 0x31,
  primitive0: 0x80,
  constructed0: 0xa0,
  constructed1: 0xa1,
} as const;

export const MAX_ASN1_DEPTH = 64;
const MAX_CHILD_COUNT = 1024;
const CONSTRUCTED_BIT = 0x20;
const END_OF_CONTENTS_LENGTH = 2;

export interface BerElement {
  tag: number;
  /** The whole element, exactly as stored. */
  encoded: Bytes;
  contents: Bytes;
}

interface BerHeader {
  tag: number;
  contentsOffset: number;
  /** Null for the indefinite form. */
  length: number | null;
}

export function createMalformedError(message: string, cause?: unknown): ParseError {
  return new ParseError('envelope-malformed', message, { cause });
}

/** Returns null when `read` finds a broken structure. */
export function readOrNull<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof ParseError) return null;
    throw error;
  }
}

function assertAvailable(bytes: Bytes, end: number): void {
  if (end <= bytes.length) return;
  throw new ParseError('envelope-truncated', `BER needs ${end} bytes, has ${bytes.length}`);
}

export function readHeader(bytes: Bytes, offset: number): BerHeader {
  assertAvailable(bytes, offset + 2);
  const tag = bytes[offset] ?? 0;
  const lengthByte = bytes[offset + 1] ?? 0;
  if (lengthByte < 0x80) return { tag, contentsOffset: offset + 2, length: lengthByte };
  if (lengthByte === 0x80) {
    if (tag & CONSTRUCTED_BIT) return { tag, contentsOffset: offset + 2, length: null };
    throw createMalformedError(`Primitive BER tag ${tag} has an indefinite length`);
  }
  const contentsOffset = offset + 2 + (lengthByte & 0x7f);
  assertAvailable(bytes, contentsOffset);
  let length = 0;
  for (let index = offset + 2; index < contentsOffset; index++) {
    length = length * 256 + (bytes[index] ?? 0);
  }
  return { tag, contentsOffset, length };
}

/** Returns the offset after the end-of-contents marker that closes an indefinite length. */
function skipIndefiniteContents(bytes: Bytes, contentsOffset: number): number {
  let offset = contentsOffset;
  for (let depth = 1; depth > 0;) {
    const header = readHeader(bytes, offset);
    if (header.length === null) depth++;
    else if (header.tag === 0 && header.length === 0) depth--;
    if (depth > MAX_ASN1_DEPTH) throw createMalformedError(`BER depth exceeds ${MAX_ASN1_DEPTH}`);
    offset = header.contentsOffset + (header.length ?? 0);
  }
  return offset;
}

/** Reads the element at `offset` and ignores what follows it. */
export function readElement(bytes: Bytes, offset = 0): BerElement {
  const { tag, contentsOffset, length } = readHeader(bytes, offset);
  const end =
    length === null ? skipIndefiniteContents(bytes, contentsOffset) : contentsOffset + length;
  assertAvailable(bytes, end);
  return {
    tag,
    encoded: bytes.subarray(offset, end),
    contents: bytes.subarray(contentsOffset, length === null ? end - END_OF_CONTENTS_LENGTH : end),
  };
}

export function requireTag(element: BerElement | undefined, tag: number): BerElement {
  if (element?.tag === tag) return element;
  throw createMalformedError(`Expected BER tag ${tag}, found ${element?.tag ?? 'none'}`);
}

export function readChildren(element: BerElement | undefined, tag: number): BerElement[] {
  const { contents } = requireTag(element, tag);
  const children: BerElement[] = [];
  for (let offset = 0; offset < contents.length;) {
    if (children.length === MAX_CHILD_COUNT) {
      throw createMalformedError(`BER element has more than ${MAX_CHILD_COUNT} children`);
    }
    const child = readElement(contents, offset);
    children.push(child);
    offset += child.encoded.length;
  }
  return children;
}

/** Returns the value of an OCTET STRING, joining its chunks when it has any. */
export function readOctets(element: BerElement | undefined): Bytes {
  if (element?.tag === TAG.octetString) return element.contents;
  const { contents } = requireTag(element, TAG.chunkedOctetString);
  const octets = new Uint8Array(contents.length);
  let octetCount = 0;
  for (let offset = 0; offset < contents.length;) {
    const { tag, contentsOffset, length } = readHeader(contents, offset);
    offset = contentsOffset;
    // Nested chunk lists only group chunks, so their headers and end markers are stepped over.
    if (tag === TAG.chunkedOctetString || (tag === 0 && length === 0)) continue;
    if (tag !== TAG.octetString || length === null || offset + length > contents.length) {
      throw createMalformedError(`OCTET STRING chunk at offset ${offset} is broken`);
    }
    octets.set(contents.subarray(offset, offset + length), octetCount);
    octetCount += length;
    offset += length;
  }
  return octets.subarray(0, octetCount);
}
