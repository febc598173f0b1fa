import type { Bytes } from '@/lib/bytes';

/** A directory that the app owns. Paths are relative to it and separated by `/`. */
export interface FileStorage {
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  read(path: string): Promise<Bytes>;
  /** Creates missing parent directories and replaces an existing file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies a file from outside this directory, such as a picked one, without loading it. */
  copyFrom(sourceUri: string, path: string): Promise<void>;
  createDirectory(path: string): Promise<void>;
  /** Returns the entry names; none when the directory does not exist. */
  list(directoryPath: string): Promise<string[]>;
  /** Returns the byte count of a file or a whole directory; 0 when it does not exist. */
  getSize(path: string): Promise<number>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
}

export interface Files {
  /** Holds the encrypted archive and is excluded from system backups. */
  persistent: FileStorage;
  /** Holds short-lived plaintext for the share sheet and the viewer. */
  temporary: FileStorage;
  /** Returns the byte count of `temporary` and of the copies that system components left. */
  getCacheSize(): Promise<number>;
  /** Removes everything that `getCacheSize` counts, except shared files that await import. */
  clearCache(): Promise<void>;
}
