import { MAX_ENTRIES_PER_BATCH } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';
import { createTimeSlicer } from '@/lib/scheduling';

import { ParseError } from '../parse-error';
import { decodeEntryPath } from './entry-path';
import {
  CENTRAL_HEADER,
  END_RECORD,
  ZIP64_END_RECORD,
  ZIP64_EXTRA_FIELD_ID,
  ZIP64_LOCATOR,
  ZIP64_PLACEHOLDER,
} from './zip-format';

export interface DirectoryRecord {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  size: number;
  compressedSize: number;
  localHeaderOffset: number;
}

const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 0x1;
const RECORDS_PER_STEP = 200;
/** Leaves each entry a directory, and both their `__MACOSX` counterparts. */
const MAX_RECORD_COUNT = 4 * MAX_ENTRIES_PER_BATCH;

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD.length;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); offset--) {
    if (view.getUint32(offset, true) !== END_RECORD.signature) continue;
    // A truncated archive can end in the record of a stored inner archive, whose directory
    // offset is relative to that archive and so does not reach its own record.
    const directoryEnd =
      view.getUint32(offset + END_RECORD.directoryOffset, true) +
      view.getUint32(offset + END_RECORD.directorySize, true);
    if (directoryEnd === offset || hasZip64Locator(view, offset)) return offset;
  }
  throw new ParseError('zip-malformed', `no end record in byteLength ${view.byteLength}`);
}

function hasZip64Locator(view: DataView, endRecordOffset: number): boolean {
  const offset = endRecordOffset - ZIP64_LOCATOR.length;
  return offset >= 0 && view.getUint32(offset, true) === ZIP64_LOCATOR.signature;
}

function locateDirectory(view: DataView): { start: number; end: number } {
  const endRecordOffset = findEndRecord(view);
  if (!hasZip64Locator(view, endRecordOffset)) {
    const start = view.getUint32(endRecordOffset + END_RECORD.directoryOffset, true);
    return { start, end: endRecordOffset };
  }
  const locatorOffset = endRecordOffset - ZIP64_LOCATOR.length;
  const end = readUint64(view, locatorOffset + ZIP64_LOCATOR.endRecordOffset);
  return { start: readUint64(view, end + ZIP64_END_RECORD.directoryOffset), end };
}

/** The ZIP64 extra field holds, in this order, only the values whose header field overflows. */
function applyZip64Values(record: DirectoryRecord, view: DataView, start: number, end: number) {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    (['size', 'compressedSize', 'localHeaderOffset'] as const)
      .filter((field) => record[field] === ZIP64_PLACEHOLDER)
      .forEach((field, index) => (record[field] = readUint64(view, offset + 4 + index * 8)));
  }
}

function readRecord(archive: Bytes, view: DataView, offset: number) {
  if (view.getUint32(offset, true) !== CENTRAL_HEADER.signature) {
    throw new ParseError('zip-malformed', `no central header at offset ${offset}`);
  }
  const pathStart = offset + CENTRAL_HEADER.length;
  const pathEnd = pathStart + view.getUint16(offset + CENTRAL_HEADER.pathLength, true);
  const extraEnd = pathEnd + view.getUint16(offset + CENTRAL_HEADER.extraLength, true);
  const record: DirectoryRecord = {
    path: decodeEntryPath(archive.subarray(pathStart, pathEnd)),
    isEncrypted: (view.getUint16(offset + CENTRAL_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: view.getUint16(offset + CENTRAL_HEADER.compressionMethod, true),
    crc32: view.getUint32(offset + CENTRAL_HEADER.crc32, true),
    size: view.getUint32(offset + CENTRAL_HEADER.size, true),
    compressedSize: view.getUint32(offset + CENTRAL_HEADER.compressedSize, true),
    localHeaderOffset: view.getUint32(offset + CENTRAL_HEADER.localHeaderOffset, true),
  };
  applyZip64Values(record, view, pathEnd, extraEnd);
  const commentLength = view.getUint16(offset + CENTRAL_HEADER.commentLength, true);
  return { record, nextOffset: extraEnd + commentLength };
}

/**
 * Lists every record in stored order. `JSZip.loadAsync` on the whole archive cannot: it keeps one
 * entry per path, rejects the archive for one encrypted or damaged entry, and runs as one task.
 */
export async function readCentralDirectory(archive: Bytes): Promise<DirectoryRecord[]> {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const yieldIfDue = createTimeSlicer();
  const records: DirectoryRecord[] = [];
  try {
    const { start, end } = locateDirectory(view);
    for (let offset = start; offset < end;) {
      if (records.length === MAX_RECORD_COUNT) {
        throw new ParseError(
          'too-many-entries',
          `directory exceeds MAX_RECORD_COUNT ${MAX_RECORD_COUNT}`,
        );
      }
      const { record, nextOffset } = readRecord(archive, view, offset);
      records.push(record);
      offset = nextOffset;
      if (records.length % RECORDS_PER_STEP === 0) await yieldIfDue();
    }
  } catch (cause) {
    if (cause instanceof ParseError) throw cause;
    throw new ParseError('zip-malformed', `directory exceeds byteLength ${archive.length}`, {
      cause,
    });
  }
  return records;
}
