import { Directory, File, Paths } from 'expo-file-system';
import * as LegacyFileSystem from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { createAndroidIncomingFiles } from '@/platform/phone/files/android-incoming-files';
import { createIosIncomingFiles } from '@/platform/phone/files/ios-incoming-files';

const openEntry = (uri: string) =>
  Paths.info(uri).isDirectory ? new Directory(uri) : new File(uri);

/** The `NativeFiles` module on both systems. `contents` holds what Android's providers serve. */
function createNativeFiles() {
  const contents = new Map<string, { name: string; text: string }>();
  const getContent = (uri: string) => {
    const content = contents.get(uri);
    if (!content) throw new Error('Permission Denial');
    return content;
  };
  return {
    contents,
    excludeFromBackup: jest.fn(),
    previewFile: jest.fn(async () => true),
    async describeContent(uri: string) {
      return { name: getContent(uri).name, size: getContent(uri).text.length };
    },
    async readContent(uri: string, maxByteCount: number) {
      return new TextEncoder().encode(getContent(uri).text).slice(0, maxByteCount);
    },
  };
}

export function writeTextFile(uri: string, text: string): string {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return uri;
}

/**
 * Empties jest-expo's in-memory file system and points its legacy functions at it. The test file
 * must mock `requireNativeModule` from `expo`.
 */
export function setUpPhoneFiles() {
  for (const directory of [Paths.document, Paths.cache]) {
    for (const entry of directory.list()) entry.delete();
  }
  const legacy = jest.mocked(LegacyFileSystem);
  legacy.readDirectoryAsync.mockImplementation(async (uri) =>
    new Directory(uri).list().map(({ name }) => name),
  );
  legacy.deleteAsync.mockImplementation(async (uri) => openEntry(uri).delete());
  legacy.getInfoAsync.mockImplementation(
    async (uri) => ({ exists: Paths.info(uri).exists, size: openEntry(uri).size }) as never,
  );

  const nativeFiles = createNativeFiles();
  jest
    .requireMock<{ requireNativeModule: jest.Mock }>('expo')
    .requireNativeModule.mockReturnValue(nativeFiles);

  let offerCount = 0;
  return {
    nativeFiles,
    source: Platform.OS === 'ios' ? createIosIncomingFiles() : createAndroidIncomingFiles(),
    /** Returns the URI under which the system hands a user's file to the app. */
    offerFile(name: string, text = 'content') {
      if (Platform.OS === 'ios') {
        return writeTextFile(Paths.join(Paths.document, 'Inbox', name), text);
      }
      offerCount += 1;
      const uri = `content://provider/document/${offerCount}`;
      nativeFiles.contents.set(uri, { name, text });
      return uri;
    },
  };
}

export const decodeText = (bytes: Uint8Array | undefined) => new TextDecoder().decode(bytes);
