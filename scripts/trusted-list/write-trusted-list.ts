import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { convertTrustedList } from '@/parsers/trusted-list/convert-trusted-list';
import type { TrustedList } from '@/parsers/trusted-list/trusted-list.types';

const DOWNLOAD_TIMEOUT_MILLISECONDS = 120_000;

async function downloadText(url: URL): Promise<string> {
  try {
    // The list's own XML signature is not verified, so its origin is what authenticates it. A
    // redirect could leave that origin, or HTTPS.
    const response = await fetch(url, {
      redirect: 'manual',
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MILLISECONDS),
    });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return await response.text();
  } catch (error) {
    throw new Error(`Cannot download ${url.href}`, { cause: error });
  }
}

async function writeFileAtomically(filePath: string, text: string): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, text);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Converts the XML at `source`, a URL or a file path. A failure leaves `outputPath` as it was. */
export async function writeTrustedList(
  source: URL | string,
  outputPath: string,
): Promise<TrustedList> {
  const xmlText =
    typeof source === 'string' ? await readFile(source, 'utf8') : await downloadText(source);
  const trustedList = convertTrustedList(xmlText);
  await writeFileAtomically(outputPath, JSON.stringify(trustedList));
  return trustedList;
}
