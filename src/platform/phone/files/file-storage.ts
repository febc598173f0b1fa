import { Directory, File, FileMode, Paths } from 'expo-file-system';
// The class API lists, measures and deletes on the JavaScript thread; these three do not.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { toPromise } from '@/lib/to-promise';

import type { FileStorage } from '../../file-storage';

/**
 * On a full disk `File.write` can stop short without an error on Android, and raises an uncatchable
 * exception when appending on iOS. A handle writes every byte or throws.
 */
function writeThroughHandle(uri: string, bytes: Uint8Array, mode: FileMode) {
  const file = new File(uri);
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(mode);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

export function createFileStorage(rootUri: string): FileStorage {
  // Paths.join leaves `[`, `]` and `|` unencoded, and Android's java.net.URI rejects them.
  const getUri = (path: string) =>
    [rootUri, ...path.split('/').filter(Boolean).map(encodeURIComponent)].join('/');
  const exists = (path: string) => toPromise(() => Paths.info(getUri(path)).exists);

  return {
    getUri,
    exists,
    read: async (path) => new File(getUri(path)).bytes(),
    write: (path, bytes) =>
      toPromise(() => writeThroughHandle(getUri(path), bytes, FileMode.Truncate)),
    append: (path, bytes) =>
      toPromise(() => writeThroughHandle(getUri(path), bytes, FileMode.Append)),
    async copyFrom(sourceUri, path) {
      const destination = new File(getUri(path));
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(destination, { overwrite: true });
    },
    createDirectory: (path) =>
      toPromise(() =>
        new Directory(getUri(path)).create({ intermediates: true, idempotent: true }),
      ),
    async list(directoryPath) {
      return (await exists(directoryPath)) ? readDirectoryAsync(getUri(directoryPath)) : [];
    },
    async getSize(path) {
      const info = await getInfoAsync(getUri(path));
      return info.exists ? info.size : 0;
    },
    async remove(path) {
      // iOS checks the permission on `<path>/..`, which fails when a parent is missing.
      if (await exists(path)) await deleteAsync(getUri(path), { idempotent: true });
    },
  };
}
