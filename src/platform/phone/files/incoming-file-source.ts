import type { IncomingFile } from '../../incoming-files';

/** How one operating system hands files to the app. */
export interface IncomingFileSource {
  /** True when a link that opened the app, or a shared value, is a file that the app may read. */
  isIncomingUri(uri: string): boolean;
  /**
   * Takes over the system's copy before it returns, so the caller may then clear the system's
   * store. It never rejects: an unreadable file fails in `read`, without affecting its batch.
   */
  open(uri: string): Promise<IncomingFile>;
  /** True for a copy in `INCOMING_DIRECTORY` that is open and not yet released. */
  isAwaitingImport(copyName: string): boolean;
}

/** Relative to the cache directory. */
export const INCOMING_DIRECTORY = 'incoming';
