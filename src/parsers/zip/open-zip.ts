import type { Bytes } from '@/lib/bytes';

import { ParseError } from '../parse-error';
import { type DirectoryRecord, readCentralDirectory } from './central-directory';
import { readEntry } from './read-entry';
import type { OpenedZip } from './zip.types';

const IGNORED_PATH_PATTERN = /\/$|(^|\/)(__MACOSX\/|\.DS_Store$)/;

/** Root entries that together identify Office Open XML and OpenDocument files. */
const OFFICE_FILE_MARKERS = [
  ['[Content_Types].xml'],
  ['mimetype', 'META-INF/manifest.xml', 'content.xml'],
];

function isOfficeFile(records: DirectoryRecord[]): boolean {
  const paths = new Set(records.map((record) => record.path));
  return OFFICE_FILE_MARKERS.some((markers) => markers.every((marker) => paths.has(marker)));
}

/** Reads the directory only; an entry is inflated and checked when its `read` is called. */
export async function openZip(archive: Bytes): Promise<OpenedZip> {
  const records = (await readCentralDirectory(archive)).filter(
    (record) => !IGNORED_PATH_PATTERN.test(record.path),
  );
  if (records.length > 0 && records.every((record) => record.isEncrypted)) {
    throw new ParseError('zip-password-protected', `all ${records.length} entries are encrypted`);
  }
  return {
    isOfficeFile: isOfficeFile(records),
    entries: records.map((record) => ({
      fileName: record.path.slice(record.path.lastIndexOf('/') + 1),
      size: record.size,
      read: (maxSize) => readEntry(archive, record, maxSize),
    })),
  };
}
