import { toPromise } from '@/lib/to-promise';
import type { FilePicker, IncomingFile } from '@/platform/incoming-files';

const INCOMING_URI_PREFIX = 'incoming://';

export interface FakeIncomingFile extends IncomingFile {
  isReleased: boolean;
}

export interface FakeFilePicker extends FilePicker {
  /** Each queued pick answers one `pickFiles` call. With an empty queue the user cancels. */
  queuePick(files: IncomingFile[]): void;
  readonly queuedPicks: IncomingFile[][];
}

const contentByUri = new Map<string, Uint8Array>();
let createdFileCount = 0;

export function createIncomingFile(name: string, bytes: Uint8Array): FakeIncomingFile {
  createdFileCount += 1;
  const uri = `${INCOMING_URI_PREFIX}${createdFileCount}`;
  contentByUri.set(uri, bytes);

  const file: FakeIncomingFile = {
    name,
    uri,
    size: bytes.length,
    isReleased: false,
    read: () => Promise.resolve(new Uint8Array(bytes)),
    release: () =>
      toPromise(() => {
        file.isReleased = true;
        contentByUri.delete(uri);
      }),
  };
  return file;
}

/** Lets `FileStorage.copyFrom` resolve the `uri` of an incoming file until it is released. */
export function findIncomingFileContent(uri: string): Uint8Array | undefined {
  return contentByUri.get(uri);
}

export function createFakeFilePicker(): FakeFilePicker {
  const queuedPicks: IncomingFile[][] = [];

  return {
    queuedPicks,
    queuePick(files) {
      queuedPicks.push(files);
    },
    pickFiles: () => Promise.resolve(queuedPicks.shift() ?? []),
  };
}
