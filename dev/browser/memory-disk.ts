import type { Bytes } from '@/lib/bytes';

/** An open database provides its content on demand instead of writing it after each statement. */
export type ReadContent = () => Bytes;

export interface MemoryDisk {
  /** Keyed by URI. Directories are implicit. */
  readonly files: Map<string, ReadContent>;
  isFull: boolean;
  readFile(uri: string): Bytes;
  writeFile(uri: string, bytes: Uint8Array): void;
}

export function createMemoryDisk(): MemoryDisk {
  const disk: MemoryDisk = {
    files: new Map(),
    isFull: false,
    readFile(uri) {
      const readContent = disk.files.get(uri);
      if (!readContent) throw new Error(`ENOENT: no file at uri ${uri}`);
      return readContent().slice();
    },
    writeFile(uri, bytes) {
      if (disk.isFull) throw new Error('ENOSPC: No space left on device');
      const content = new Uint8Array(bytes);
      disk.files.set(uri, () => content);
    },
  };
  return disk;
}
