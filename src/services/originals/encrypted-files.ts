import { decodeHex, encodeHex, type Bytes } from '@/lib/bytes';
import type { Platform } from '@/platform/platform';

const NONCE_LENGTH = 12;

export type EncryptedFiles = Awaited<ReturnType<typeof openEncryptedFiles>>;

/**
 * A directory of AES-256-GCM files. A file's storage name is its random nonce in hexadecimal: it
 * reveals nothing, and a file that is swapped for another fails authentication.
 */
export async function openEncryptedFiles(
  platform: Platform,
  directoryPath: string,
  keyHex: string,
) {
  const { cryptography } = platform;
  const storage = platform.files.persistent;
  const key = await cryptography.subtle.importKey('raw', decodeHex(keyHex), 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  const getPath = (storageName: string) => `${directoryPath}/${storageName}`;
  const getAlgorithm = (storageName: string) => ({ name: 'AES-GCM', iv: decodeHex(storageName) });

  return {
    generateStorageName: () => encodeHex(cryptography.generateRandomBytes(NONCE_LENGTH)),

    /** GCM forbids using one `storageName`, the nonce, for two different contents. */
    async writeFile(storageName: string, bytes: Bytes): Promise<void> {
      const ciphertext = await cryptography.subtle.encrypt(getAlgorithm(storageName), key, bytes);
      await storage.write(getPath(storageName), new Uint8Array(ciphertext));
    },

    async readFile(storageName: string): Promise<Bytes> {
      const ciphertext = await storage.read(getPath(storageName));
      return new Uint8Array(
        await cryptography.subtle.decrypt(getAlgorithm(storageName), key, ciphertext),
      );
    },

    removeFile: (storageName: string) => storage.remove(getPath(storageName)),

    listFiles: () => storage.list(directoryPath),
  };
}
