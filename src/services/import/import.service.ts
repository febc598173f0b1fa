import { MAX_FILES_PER_BATCH } from '@/constants/limits';
import type { Bytes } from '@/lib/bytes';
import { toIsoDate } from '@/lib/dates';
import { createTimeSlicer } from '@/lib/scheduling';
import type { IncomingFile } from '@/platform/incoming-files';

import type { MailOrigin } from '../emails/email.repository';
import type { ServiceContext } from '../service-context';
import type { ImportBatch, ImportEntry } from './import-batch';
import { importContent, importEntry } from './import-entry';
import { ImportError, type ImportOptions, type ImportResult } from './import.types';
import { TOP_LEVEL } from './read-content';

export type ImportService = ReturnType<typeof createImportService>;

/** The one import pipeline, for the picker, the share sheet and mail. */
export function createImportService(context: ServiceContext) {
  const { platform, originalService } = context;

  async function importBatch(
    entries: readonly ImportEntry[],
    mailOrigin: MailOrigin | null,
    { signal, onProgress }: ImportOptions,
  ): Promise<ImportResult[]> {
    const results: ImportResult[] = [];
    const now = platform.clock.getNow();
    const batch: ImportBatch = {
      ...context,
      importedAt: now.toISOString(),
      today: toIsoDate(now),
      mailOrigin,
      entryCount: 0,
      expandedSize: 0,
      isStopped: () => signal?.aborted ?? false,
      yieldWhenDue: createTimeSlicer(),
      onEntriesFound: (entryCount) =>
        onProgress?.({ type: 'entries-found', fileIndex: results.length, entryCount }),
      onEntryFinished: (result) =>
        onProgress?.({ type: 'entry-finished', fileIndex: results.length, result }),
      importEntry: (entry, parent, nesting) => importEntry(batch, entry, parent, nesting),
      importContent: (file, content, parent) => importContent(batch, file, content, parent),
    };

    for (const [fileIndex, entry] of entries.entries()) {
      onProgress?.({ type: 'file-started', fileIndex });
      const result = await batch.importEntry(entry, null, TOP_LEVEL);
      results.push(result);
      onProgress?.({ type: 'file-finished', fileIndex, result });
    }
    return results;
  }

  return {
    /** Returns one result for each file, and releases every file whatever the outcome. */
    async importFiles(files: readonly IncomingFile[], options: ImportOptions = {}) {
      try {
        if (files.length > MAX_FILES_PER_BATCH) {
          throw new ImportError(
            'too-many-files',
            `fileCount ${files.length} exceeds MAX_FILES_PER_BATCH ${MAX_FILES_PER_BATCH}`,
          );
        }
        const entries = files.map((file) => ({
          fileName: file.name,
          size: file.size,
          read: (maxSize: number) => file.read(maxSize),
        }));
        return await originalService.runExclusive(() => importBatch(entries, null, options));
      } finally {
        // A copy that cannot be removed now goes with the cache at the next launch.
        await Promise.allSettled(files.map((file) => file.release()));
      }
    },

    /**
     * Imports a mailbox message when it carries an XML, P7M, EML or ZIP attachment, and skips its
     * other attachments. A message without one is `unsupported` and stores nothing.
     */
    async importMailMessage(fileName: string, bytes: Bytes, origin: MailOrigin) {
      const entry = { fileName, size: bytes.length, read: () => Promise.resolve(bytes) };
      const [result] = await originalService.runExclusive(() => importBatch([entry], origin, {}));
      if (!result) throw new Error('importBatch returned no result');
      return result;
    },
  };
}
