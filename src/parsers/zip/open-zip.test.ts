import fc from 'fast-check';

import { MAX_ENTRIES_PER_BATCH, MEBIBYTE } from '@/constants/limits';
import { type Bytes, concatBytes } from '@/lib/bytes';

import { buildZip } from '../../../test/builders/zip';
import { ParseError } from '../parse-error';
import { isZip } from './detect-zip';
import { openZip } from './open-zip';
import { CENTRAL_HEADER, END_RECORD, LOCAL_HEADER } from './zip-format';

const TWO_ENTRIES = { 'a.txt': 'first '.repeat(20), 'b.txt': 'second' };

function getErrorCode(error: unknown): string {
  if (error instanceof ParseError) return error.code;
  throw error;
}

/** Returns each entry as its name and either its text or its error code. */
async function readEntries(archive: Bytes, maxSize = 10 * MEBIBYTE) {
  const { entries } = await openZip(archive);
  return Promise.all(
    entries.map(async ({ fileName, read }) => [
      fileName,
      await read(maxSize).then((bytes) => new TextDecoder().decode(bytes), getErrorCode),
    ]),
  );
}

function getDirectoryOffset(archive: Bytes): number {
  const fieldOffset = archive.length - END_RECORD.length + END_RECORD.directoryOffset;
  return new DataView(archive.buffer).getUint32(fieldOffset, true);
}

function getFirstCentralHeader(archive: Bytes): DataView {
  return new DataView(archive.buffer, getDirectoryOffset(archive));
}

function setFirstPath(archive: Bytes, pathBytes: ArrayLike<number>): void {
  archive.set(pathBytes, getDirectoryOffset(archive) + CENTRAL_HEADER.length);
}

/** Rewrites the directory of a one-entry archive with ZIP64 sizes, offset and end records. */
function convertToZip64(archive: Bytes): Bytes {
  const start = getDirectoryOffset(archive);
  const header = getFirstCentralHeader(archive);
  const fields = [CENTRAL_HEADER.size, CENTRAL_HEADER.compressedSize];
  const extraField = [0x00100001, ...fields.flatMap((field) => [header.getUint32(field, true), 0])];
  fields.forEach((field) => header.setUint32(field, 0xffffffff));
  header.setUint16(CENTRAL_HEADER.extraLength, 20, true);
  const end = archive.length - END_RECORD.length + 20;
  const words = Uint32Array.from([
    ...extraField,
    ...[0x06064b50, 44, 0, 0, 0, 0, 1, 0, 1, 0, end - start, 0, start, 0],
    ...[0x07064b50, 0, end, 0, 1],
    ...[END_RECORD.signature, 0, 0xffffffff, 0xffffffff, 0xffffffff],
  ]);
  const body = archive.subarray(0, -END_RECORD.length);
  return concatBytes([body, new Uint8Array(words.buffer), new Uint8Array(2)]);
}

describe('isZip', () => {
  it('accepts an archive with or without entries', async () => {
    expect([await buildZip(TWO_ENTRIES), await buildZip({})].map(isZip)).toEqual([true, true]);
  });

  it.each(['', 'PK', 'PKI;certificate'])('rejects the text "%s"', (text) => {
    expect(isZip(new TextEncoder().encode(text))).toBe(false);
  });
});

describe('openZip', () => {
  it.each(['DEFLATE', 'STORE'] as const)('reads %s entries', async (compression) => {
    const entries = { ...TWO_ENTRIES, 'empty.txt': '', 'large.txt': 'città '.repeat(200_000) };

    expect(await readEntries(await buildZip(entries, { compression }))).toEqual(
      Object.entries(entries),
    );
  });

  it('reads an archive that is a view into a larger buffer', async () => {
    const archive = concatBytes([new Uint8Array(7), await buildZip(TWO_ENTRIES)]).subarray(7);

    expect(await readEntries(archive)).toEqual(Object.entries(TWO_ENTRIES));
  });

  it('reads a ZIP64 archive', async () => {
    const archive = convertToZip64(await buildZip({ 'a.txt': 'text' }));

    expect(await readEntries(archive)).toEqual([['a.txt', 'text']]);
  });

  it('ignores directories and macOS metadata', async () => {
    const paths = ['2026/', '2026/a.xml', '2026/.DS_Store', '__MACOSX/2026/._a.xml'];
    const archive = await buildZip(Object.fromEntries(paths.map((path) => [path, ''])));

    expect(await readEntries(archive)).toEqual([['a.xml', '']]);
  });

  it.each(['../../a.xml', '/etc/a.xml', 'C:\\fatture\\a.xml'])(
    'reduces the path %s to its last segment',
    async (path) => {
      expect(await readEntries(await buildZip({ [path]: 'text' }))).toEqual([['a.xml', 'text']]);
    },
  );

  it('keeps both entries of one path', async () => {
    const archive = await buildZip({ 'a.txt': 'first', 'b.txt': 'second' });
    setFirstPath(archive, new TextEncoder().encode('b.txt'));

    expect(await readEntries(archive)).toEqual([
      ['b.txt', 'first'],
      ['b.txt', 'second'],
    ]);
  });

  it.each([
    ['CP850', [0x85, 0xb7, 0xd4, 0xf8, 0x78], 'àÀÈ°x'],
    ['unflagged UTF-8', [0xc3, 0xa0, 0x61, 0x2e, 0x78], 'àa.x'],
  ])('decodes a %s name', async (_, pathBytes, expected) => {
    const archive = await buildZip({ 'a.txt': 'text' });
    setFirstPath(archive, pathBytes);

    expect(await readEntries(archive)).toEqual([[expected, 'text']]);
  });

  it.each([
    [['[Content_Types].xml', 'word/document.xml'], true],
    [['mimetype', 'content.xml', 'META-INF/manifest.xml'], true],
    [['letter/[Content_Types].xml', 'invoice.xml'], false],
    [['mimetype', 'META-INF/manifest.xml', 'invoice.xml'], false],
  ])('reports isOfficeFile of %j as %s', async (paths, expected) => {
    const archive = await buildZip(Object.fromEntries(paths.map((path) => [path, ''])));

    expect((await openZip(archive)).isOfficeFile).toBe(expected);
  });
});

describe('openZip with bad input', () => {
  it.each([
    ['a wrong CRC', CENTRAL_HEADER.crc32, 1, 'zip-entry-corrupt'],
    ['an understated size', CENTRAL_HEADER.size, 5, 'zip-entry-corrupt'],
    ['an overstated size', CENTRAL_HEADER.size, 5000, 'zip-entry-corrupt'],
    ['data past the end', CENTRAL_HEADER.compressedSize, 5000, 'zip-entry-corrupt'],
    ['a header past the end', CENTRAL_HEADER.localHeaderOffset, 5000, 'zip-entry-corrupt'],
    ['encryption', CENTRAL_HEADER.flags, 1, 'zip-password-protected'],
    ['LZMA compression', CENTRAL_HEADER.compressionMethod, 14, 'zip-unsupported-compression'],
  ])('fails only the entry with %s', async (_, field, value, code) => {
    const archive = await buildZip(TWO_ENTRIES);
    getFirstCentralHeader(archive).setUint16(field, value, true);

    expect(await readEntries(archive)).toEqual([
      ['a.txt', code],
      ['b.txt', 'second'],
    ]);
  });

  it('refuses an entry past maxSize without inflating it', async () => {
    const archive = await buildZip(TWO_ENTRIES);
    archive.fill(0xff, 0, LOCAL_HEADER.length);

    expect(await readEntries(archive, 6)).toEqual([
      ['a.txt', 'file-too-large'],
      ['b.txt', 'second'],
    ]);
  });

  it('refuses far more compressed data than the declared size without inflating it', async () => {
    const archive = await buildZip({ 'zeros.bin': new Uint8Array(4 * MEBIBYTE) });
    getFirstCentralHeader(archive).setUint32(CENTRAL_HEADER.size, 1, true);
    const [entry] = (await openZip(archive)).entries;

    await expect(entry?.read(MEBIBYTE)).rejects.toThrow('cannot inflate to size 1');
  });

  it('stops reading a directory far past the entry limit', async () => {
    const archive = await buildZip({ a: '' });
    const start = getDirectoryOffset(archive);
    const record = archive.subarray(start, -END_RECORD.length);
    const directory = concatBytes(Array(5 * MAX_ENTRIES_PER_BATCH).fill(record));
    const endRecord = archive.slice(-END_RECORD.length);
    new DataView(endRecord.buffer).setUint32(END_RECORD.directorySize, directory.length, true);

    const opening = openZip(concatBytes([archive.subarray(0, start), directory, endRecord]));

    await expect(opening).rejects.toMatchObject({ code: 'too-many-entries' });
  });

  it('stops inflating at the first chunk past the declared size', async () => {
    const archive = await buildZip({ 'zeros.bin': new Uint8Array(4 * MEBIBYTE) });
    getFirstCentralHeader(archive).setUint32(CENTRAL_HEADER.size, 10_000, true);
    const [entry] = (await openZip(archive)).entries;

    await expect(entry?.read(MEBIBYTE)).rejects.toMatchObject({
      cause: { message: 'byteCount 16384 exceeds declared size 10000' },
    });
  });

  it('rejects an archive whose entries are all encrypted', async () => {
    const archive = await buildZip({ 'a.txt': 'text' });
    getFirstCentralHeader(archive).setUint16(CENTRAL_HEADER.flags, 1, true);

    await expect(openZip(archive)).rejects.toMatchObject({ code: 'zip-password-protected' });
  });

  it('rejects every truncation, also one that ends in a stored inner archive', async () => {
    const inner = await buildZip(TWO_ENTRIES);
    const archive = await buildZip({ 'inner.zip': inner }, { compression: 'STORE' });

    for (let length = 0; length < archive.length; length++) {
      await expect(openZip(archive.slice(0, length))).rejects.toMatchObject({
        code: 'zip-malformed',
      });
    }
  });

  it('returns the original content or a ParseError after any changed byte', async () => {
    const original = await buildZip(TWO_ENTRIES);
    const outcomePattern = /^((first ){20}|second|zip-[a-z-]+|file-too-large)$/;

    await fc.assert(
      fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (offset, byte) => {
        const archive = original.slice().fill(byte, offset, offset + 1);
        const entries = await readEntries(archive).catch((error) => [['', getErrorCode(error)]]);
        entries.forEach(([, outcome]) => expect(outcome).toMatch(outcomePattern));
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});
