import type { DocumentSummary } from '@/services/documents/document.types';
import { flattenResult } from '@/services/import/import-results';
import type { ImportResult } from '@/services/import/import.types';
import { countResults, isOpenedZip } from '@/store/import-progress';

export type ImportDestination =
  | { type: 'results' }
  | { type: 'list' }
  | { type: 'document'; document: Pick<DocumentSummary, 'id' | 'format'> };

/** An email or a signed file is one item with all that it holds; a ZIP is the items inside it. */
function listItems(result: ImportResult): Pick<DocumentSummary, 'id' | 'format'>[] {
  if (isOpenedZip(result)) return result.entries.flatMap(listItems);
  const { format, documentIds } = result;
  return format ? documentIds.map((id) => ({ id, format })) : [];
}

/** The results stay on screen unless every file was imported with nothing to report. */
export function getImportDestination(results: readonly ImportResult[]): ImportDestination {
  const { duplicate, problem, warning, stopped } = countResults(results.flatMap(flattenResult));
  if (duplicate + problem + warning + stopped > 0) return { type: 'results' };

  // Documents does not list SdI messages, so returning to it would show nothing new.
  const items = results.flatMap(listItems);
  const listedItems = items.filter(({ format }) => format !== 'sdi-message');
  if (listedItems.length > 1) return { type: 'list' };
  const document = listedItems[0] ?? (items.length === 1 ? items[0] : undefined);
  return document ? { type: 'document', document } : { type: 'results' };
}
