import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { convertTrustedList } from '@/parsers/trusted-list/convert-trusted-list';
import type { TrustedList } from '@/parsers/trusted-list/trusted-list.types';

const IDLE_TIMEOUT_MILLISECONDS = 60_000;

/**
 * The list's own XML signature is not verified, so its origin is what authenticates it. Redirects,
 * which could leave that origin or HTTPS, are therefore not followed.
 */
async function downloadText(url: URL): Promise<string> {
  const client = url.protocol === 'https:' ? https : http;
  try {
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      const request = client.get(url.href, { timeout: IDLE_TIMEOUT_MILLISECONDS }, resolve);
      request.on('error', reject);
      request.on('timeout', () =>
        request.destroy(new Error(`No data for ${IDLE_TIMEOUT_MILLISECONDS} ms`)),
      );
    });
    const body = await text(response);
    if (response.statusCode !== 200) throw new Error(`HTTP status ${String(response.statusCode)}`);
    return body;
  } catch (error) {
    throw new Error(`Cannot download ${url.href}`, { cause: error });
  }
}

async function writeFileAtomically(filePath: string, contents: string): Promise<void> {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, contents);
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
