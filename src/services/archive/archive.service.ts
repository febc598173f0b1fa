import { createStore } from 'zustand/vanilla';

import { DatabaseError, type DatabaseErrorCode } from '@/database/database-error';
import { openDatabase } from '@/database/open-database';
import { createTaskQueue } from '@/lib/task-queue';
import type { Platform } from '@/platform/platform';

import { unpackBackup, type BackupSource } from '../backup/unpack-backup';
import { createServices, type Services } from '../create-services';
import { openEncryptedFiles } from '../originals/encrypted-files';
import { createOriginalService } from '../originals/original.service';
import type { PreferenceService } from '../preferences/preference.service';
import {
  hasCompleteArchive,
  hasDatabase,
  markComplete,
  markIncomplete,
  removeArchive,
  removeArchivesExcept,
} from './archive-directories';
import {
  generateArchiveKeys,
  getArchivePaths,
  readArchiveKeys,
  removeArchiveKeys,
  writeArchiveKeys,
  type ArchiveKeys,
} from './archive-keys';
import { clearDeviceState } from './clear-device-state';

export type ArchiveFailure = DatabaseErrorCode | 'storage-unavailable';

export type ArchiveState =
  | { status: 'closed' }
  | { status: 'absent' }
  | { status: 'missing-key' }
  | { status: 'failed'; failure: ArchiveFailure }
  | { status: 'open'; archiveId: string; services: Services; isRestored: boolean };

export function createArchiveService(platform: Platform, preferenceService: PreferenceService) {
  const storage = platform.files.persistent;
  const store = createStore<ArchiveState>(() => ({ status: 'closed' }));
  const enqueue = createTaskQueue();

  async function openWithKeys(keys: ArchiveKeys, isRestored = false): Promise<ArchiveState> {
    const { archiveId } = keys;
    const paths = getArchivePaths(archiveId);
    await markComplete(storage, archiveId);
    const files = await openEncryptedFiles(platform, paths.originals, keys.originalsKey);
    const databaseUri = storage.getUri(paths.database);
    const database = await openDatabase(platform.sqlite, databaseUri, keys.databaseKey);
    const originalService = createOriginalService(database, files);

    // A clean-up that fails is repeated at the next launch.
    await removeArchivesExcept(storage, archiveId).catch(() => undefined);
    originalService.removeOrphanFiles().catch(() => undefined);

    const services = createServices({
      platform,
      preferenceService,
      archiveId,
      database,
      originalService,
    });
    return { status: 'open', archiveId, services, isRestored };
  }

  async function openStoredArchive(): Promise<ArchiveState> {
    await preferenceService.loadPreferences();
    const keys = await readArchiveKeys(platform);
    // iOS keeps secure storage across a reinstall, so keys alone do not mean that an archive exists.
    if (keys && (await hasDatabase(storage, keys.archiveId))) return openWithKeys(keys);
    return { status: (await hasCompleteArchive(storage)) ? 'missing-key' : 'absent' };
  }

  async function createEmptyArchive(): Promise<ArchiveState> {
    const keys = generateArchiveKeys(platform);
    await clearDeviceState(platform);
    await writeArchiveKeys(platform, keys);
    await storage.createDirectory(getArchivePaths(keys.archiveId).directory);
    return openWithKeys(keys);
  }

  /** Unmounts the screens, then waits for a running import before it closes the database. */
  async function closeCurrentArchive(): Promise<ArchiveState> {
    const state = store.getState();
    store.setState({ status: 'closed' }, true);
    if (state.status === 'open') {
      const { database, originalService } = state.services;
      await originalService.runExclusive(() => database.close());
    }
    return store.getState();
  }

  async function applyTransition(getNextState: (state: ArchiveState) => Promise<ArchiveState>) {
    const nextState = await getNextState(store.getState()).catch(
      (error: unknown): ArchiveState => ({
        status: 'failed',
        failure: error instanceof DatabaseError ? error.code : 'storage-unavailable',
      }),
    );
    store.setState(nextState, true);
    return nextState;
  }

  function enqueueTransition(getNextState: (state: ArchiveState) => Promise<ArchiveState>) {
    return enqueue(() => applyTransition(getNextState));
  }

  async function buildArchiveFromBackup(source: BackupSource): Promise<ArchiveKeys> {
    const keys = generateArchiveKeys(platform);
    try {
      await markIncomplete(storage, keys.archiveId);
      await unpackBackup(platform, keys, source);
      return keys;
    } catch (error) {
      await removeArchive(storage, keys.archiveId);
      throw error;
    }
  }

  return {
    store,

    /** Loads the preferences and opens the stored archive. It never creates one. */
    openArchive: () =>
      enqueueTransition(async (state) => (state.status === 'open' ? state : openStoredArchive())),

    /** Creates an empty archive when there is none. */
    createArchive: () =>
      enqueueTransition(async (state) =>
        state.status === 'absent' ? createEmptyArchive() : state,
      ),

    closeArchive: () => enqueueTransition(closeCurrentArchive),

    /**
     * Replaces the archive with a backup. Writing the new keys is the one step that switches over,
     * so a rejection or a crash before it leaves the current archive as it was.
     */
    restoreBackup: (source: BackupSource) =>
      enqueue(async () => {
        const keys = await buildArchiveFromBackup(source);
        await writeArchiveKeys(platform, keys);
        return applyTransition(async () => {
          await closeCurrentArchive();
          await clearDeviceState(platform);
          return openWithKeys(keys, true);
        });
      }),

    deleteAllData: () =>
      enqueueTransition(async () => {
        await closeCurrentArchive();
        await clearDeviceState(platform);
        await removeArchivesExcept(storage, null);
        await removeArchiveKeys(platform);
        await platform.files.clearCache();
        await preferenceService.clearPreferences();
        return { status: 'absent' };
      }),
  };
}
