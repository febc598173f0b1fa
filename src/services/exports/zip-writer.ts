// jszip holds every entry in memory until it generates, so exports write the format themselves:
// stored entries without ZIP64, as in PKWARE's APPNOTE section 4.3.

import { concatBytes } from '@/lib/bytes';
import { createTimeSlicer } from '@/lib/scheduling';
import { updateCrc32 } from '@/parsers/zip/crc32';
import { CENTRAL_HEADER, COMPRESSION_METHODS, END_RECORD } from '@/parsers/zip/zip-format';

import { ExportError } from './export-error';
import { createPathAllocator, toSafeFileName } from './file-names';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const FORMAT_VERSION = 20;
const UTF8_NAME_FLAG = 0x0800;
/** Info-ZIP garbles the names of an entry that claims to come from MS-DOS, despite that flag. */
const MADE_BY_UNIX = 0x0300;
const REGULAR_FILE_ATTRIBUTES = 0o100644 << 16;
const DOS_EPOCH_YEAR = 1980;

const MAX_ENTRY_COUNT = 0xfffe;
/** Some readers treat offsets as signed 32-bit integers. */
const MAX_ZIP_SIZE = 2 ** 31 - 1;
const CHUNK_SIZE = 128 * 1024;

type AppendBytes = (bytes: Uint8Array) => Promise<void>;
export type ZipWriter = ReturnType<typeof createZipWriter>;

const encodeUint16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32 = (value: number) => [...encodeUint16(value), ...encodeUint16(value >>> 16)];

function encodeDosDateTime(date: Date): number[] {
  const year = Math.max(date.getFullYear() - DOS_EPOCH_YEAR, 0);
  return [
    ...encodeUint16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)),
    ...encodeUint16((year << 9) | ((date.getMonth() + 1) << 5) | date.getDate()),
  ];
}

/** Streams a ZIP through `appendBytes`, keeping only its central directory in memory. */
export function createZipWriter(appendBytes: AppendBytes, modifiedAt: Date) {
  const allocatePath = createPathAllocator();
  const yieldWhenDue = createTimeSlicer();
  const centralHeaders: Uint8Array[] = [];
  let offset = 0;

  async function forEachChunk(bytes: Uint8Array, handleChunk: (chunk: Uint8Array) => unknown) {
    for (let start = 0; start < bytes.length; start += CHUNK_SIZE) {
      await handleChunk(bytes.subarray(start, start + CHUNK_SIZE));
      await yieldWhenDue();
    }
  }

  return {
    /** Makes each segment safe and the path unique, and returns the entry's path. */
    async addEntry(pathSegments: readonly string[], bytes: Uint8Array): Promise<string> {
      if (centralHeaders.length >= MAX_ENTRY_COUNT || offset + bytes.length > MAX_ZIP_SIZE) {
        throw new ExportError(
          'zip-too-large',
          `entryCount ${centralHeaders.length + 1} or size ${offset + bytes.length} exceeds MAX_ENTRY_COUNT ${MAX_ENTRY_COUNT} or MAX_ZIP_SIZE ${MAX_ZIP_SIZE}`,
        );
      }
      const path = allocatePath(pathSegments.map(toSafeFileName).join('/'));
      const name = new TextEncoder().encode(path);
      let crc = 0;
      await forEachChunk(bytes, (chunk) => (crc = updateCrc32(crc, chunk)));

      const sharedFields = [
        ...[FORMAT_VERSION, UTF8_NAME_FLAG, COMPRESSION_METHODS.store].flatMap(encodeUint16),
        ...encodeDosDateTime(modifiedAt),
        ...[crc, bytes.length, bytes.length].flatMap(encodeUint32),
        // The lengths of the name and of the extra field.
        ...[name.length, 0].flatMap(encodeUint16),
      ];
      const localFields = [...encodeUint32(LOCAL_HEADER_SIGNATURE), ...sharedFields];
      const centralFields = [
        ...encodeUint32(CENTRAL_HEADER.signature),
        ...encodeUint16(MADE_BY_UNIX | FORMAT_VERSION),
        ...sharedFields,
        // The comment length, the disk number, and the internal attributes.
        ...[0, 0, 0].flatMap(encodeUint16),
        ...[REGULAR_FILE_ATTRIBUTES, offset].flatMap(encodeUint32),
      ];
      await appendBytes(concatBytes([Uint8Array.from(localFields), name]));
      await forEachChunk(bytes, appendBytes);
      centralHeaders.push(concatBytes([Uint8Array.from(centralFields), name]));
      offset += localFields.length + name.length + bytes.length;
      return path;
    },

    async writeCentralDirectory(): Promise<void> {
      const directory = concatBytes(centralHeaders);
      const entryCount = centralHeaders.length;
      const endRecord = [
        ...encodeUint32(END_RECORD.signature),
        // Two disk numbers, then the entries on this disk and in all.
        ...[0, 0, entryCount, entryCount].flatMap(encodeUint16),
        ...[directory.length, offset].flatMap(encodeUint32),
        // The comment length.
        ...encodeUint16(0),
      ];
      await forEachChunk(directory, appendBytes);
      await appendBytes(Uint8Array.from(endRecord));
    },
  };
}
