import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../../incoming-files';

import type { IncomingFileSource } from './incoming-file-source';

export function createFilePicker(source: IncomingFileSource): FilePicker {
  return {
    async pickFiles({ allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        // Providers label P7M and EML inconsistently, and the importer detects types by content.
        type: '*/*',
        multiple: allowsMultiple,
        // The library's copy blocks the main thread, and one failure rejects the whole selection.
        copyToCacheDirectory: false,
      });
      return Promise.all((assets ?? []).map((asset) => source.open(asset.uri)));
    },
  };
}
