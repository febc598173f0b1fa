import type { Bytes } from '@/lib/bytes';

export interface ZipEntry {
  /** The last path segment. It is a label and never a file system path. */
  fileName: string;
  /** The declared uncompressed size, which `read` never exceeds. */
  size: number;
  /** Rejects with a `ParseError` for this entry alone; inflation stops past `maxSize`. */
  read(maxSize: number): Promise<Bytes>;
}

export interface OpenedZip {
  /** True for DOCX, XLSX, ODT and similar files, which are documents rather than archives. */
  isOfficeFile: boolean;
  /** In stored order, without directories, `__MACOSX` and `.DS_Store`. */
  entries: ZipEntry[];
}
