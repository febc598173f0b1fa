const POLYNOMIAL = 0xedb88320;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

/** Extends `previousCrc`, which is 0 for the first chunk. jszip does not export its CRC-32. */
export function updateCrc32(previousCrc: number, chunk: Uint8Array): number {
  const table = CRC_TABLE;
  let crc = ~previousCrc;
  for (let index = 0, length = chunk.length; index < length; index++) {
    crc = (table[(crc ^ (chunk[index] ?? 0)) & 0xff] ?? 0) ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
