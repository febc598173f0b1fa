import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Files, FileStorage } from '../../file-storage';

import { createFileStorage } from './file-storage';
import { INCOMING_DIRECTORY, type IncomingFileSource } from './incoming-file-source';
import { getIosNativeFiles } from './native-files';

interface Dependencies {
  incomingFiles: IncomingFileSource;
  collectSharedFiles: () => void;
}

export function createFiles({ incomingFiles, collectSharedFiles }: Dependencies): Files {
  // Excluding the parent also covers Inbox, and outlasts the removal of the archive directory.
  // Android's backup is off in the manifest.
  if (Platform.OS === 'ios') getIosNativeFiles().excludeFromBackup(Paths.document.uri);

  const temporary = createFileStorage(Paths.join(Paths.cache, 'temporary'));
  const incomingCopies = createFileStorage(Paths.join(Paths.cache, INCOMING_DIRECTORY));
  const printOutput = createFileStorage(Paths.join(Paths.cache, 'Print'));
  const iosInbox = createFileStorage(Paths.join(Paths.document, 'Inbox'));

  async function listCacheEntries(): Promise<{ storage: FileStorage; name: string }[]> {
    // On a cold start the file that opened the app is still in Inbox.
    collectSharedFiles();
    const entriesByStorage = await Promise.all(
      [temporary, incomingCopies, printOutput, iosInbox].map(async (storage) =>
        (await storage.list('')).map((name) => ({ storage, name })),
      ),
    );
    return entriesByStorage.flat().filter(({ name }) => !incomingFiles.isAwaitingImport(name));
  }

  return {
    persistent: createFileStorage(Paths.join(Paths.document, 'archive')),
    temporary,
    async getCacheSize() {
      let byteCount = 0;
      for (const { storage, name } of await listCacheEntries()) {
        byteCount += await storage.getSize(name);
      }
      return byteCount;
    },
    async clearCache() {
      for (const { storage, name } of await listCacheEntries()) await storage.remove(name);
    },
  };
}
