import { createStore } from 'zustand/vanilla';

import { DatabaseError, type DatabaseErrorCode } from '@/database/database-error';
import { openDatabase } from '@/database/open-database';
import { createTaskQueue } from '@/lib/task-queue';
import type { Platform } from '@/platform/platform';

import { createServices, type Services } from '../create-services';
import { openEncryptedFiles } from '../originals/encrypted-files';
import { createOriginalService } from '../originals/original.service';
import type { PreferenceService } from '../preferences/preference.service';
import {
  ARCHIVES_DIRECTORY,
  generateArchiveKeys,
  getArchivePaths,
  readArchiveKeys,
  writeArchiveKeys,
  type ArchiveKeys,
} from './archive-keys';

export type ArchiveFailure = DatabaseErrorCode | 'storage-unavailable';

export type ArchiveState =
  | { status: 'closed' }
  | { status: 'absent' }
  | { status: 'missing-key' }
  | { status: 'failed'; failure: ArchiveFailure }
  | { status: 'open'; archiveId: string; services: Services };

export type ArchiveService = ReturnType<typeof createArchiveService>;

export function createArchiveService(platform: Platform, preferenceService: PreferenceService) {
  const storage = platform.files.persistent;
  const store = createStore<ArchiveState>(() => ({ status: 'closed' }));
  const enqueue = createTaskQueue();

  async function openWithKeys(keys: ArchiveKeys): Promise<ArchiveState> {
    const paths = getArchivePaths(keys.archiveId);
    const files = await openEncryptedFiles(platform, paths.originals, keys.originalsKey);
    const databaseUri = storage.getUri(paths.database);
    const database = await openDatabase(platform.sqlite, databaseUri, keys.databaseKey);
    const originalService = createOriginalService(database, files);
    // A failed scan is repeated at the next launch.
    originalService.removeOrphanFiles().catch(() => undefined);
    const services = createServices({ platform, preferenceService, database, originalService });
    return { status: 'open', archiveId: keys.archiveId, services };
  }

  async function openStoredArchive(): Promise<ArchiveState> {
    await preferenceService.loadPreferences();
    const keys = await readArchiveKeys(platform);
    // iOS keeps secure storage across a reinstall, so keys alone do not mean that an archive exists.
    if (keys && (await storage.exists(getArchivePaths(keys.archiveId).database))) {
      return openWithKeys(keys);
    }
    const archiveIds = await storage.list(ARCHIVES_DIRECTORY);
    const hasOtherArchive = archiveIds.some((archiveId) => archiveId !== keys?.archiveId);
    return { status: hasOtherArchive ? 'missing-key' : 'absent' };
  }

  async function createEmptyArchive(): Promise<ArchiveState> {
    const keys = generateArchiveKeys(platform);
    await writeArchiveKeys(platform, keys);
    await storage.createDirectory(getArchivePaths(keys.archiveId).directory);
    return openWithKeys(keys);
  }

  function enqueueTransition(getNextState: (state: ArchiveState) => Promise<ArchiveState>) {
    return enqueue(async () => {
      const nextState = await getNextState(store.getState()).catch(
        (error: unknown): ArchiveState => ({
          status: 'failed',
          failure: error instanceof DatabaseError ? error.code : 'storage-unavailable',
        }),
      );
      store.setState(nextState, true);
      return nextState;
    });
  }

  return {
    store,

    /** Loads the preferences and opens the stored archive. It never creates or removes one. */
    openArchive: () =>
      enqueueTransition(async (state) => (state.status === 'open' ? state : openStoredArchive())),

    /** Creates an empty archive when there is none. */
    createArchive: () =>
      enqueueTransition(async (state) =>
        state.status === 'absent' ? createEmptyArchive() : state,
      ),

    closeArchive: () =>
      enqueueTransition(async (state) => {
        if (state.status === 'open') {
          const { database, originalService } = state.services;
          await originalService.runExclusive(() => database.close());
        }
        return { status: 'closed' };
      }),
  };
}
