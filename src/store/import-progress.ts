import { flattenResult } from '@/services/import/import-results';
import type { ImportEvent, ImportResult } from '@/services/import/import.types';

/** Every counted file is in exactly one category besides `warning`, which overlaps the first two. */
const IMPORT_CATEGORIES = ['imported', 'duplicate', 'problem', 'warning', 'stopped'] as const;
export type ImportCategory = (typeof IMPORT_CATEGORIES)[number];
export type ImportCounts = Record<ImportCategory, number>;

const EMPTY_COUNTS: ImportCounts = {
  imported: 0,
  duplicate: 0,
  problem: 0,
  warning: 0,
  stopped: 0,
};

/** The state of one picked or shared file. */
export interface FileProgress {
  fileName: string;
  isStarted: boolean;
  /** The entries found so far, at any depth. */
  entryCount: number;
  finishedEntryCount: number;
  /** Of the file and its entries, as far as they have finished. */
  counts: ImportCounts;
  result: ImportResult | null;
}

/** An opened ZIP is counted as its entries. Any other container is a document itself. */
export function isOpenedZip(result: ImportResult): boolean {
  return result.format === 'zip' && result.entries.length > 0;
}

export function listCategories(result: ImportResult): ImportCategory[] {
  const { status, reason, signatureStatus } = result;
  if (isOpenedZip(result)) return [];
  if (status === 'failed' || status === 'unsupported') return ['problem'];
  if (status === 'stopped') return [status];
  return reason !== null || signatureStatus === 'invalid' ? [status, 'warning'] : [status];
}

export function countResults(results: readonly ImportResult[], initialCounts = EMPTY_COUNTS) {
  const counts = { ...initialCounts };
  for (const category of results.flatMap(listCategories)) counts[category] += 1;
  return counts;
}

export function createFileProgress(fileName: string): FileProgress {
  return {
    fileName,
    isStarted: false,
    entryCount: 0,
    finishedEntryCount: 0,
    counts: EMPTY_COUNTS,
    result: null,
  };
}

/** An entry's event takes constant time, so a batch stays linear in its entries. */
export function applyImportEvent(file: FileProgress, event: ImportEvent): FileProgress {
  switch (event.type) {
    case 'file-started':
      return { ...file, isStarted: true };
    case 'entries-found':
      return { ...file, entryCount: file.entryCount + event.entryCount };
    case 'entry-finished':
      return {
        ...file,
        finishedEntryCount: file.finishedEntryCount + 1,
        counts: countResults([event.result], file.counts),
      };
    case 'file-finished':
      return { ...file, result: event.result, counts: countResults(flattenResult(event.result)) };
  }
}

export function listResults(files: readonly FileProgress[]): ImportResult[] {
  return files.flatMap(({ result }) => result ?? []);
}

export interface ImportSummary {
  counts: ImportCounts;
  /** The files that were read, whatever their outcome. */
  readCount: number;
  /** Grows while containers are opened. */
  totalCount: number;
}

export function summarizeImport(files: readonly FileProgress[]): ImportSummary {
  const counts = { ...EMPTY_COUNTS };
  let pendingCount = 0;
  for (const file of files) {
    for (const category of IMPORT_CATEGORIES) counts[category] += file.counts[category];
    if (!file.result) pendingCount += Math.max(file.entryCount - file.finishedEntryCount, 1);
  }
  const readCount = counts.imported + counts.duplicate + counts.problem;
  return { counts, readCount, totalCount: readCount + counts.stopped + pendingCount };
}
