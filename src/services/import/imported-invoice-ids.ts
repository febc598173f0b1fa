import { flattenResult } from './import-results';
import type { ImportResult } from './import.types';

/** Leaves out the invoices that were stored before, at any depth of `results`. */
export function listImportedInvoiceIds(results: readonly ImportResult[]): number[] {
  return results
    .flatMap(flattenResult)
    .filter(({ format }) => format === 'invoice')
    .flatMap(({ documentIds, storedDocumentIds }) => {
      const storedIds = new Set(storedDocumentIds);
      return documentIds.filter((id) => storedIds.has(id));
    });
}
