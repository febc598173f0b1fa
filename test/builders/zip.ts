import JSZip from 'jszip';

import type { Bytes } from '@/lib/bytes';

interface ZipOptions {
  compression?: 'DEFLATE' | 'STORE';
}

/** Fixed, so that equal entries give equal bytes. */
const ENTRY_DATE = new Date('2026-01-01T00:00:00Z');

/** Keys are paths; a key that ends in `/` is a directory. Strings are written as UTF-8. */
export async function buildZip(
  entries: Record<string, Bytes | string>,
  { compression = 'DEFLATE' }: ZipOptions = {},
): Promise<Bytes> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(entries)) {
    zip.file(path, content, { date: ENTRY_DATE, createFolders: false });
  }
  return new Uint8Array(await zip.generateAsync({ type: 'uint8array', compression }));
}
