import { startsWithBytes } from '@/lib/bytes';

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const EMPTY_ARCHIVE_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

export function isZip(bytes: Uint8Array): boolean {
  return (
    startsWithBytes(bytes, LOCAL_HEADER_SIGNATURE) ||
    startsWithBytes(bytes, EMPTY_ARCHIVE_SIGNATURE)
  );
}
