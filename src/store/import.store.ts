import { MAX_FILES_PER_BATCH } from '@/constants/limits';
import type { IncomingFile } from '@/platform/incoming-files';
import { createFailure } from '@/services/import/import-results';
import type { ImportService } from '@/services/import/import.service';
import type { ImportEvent } from '@/services/import/import.types';

import { createArchiveStore } from './archive-store';
import { applyImportEvent, createFileProgress, type FileProgress } from './import-progress';

/** The screen renders at most this often, however fast entries finish. */
const PUBLISH_INTERVAL_MS = 150;

/** The batches that overlap in time, which the Import screen shows as one list. */
interface ImportSession {
  /** Mutated on every event; the store holds a periodic copy. */
  files: FileProgress[];
  /** One for each batch that is running or queued. */
  controllers: Set<AbortController>;
  publishTimer: ReturnType<typeof setTimeout> | undefined;
}

interface ImportState {
  session: ImportSession | null;
  /** Increases with each session, so that the screen starts afresh. */
  sessionNumber: number;
  phase: 'idle' | 'running' | 'stopping' | 'finished';
  files: readonly FileProgress[];
  /** The size of the last selection that exceeded MAX_FILES_PER_BATCH. */
  refusedFileCount: number | null;
}

/** It outlives the Import screen, so an import continues when the user leaves it. */
export const useImportStore = createArchiveStore<ImportState>(() => ({
  session: null,
  sessionNumber: 0,
  phase: 'idle',
  files: [],
  refusedFileCount: null,
}));

export function isImportActive({ phase }: Pick<ImportState, 'phase'>): boolean {
  return phase === 'running' || phase === 'stopping';
}

function getPhase({ controllers }: ImportSession): ImportState['phase'] {
  if (controllers.size === 0) return 'finished';
  return [...controllers].every(({ signal }) => signal.aborted) ? 'stopping' : 'running';
}

function publishSession(session: ImportSession): void {
  clearTimeout(session.publishTimer);
  session.publishTimer = undefined;
  // The store is reset when the archive closes, which can happen during a batch.
  if (useImportStore.getState().session !== session) return;
  useImportStore.setState({ files: [...session.files], phase: getPhase(session) });
}

function joinOrStartSession(): ImportSession {
  const state = useImportStore.getState();
  if (state.session && isImportActive(state)) return state.session;

  const session: ImportSession = { files: [], controllers: new Set(), publishTimer: undefined };
  useImportStore.setState({
    session,
    sessionNumber: state.sessionNumber + 1,
    refusedFileCount: null,
  });
  return session;
}

/** Imports `files` after any batch that is running. It never rejects: a failure is a row. */
export async function runImport(importService: ImportService, files: readonly IncomingFile[]) {
  const session = joinOrStartSession();
  const controller = new AbortController();
  const firstIndex = session.files.length;
  const isRefused = files.length > MAX_FILES_PER_BATCH;
  if (isRefused) useImportStore.setState({ refusedFileCount: files.length });
  else session.files.push(...files.map(({ name }) => createFileProgress(name)));
  session.controllers.add(controller);
  publishSession(session);

  function onProgress(event: ImportEvent) {
    const index = firstIndex + event.fileIndex;
    const file = session.files[index];
    if (file && !file.result) session.files[index] = applyImportEvent(file, event);
    session.publishTimer ??= setTimeout(() => publishSession(session), PUBLISH_INTERVAL_MS);
  }

  try {
    // A refused selection goes to the service too, which releases its files and rejects.
    await importService.importFiles(files, { signal: controller.signal, onProgress });
  } catch {
    if (isRefused) return;
    files.forEach(({ name }, fileIndex) =>
      onProgress({
        type: 'file-finished',
        fileIndex,
        result: createFailure(name, 'storage-failed'),
      }),
    );
  } finally {
    session.controllers.delete(controller);
    publishSession(session);
  }
}

/** Stops the running batch after its current entry, and every queued one. */
export function stopImport(): void {
  const { session } = useImportStore.getState();
  if (!session) return;
  session.controllers.forEach((controller) => controller.abort());
  publishSession(session);
}
