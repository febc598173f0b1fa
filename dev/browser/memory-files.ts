import { concatBytes } from '@/lib/bytes';
import { toPromise } from '@/lib/to-promise';
import type { Files, FileStorage } from '@/platform/file-storage';

import { findIncomingFileContent } from '../file-picker.fake';
import type { MemoryDisk } from './memory-disk';

function createMemoryStorage(disk: MemoryDisk, rootUri: string): FileStorage {
  const getUri = (path: string) =>
    [rootUri, ...path.split('/').filter(Boolean).map(encodeURIComponent)].join('/');

  function findFiles(path: string) {
    const uri = getUri(path);
    return [...disk.files].filter(([fileUri]) => fileUri === uri || fileUri.startsWith(`${uri}/`));
  }

  return {
    getUri,
    exists: (path) => toPromise(() => findFiles(path).length > 0),
    read: (path) => toPromise(() => disk.readFile(getUri(path))),
    write: (path, bytes) => toPromise(() => disk.writeFile(getUri(path), bytes)),
    append: (path, bytes) =>
      toPromise(() => {
        const existingBytes = disk.files.get(getUri(path))?.() ?? new Uint8Array();
        disk.writeFile(getUri(path), concatBytes([existingBytes, bytes]));
      }),
    copyFrom: (sourceUri, path) =>
      toPromise(() => {
        const bytes = findIncomingFileContent(sourceUri) ?? disk.readFile(sourceUri);
        disk.writeFile(getUri(path), bytes);
      }),
    createDirectory: () => Promise.resolve(),
    list: (directoryPath) =>
      toPromise(() => {
        const prefixLength = getUri(directoryPath).length + 1;
        const names = findFiles(directoryPath).map(([uri]) =>
          decodeURIComponent(uri.slice(prefixLength).replace(/\/.*/, '')),
        );
        return [...new Set(names)];
      }),
    getSize: (path) =>
      toPromise(() =>
        findFiles(path).reduce((size, [, readContent]) => size + readContent().length, 0),
      ),
    remove: (path) =>
      toPromise(() => {
        for (const [uri] of findFiles(path)) disk.files.delete(uri);
      }),
  };
}

export function createMemoryFiles(disk: MemoryDisk): Files {
  const temporary = createMemoryStorage(disk, 'memory://temporary');

  return {
    persistent: createMemoryStorage(disk, 'memory://persistent'),
    temporary,
    getCacheSize: () => temporary.getSize(''),
    clearCache: () => temporary.remove(''),
  };
}
