import JSZip from 'jszip';

import { type Bytes, concatBytes } from '@/lib/bytes';
import { createTimeSlicer } from '@/lib/scheduling';

import { ParseError } from '../parse-error';
import type { DirectoryRecord } from './central-directory';
import { updateCrc32 } from './crc32';
import { CENTRAL_HEADER, COMPRESSION_METHODS, END_RECORD, LOCAL_HEADER } from './zip-format';

declare module 'jszip' {
  // Documented in jszip's API reference and missing from its type declarations.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Deflate adds a few bytes a block to data that it cannot compress, so this is a wide margin. */
const getMaxCompressedSize = (size: number) => 2 * size + 1024;

function assertReadable(record: DirectoryRecord, maxSize: number): void {
  const { compressionMethod, compressedSize, size } = record;
  if (record.isEncrypted) {
    throw new ParseError('zip-password-protected', 'entry is encrypted');
  }
  if (!Object.values<number>(COMPRESSION_METHODS).includes(compressionMethod)) {
    throw new ParseError(
      'zip-unsupported-compression',
      `compressionMethod ${compressionMethod} is neither store nor deflate`,
    );
  }
  if (size > maxSize) {
    throw new ParseError('file-too-large', `entry size ${size} exceeds maxSize ${maxSize}`);
  }
  // The batch limit counts declared sizes, so an understated one must not buy unbounded work.
  if (compressedSize > getMaxCompressedSize(size)) {
    throw new ParseError(
      'zip-entry-corrupt',
      `compressedSize ${compressedSize} cannot inflate to size ${size}`,
    );
  }
}

/** Returns an archive of this entry alone, so that jszip meets no fault of the other entries. */
function isolateEntry(archive: Bytes, record: DirectoryRecord): Bytes {
  const localPart = archive.subarray(record.localHeaderOffset);
  const localHeader = new DataView(localPart.buffer, localPart.byteOffset, localPart.length);
  const localLength =
    LOCAL_HEADER.length +
    localHeader.getUint16(LOCAL_HEADER.pathLength, true) +
    localHeader.getUint16(LOCAL_HEADER.extraLength, true) +
    record.compressedSize;

  const directory = new DataView(new ArrayBuffer(CENTRAL_HEADER.length + END_RECORD.length));
  directory.setUint32(0, CENTRAL_HEADER.signature, true);
  directory.setUint16(CENTRAL_HEADER.compressionMethod, record.compressionMethod, true);
  directory.setUint32(CENTRAL_HEADER.compressedSize, record.compressedSize, true);
  directory.setUint32(CENTRAL_HEADER.size, record.size, true);
  directory.setUint32(CENTRAL_HEADER.length, END_RECORD.signature, true);
  directory.setUint32(
    CENTRAL_HEADER.length + END_RECORD.directorySize,
    CENTRAL_HEADER.length,
    true,
  );
  directory.setUint32(CENTRAL_HEADER.length + END_RECORD.directoryOffset, localLength, true);

  return concatBytes([localPart.subarray(0, localLength), new Uint8Array(directory.buffer)]);
}

/** Stops at the declared size, which `assertReadable` has bounded. */
function inflateEntry(file: JSZip.JSZipObject, record: DirectoryRecord): Promise<Bytes> {
  const stream = file.internalStream('uint8array');
  const yieldIfDue = createTimeSlicer();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let crc32 = 0;
  let isPaused = false;

  return new Promise((resolve, reject) => {
    // jszip schedules its blocks with setImmediate, which React Native runs as a microtask.
    async function pauseAfterBlock() {
      isPaused = true;
      stream.pause();
      await yieldIfDue();
      isPaused = false;
      if (byteCount <= record.size) stream.resume();
    }

    stream
      .on('data', (chunk) => {
        byteCount += chunk.length;
        if (byteCount > record.size) {
          stream.pause();
          reject(new Error(`byteCount ${byteCount} exceeds declared size ${record.size}`));
          return;
        }
        chunks.push(chunk);
        crc32 = updateCrc32(crc32, chunk);
        if (!isPaused) void pauseAfterBlock();
      })
      .on('error', reject)
      .on('end', () => {
        if (crc32 === record.crc32) resolve(concatBytes(chunks));
        else reject(new Error(`crc32 ${crc32} differs from declared crc32 ${record.crc32}`));
      })
      .resume();
  });
}

export async function readEntry(
  archive: Bytes,
  record: DirectoryRecord,
  maxSize: number,
): Promise<Bytes> {
  assertReadable(record, maxSize);
  try {
    const zip = await JSZip.loadAsync(isolateEntry(archive, record));
    const [file] = Object.values(zip.files);
    if (!file) throw new Error('isolated archive has no entry');
    return await inflateEntry(file, record);
  } catch (cause) {
    throw new ParseError(
      'zip-entry-corrupt',
      `entry at localHeaderOffset ${record.localHeaderOffset} is corrupt`,
      { cause },
    );
  }
}
