import type { ImportReason, ImportResult, ImportStatus } from './import.types';

export function createResult(
  fileName: string,
  status: ImportStatus,
  details: Partial<ImportResult> = {},
): ImportResult {
  return {
    fileName,
    status,
    reason: null,
    format: null,
    documentIds: [],
    storedDocumentIds: [],
    envelopeId: null,
    signatureStatus: 'none',
    invoiceNumbers: [],
    existingSince: null,
    entries: [],
    ...details,
  };
}

export function createFailure(fileName: string, reason: ImportReason): ImportResult {
  return createResult(fileName, 'failed', { reason });
}

/** Returns the result and those of all its entries, depth first. */
export function flattenResult(result: ImportResult): ImportResult[] {
  return [result, ...result.entries.flatMap(flattenResult)];
}
