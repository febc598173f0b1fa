import type { Bytes } from '@/lib/bytes';

/** A file that the user picked or shared into the app. */
export interface IncomingFile {
  name: string;
  uri: string;
  /** Null when the provider does not report it. */
  size: number | null;
  /** May stop reading once the content is longer than `maxSize`, and return that prefix. */
  read(maxSize: number): Promise<Bytes>;
  /** Removes the plaintext copy that the system made, and never the user's own file. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Resolves with no files when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<IncomingFile[]>;
}

export interface ShareReceiver {
  /**
   * Delivers each set of files from the share sheet or "Open with" once, including the set that
   * launched the app before the listener was added. Returns a function that unsubscribes.
   */
  subscribe(listener: (files: IncomingFile[]) => void): () => void;
}
