import type { IncomingFileSource } from './incoming-file-source';
import { getAndroidNativeFiles } from './native-files';

const getLastSegment = (uri: string) => uri.slice(uri.lastIndexOf('/') + 1);

/** Android lends the user's own file through a content provider, so there is no copy to remove. */
export function createAndroidIncomingFiles(): IncomingFileSource {
  const nativeFiles = getAndroidNativeFiles();

  return {
    // A file:// URI from another app could name one of this app's private files.
    isIncomingUri: (uri) => uri.startsWith('content://'),
    async open(uri) {
      // A provider may refuse the query and still serve the content.
      const description = await nativeFiles.describeContent(uri).catch(() => null);
      return {
        name: description?.name ?? getLastSegment(uri),
        uri,
        size: description?.size ?? null,
        read: (maxSize) => nativeFiles.readContent(uri, maxSize + 1),
        release: () => Promise.resolve(),
      };
    },
    isAwaitingImport: () => false,
  };
}
