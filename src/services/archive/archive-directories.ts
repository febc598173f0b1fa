import type { FileStorage } from '@/platform/file-storage';

import { ARCHIVES_DIRECTORY, getArchivePaths } from './archive-keys';

// A restore builds a second archive beside the current one. A marker file tells it apart from an
// archive whose key was lost.
const getMarkerPath = (archiveId: string) => `${getArchivePaths(archiveId).directory}/incomplete`;

export function markIncomplete(storage: FileStorage, archiveId: string): Promise<void> {
  return storage.write(getMarkerPath(archiveId), new Uint8Array());
}

export function markComplete(storage: FileStorage, archiveId: string): Promise<void> {
  return storage.remove(getMarkerPath(archiveId));
}

export function hasDatabase(storage: FileStorage, archiveId: string): Promise<boolean> {
  return storage.exists(getArchivePaths(archiveId).database);
}

export async function hasCompleteArchive(storage: FileStorage): Promise<boolean> {
  for (const archiveId of await storage.list(ARCHIVES_DIRECTORY)) {
    const isIncomplete = await storage.exists(getMarkerPath(archiveId));
    if (!isIncomplete && (await hasDatabase(storage, archiveId))) return true;
  }
  return false;
}

/** The database goes first, so an interrupted removal never leaves rows without their originals. */
export async function removeArchive(storage: FileStorage, archiveId: string): Promise<void> {
  const paths = getArchivePaths(archiveId);
  await storage.remove(paths.database);
  await storage.remove(paths.directory);
}

export async function removeArchivesExcept(storage: FileStorage, keptArchiveId: string | null) {
  for (const archiveId of await storage.list(ARCHIVES_DIRECTORY)) {
    if (archiveId !== keptArchiveId) await removeArchive(storage, archiveId);
  }
}
