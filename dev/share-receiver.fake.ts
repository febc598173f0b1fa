import type { IncomingFile, ShareReceiver } from '@/platform/incoming-files';

import { createListeners } from './listeners';

export interface FakeShareReceiver extends ShareReceiver {
  /** Before the app subscribes, this models a share that launches it. */
  shareFiles(files: IncomingFile[]): void;
}

export function createFakeShareReceiver(): FakeShareReceiver {
  const { subscribe, emit } = createListeners<[IncomingFile[]]>();
  return { subscribe, shareFiles: emit };
}
