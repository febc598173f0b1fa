import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { IncomingFile, ShareReceiver } from '../../incoming-files';

import type { IncomingFileSource } from './incoming-file-source';

export interface PhoneShareReceiver extends ShareReceiver {
  /** Takes what the system holds for the app, and queues it until there is a listener. */
  collectFiles(): void;
}

/** Android labels every `text/*` file as text, XML included; on iOS text is never a file. */
function isFilePayload({ shareType }: SharePayload): boolean {
  return shareType !== 'url' && (shareType !== 'text' || Platform.OS === 'android');
}

/**
 * The native modules keep the last link and the last share until they are cleared. Reading and
 * clearing both is the only way in, so cold and warm starts take one path and deliver once.
 */
export function createShareReceiver(source: IncomingFileSource): PhoneShareReceiver {
  const listeners = new Set<(files: IncomingFile[]) => void>();
  const queuedBatches: IncomingFile[][] = [];

  function deliverBatches() {
    if (listeners.size === 0) return;
    for (const files of queuedBatches.splice(0)) listeners.forEach((listener) => listener(files));
  }

  function collectFiles() {
    // The resolved payloads and `useIncomingShare` would download a shared URL.
    const payloads = getSharedPayloads();
    const linkingUrl = getLinkingURL();
    const uris = new Set(payloads.filter(isFilePayload).map((payload) => payload.value));
    if (linkingUrl !== null) uris.add(linkingUrl);

    const pendingFiles = [...uris]
      .filter((uri) => source.isIncomingUri(uri))
      .map((uri) => source.open(uri));
    if (payloads.length > 0) clearSharedPayloads();
    if (linkingUrl !== null) clearInitialURL();
    if (pendingFiles.length === 0) return;

    void Promise.all(pendingFiles).then((files) => {
      queuedBatches.push(files);
      deliverBatches();
    });
  }

  // These last as long as the process, so that a second share before onboarding keeps the first.
  addEventListener('url', collectFiles);
  // A recreated Android activity emits no link event.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') collectFiles();
  });

  return {
    collectFiles,
    subscribe(listener) {
      listeners.add(listener);
      deliverBatches();
      collectFiles();
      return () => listeners.delete(listener);
    },
  };
}
