import JSZip from 'jszip';

import type { NodePlatform } from '../../dev/node/create-node-platform';

/** Reads a ZIP with an implementation other than the app's writer, and verifies its checksums. */
export async function readZipEntries(bytes: Uint8Array): Promise<Record<string, Uint8Array>> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries: Record<string, Uint8Array> = {};
  for (const [path, entry] of Object.entries(zip.files)) {
    entries[path] = await entry.async('uint8array');
  }
  return entries;
}

/** Returns the visible text of the HTML that was printed last. */
export function getPrintedText({ printer }: NodePlatform): string {
  return (printer.renderedHtml.at(-1) ?? '')
    .replace(/<head>[^]*<\/head>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}
