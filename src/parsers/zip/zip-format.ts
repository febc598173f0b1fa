// Signatures, fixed lengths and field offsets of the records in PKWARE's APPNOTE.TXT, section 4.3.

export const LOCAL_HEADER = { length: 30, pathLength: 26, extraLength: 28 } as const;

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  compressionMethod: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  pathLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
} as const;

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  directorySize: 12,
  directoryOffset: 16,
} as const;

export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, endRecordOffset: 8 } as const;
export const ZIP64_END_RECORD = { directoryOffset: 48 } as const;
export const ZIP64_EXTRA_FIELD_ID = 0x0001;
export const ZIP64_PLACEHOLDER = 0xffffffff;

export const COMPRESSION_METHODS = { store: 0, deflate: 8 } as const;
