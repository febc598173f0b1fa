import type { TFunction } from 'i18next';

import {
  MAX_CONTAINER_DEPTH,
  MAX_ENTRIES_PER_BATCH,
  MAX_EXPANDED_SIZE_PER_BATCH,
  MAX_FILE_SIZE,
  MAX_ZIP_DEPTH,
} from '@/constants/limits';
import type { Formatters } from '@/lib/format';
import { flattenResult } from '@/services/import/import-results';
import type { ImportReason, ImportResult } from '@/services/import/import.types';
import { formatDay } from '@/services/signatures/signature-checks';
import { countResults, isOpenedZip, type ImportCategory } from '@/store/import-progress';

type CountKey = ImportCategory | 'invoice' | 'sdiMessage' | 'otherFile' | 'attachment';

/** Joins the counts that are not zero: `31 invoices, 1 other file`. */
export function describeCounts(
  counts: Partial<Record<CountKey, number>>,
  t: TFunction,
  { formatInteger }: Formatters,
): string {
  return (Object.entries(counts) as [CountKey, number][])
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`import.counts.${key}`, { count, total: formatInteger(count) }))
    .join(', ');
}

export function describeReason(reason: ImportReason, t: TFunction, formatters: Formatters): string {
  return t(`import.reasons.${reason}`, {
    maxFileSize: formatters.formatFileSize(MAX_FILE_SIZE),
    maxExpandedSize: formatters.formatFileSize(MAX_EXPANDED_SIZE_PER_BATCH),
    maxEntries: formatters.formatInteger(MAX_ENTRIES_PER_BATCH),
    maxZipDepth: MAX_ZIP_DEPTH,
    maxContainerDepth: MAX_CONTAINER_DEPTH,
  });
}

function countImportedFormats(entries: readonly ImportResult[]) {
  const counts = { invoice: 0, sdiMessage: 0, otherFile: 0 };
  for (const entry of entries) {
    if (entry.status !== 'imported' || isOpenedZip(entry)) continue;
    if (entry.format === 'invoice') counts.invoice += entry.documentIds.length;
    else counts[entry.format === 'sdi-message' ? 'sdiMessage' : 'otherFile'] += 1;
  }
  return counts;
}

function describeContent(result: ImportResult, t: TFunction, formatters: Formatters): string {
  const { format, invoiceNumbers } = result;
  if (format === 'sdi-message') return t('import.row.sdiMessage');
  if (format !== 'invoice') return format ? t(`documentDetail.formats.${format}`) : '';
  return invoiceNumbers.length === 1
    ? t('import.row.invoice', { number: invoiceNumbers[0] })
    : describeCounts({ invoice: invoiceNumbers.length }, t, formatters);
}

function describeFile(result: ImportResult, t: TFunction, formatters: Formatters): string {
  const { status, reason, existingSince } = result;
  if (reason) return describeReason(reason, t, formatters);
  if (status === 'stopped') return t('import.row.stopped');
  return status === 'duplicate' && existingSince
    ? t('import.row.existingSince', { date: formatDay(existingSince, formatters) })
    : describeContent(result, t, formatters);
}

export interface ResultText {
  description: string;
  /** The problems and warnings among a container's entries, or an empty string. */
  entryAlert: string;
}

export function describeResult(
  result: ImportResult,
  t: TFunction,
  formatters: Formatters,
): ResultText {
  if (result.entries.length === 0) {
    return { description: describeFile(result, t, formatters), entryAlert: '' };
  }
  const entries = result.entries.flatMap(flattenResult);
  const { duplicate, stopped, problem, warning } = countResults(entries);
  const contentCounts =
    result.format === 'email'
      ? { attachment: result.entries.length }
      : countImportedFormats(entries);
  return {
    description: describeCounts({ ...contentCounts, duplicate, stopped }, t, formatters),
    entryAlert: describeCounts({ problem, warning }, t, formatters),
  };
}
