import type { Bytes } from '@/lib/bytes';

export type Subtle = Pick<SubtleCrypto, 'digest' | 'importKey' | 'verify' | 'encrypt' | 'decrypt'>;

export interface Cryptography {
  subtle: Subtle;
  generateRandomBytes(length: number): Bytes;
}
