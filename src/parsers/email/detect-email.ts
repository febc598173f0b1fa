import { type Bytes, startsWithBytes } from '@/lib/bytes';

/** Received, DKIM and spam filter fields can fill tens of kilobytes ahead of `From`. */
const MAX_HEADER_LENGTH = 64 * 1024;
const MAX_PREAMBLE_LENGTH = 256;
const MAX_FIELD_NAME_LENGTH = 80;

/** A UTF-8 BOM, blank lines and the `From ` separator line of an mbox export. */
const PREAMBLE_PATTERN = /^(?:ï»¿)?[\r\n]*(?:From [^:\n][^\n]*\n)?/;
const FIELD_NAME_PATTERN = /^([A-Za-z][\w.-]*)[ \t]*:/;
const MULTIPART_FIELD_PATTERN = /^content-type:\s*multipart\//im;
const MBOX_SEPARATOR = Array.from('From ', (character) => character.charCodeAt(0));
const LINE_FEED = 0x0a;

const ORIGIN_FIELDS = ['from', 'sender', 'return-path', 'received', 'message-id', 'mime-version'];
const MESSAGE_FIELDS = [...ORIGIN_FIELDS, 'to', 'subject', 'date', 'content-type'];

/** One character per byte, so that string lengths are byte offsets. */
function decodePrefix(bytes: Bytes, length: number): string {
  return new TextDecoder('windows-1252').decode(bytes.subarray(0, length));
}

/** Returns the message without what mail clients write ahead of its first header field. */
export function skipPreamble(bytes: Bytes): Bytes {
  return bytes.subarray(
    PREAMBLE_PATTERN.exec(decodePrefix(bytes, MAX_PREAMBLE_LENGTH))?.[0].length,
  );
}

/** Returns the lowercase names of the leading header fields, without parsing the body. */
export function readHeaderNames(bytes: Bytes): Set<string> {
  const header = skipPreamble(bytes).subarray(0, MAX_HEADER_LENGTH);
  const names = new Set<string>();
  let lineStart = 0;
  do {
    const line = decodePrefix(header.subarray(lineStart), MAX_FIELD_NAME_LENGTH);
    const name = FIELD_NAME_PATTERN.exec(line)?.[1];
    if (name) names.add(name.toLowerCase());
    else if (lineStart === 0 || !/^[ \t]/.test(line)) break;
    lineStart = header.indexOf(LINE_FEED, lineStart) + 1;
  } while (lineStart > 0);
  return names;
}

function hasMessageFields(names: Set<string>): boolean {
  return (
    ORIGIN_FIELDS.some((field) => names.has(field)) &&
    MESSAGE_FIELDS.filter((field) => names.has(field)).length >= 2
  );
}

/** A MIME parser reads the first message of an mbox and silently drops the others. */
function isMboxOfSeveralMessages(bytes: Bytes): boolean {
  if (!startsWithBytes(bytes, MBOX_SEPARATOR)) return false;
  let lineStart = bytes.indexOf(LINE_FEED) + 1;
  while (lineStart > 0) {
    const rest = bytes.subarray(lineStart);
    if (startsWithBytes(rest, MBOX_SEPARATOR) && hasMessageFields(readHeaderNames(rest)))
      return true;
    lineStart = bytes.indexOf(LINE_FEED, lineStart) + 1;
  }
  return false;
}

export function isEmail(bytes: Bytes): boolean {
  const names = readHeaderNames(bytes);
  if (hasMessageFields(names)) return !isMboxOfSeveralMessages(bytes);
  // The content of an S/MIME envelope has the body and attachments, and no other header field.
  return (
    names.has('content-type') &&
    MULTIPART_FIELD_PATTERN.test(decodePrefix(bytes, MAX_PREAMBLE_LENGTH))
  );
}
