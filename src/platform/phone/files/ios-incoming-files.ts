import { File, FileMode, Paths } from 'expo-file-system';

import type { Bytes } from '@/lib/bytes';
import { toPromise } from '@/lib/to-promise';

import { INCOMING_DIRECTORY, type IncomingFileSource } from './incoming-file-source';

// "Open with" copies into an Inbox directory, and the share extension into its own store.
const SYSTEM_COPY_PATTERN = /^file:\/\/.*(Inbox|\/Caches\/expo-sharing\/[^/]+)\/[^/]+$/;

async function readBounded(file: File, maxSize: number): Promise<Bytes> {
  if (file.size <= maxSize) return file.bytes();
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxSize + 1);
  } finally {
    handle.close();
  }
}

/**
 * iOS hands over a plaintext copy and can remove or overwrite it before a long import reaches it,
 * so each copy moves at once into the app's cache.
 */
export function createIosIncomingFiles(): IncomingFileSource {
  const unreleasedCopyNames = new Set<string>();
  let copyCount = 0;

  function moveIntoCache(file: File, copyName: string) {
    try {
      const destination = new File(Paths.cache, INCOMING_DIRECTORY, copyName);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      file.moveSync(destination, { overwrite: true });
    } catch {
      // The file keeps its URI: `read` succeeds there or reports the cause for this file alone.
    }
  }

  return {
    isIncomingUri: (uri) => SYSTEM_COPY_PATTERN.test(uri),
    open(uri) {
      const file = new File(uri);
      const { name } = file;
      copyCount += 1;
      const copyName = `${Date.now()}-${copyCount}`;
      unreleasedCopyNames.add(copyName);
      moveIntoCache(file, copyName);

      return Promise.resolve({
        name,
        uri: file.uri,
        size: file.exists ? file.size : null,
        read: (maxSize) => readBounded(file, maxSize),
        release: () =>
          toPromise(() => {
            unreleasedCopyNames.delete(copyName);
            if (file.exists) file.delete();
          }),
      });
    },
    isAwaitingImport: (copyName) => unreleasedCopyNames.has(copyName),
  };
}
