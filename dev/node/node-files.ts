import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Bytes } from '@/lib/bytes';
import type { Files, FileStorage } from '@/platform/file-storage';
import type { IncomingFile } from '@/platform/incoming-files';

import { findIncomingFileContent } from '../file-picker.fake';
import { toPromise } from '@/lib/to-promise';

export function readFileBytes(filePath: string): Bytes {
  const { buffer, byteOffset, length } = fs.readFileSync(filePath);
  return new Uint8Array(buffer, byteOffset, length);
}

function getTotalSize(filePath: string): number {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  return fs
    .readdirSync(filePath)
    .reduce((sum, name) => sum + getTotalSize(path.join(filePath, name)), 0);
}

function createNodeFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);
  const prepareFile = (relativePath: string) => {
    fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
    return resolvePath(relativePath);
  };

  return {
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    exists: (relativePath) => toPromise(() => fs.existsSync(resolvePath(relativePath))),
    read: (relativePath) => toPromise(() => readFileBytes(resolvePath(relativePath))),
    write: (relativePath, bytes) =>
      toPromise(() => fs.writeFileSync(prepareFile(relativePath), bytes)),
    append: (relativePath, bytes) =>
      toPromise(() => fs.appendFileSync(prepareFile(relativePath), bytes)),
    copyFrom: (sourceUri, relativePath) =>
      toPromise(() => {
        const content = findIncomingFileContent(sourceUri);
        if (content) fs.writeFileSync(prepareFile(relativePath), content);
        else fs.copyFileSync(fileURLToPath(sourceUri), prepareFile(relativePath));
      }),
    createDirectory: (relativePath) =>
      toPromise(() => void fs.mkdirSync(resolvePath(relativePath), { recursive: true })),
    list: (relativePath) =>
      toPromise(() =>
        fs.existsSync(resolvePath(relativePath)) ? fs.readdirSync(resolvePath(relativePath)) : [],
      ),
    getSize: (relativePath) => toPromise(() => getTotalSize(resolvePath(relativePath))),
    remove: (relativePath) =>
      toPromise(() => fs.rmSync(resolvePath(relativePath), { recursive: true, force: true })),
  };
}

export function createNodeFiles(rootDirectory: string): Files {
  const temporary = createNodeFileStorage(path.join(rootDirectory, 'temporary'));
  return {
    persistent: createNodeFileStorage(path.join(rootDirectory, 'persistent')),
    temporary,
    getCacheSize: () => temporary.getSize(''),
    clearCache: () => temporary.remove(''),
  };
}

/** A file on this computer, as the picker would hand it over. */
export function openIncomingFile(filePath: string): IncomingFile {
  return {
    name: path.basename(filePath),
    uri: pathToFileURL(filePath).href,
    size: fs.statSync(filePath, { throwIfNoEntry: false })?.size ?? null,
    read: () => toPromise(() => readFileBytes(filePath)),
    release: () => Promise.resolve(),
  };
}
