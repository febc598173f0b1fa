import { createHash, webcrypto } from 'node:crypto';

import { hashFile } from './hash-file';

it.each([0, 1, 1000, 70_000])(
  'gives the SHA-256 of a %i-byte view of a larger buffer',
  async (size) => {
    const bytes = Uint8Array.from({ length: size + 7 }, (_, index) => index % 251).subarray(
      3,
      size + 3,
    );

    expect(await hashFile(webcrypto.subtle, bytes)).toBe(
      createHash('sha256').update(bytes).digest('hex'),
    );
  },
);
