import { randomFillSync, subtle } from 'react-native-quick-crypto';

import type { Cryptography, Subtle } from '../cryptography';

export const phoneCryptography: Cryptography = {
  // The library declares its own algorithm and key types for the same WebCrypto methods.
  subtle: subtle as unknown as Subtle,
  generateRandomBytes: (length) => randomFillSync(new Uint8Array(length)),
};
