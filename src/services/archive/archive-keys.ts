import { z } from 'zod';

import { encodeHex } from '@/lib/bytes';
import type { Platform } from '@/platform/platform';

const SECURE_STORAGE_KEY = 'archive.keys';
const KEY_LENGTH = 32;
const ARCHIVE_ID_LENGTH = 8;

export const ARCHIVES_DIRECTORY = 'archives';

const archiveKeysSchema = z.object({
  archiveId: z.string(),
  databaseKey: z.string(),
  originalsKey: z.string(),
});

/** One secure-storage entry names the current archive and holds its keys, so both change at once. */
export type ArchiveKeys = z.infer<typeof archiveKeysSchema>;

export function generateArchiveKeys({ cryptography }: Platform): ArchiveKeys {
  const generateHex = (length: number) => encodeHex(cryptography.generateRandomBytes(length));
  return {
    archiveId: generateHex(ARCHIVE_ID_LENGTH),
    databaseKey: generateHex(KEY_LENGTH),
    originalsKey: generateHex(KEY_LENGTH),
  };
}

export async function readArchiveKeys({ secureStorage }: Platform): Promise<ArchiveKeys | null> {
  const json = await secureStorage.getItem(SECURE_STORAGE_KEY);
  return json === null ? null : archiveKeysSchema.parse(JSON.parse(json));
}

export function writeArchiveKeys({ secureStorage }: Platform, keys: ArchiveKeys): Promise<void> {
  return secureStorage.setItem(SECURE_STORAGE_KEY, JSON.stringify(keys));
}

export function removeArchiveKeys({ secureStorage }: Platform): Promise<void> {
  return secureStorage.removeItem(SECURE_STORAGE_KEY);
}

/** Paths inside `Files.persistent`. */
export function getArchivePaths(archiveId: string) {
  const directory = `${ARCHIVES_DIRECTORY}/${archiveId}`;
  return { directory, database: `${directory}/archive.db`, originals: `${directory}/originals` };
}
