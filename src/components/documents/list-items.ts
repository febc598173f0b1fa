import type { LoadedDocuments } from '@/hooks/documents/useDocumentList';
import type { DocumentQuery, ListedDocument } from '@/services/search/search.types';

import { getGroupPosition, type GroupPosition } from '../ui/ListGroupItem';

export type Section =
  | { type: 'month'; key: string; documentCount: number | undefined }
  | { type: 'initial'; key: string }
  | { type: 'missing'; key: 'noDueDate' | 'noTotal' };

export type ListItem =
  | { type: 'header'; key: string; section: Section }
  | { type: 'row'; key: string; document: ListedDocument; position: GroupPosition }
  | { type: 'ad'; key: string };

/** The matches of a text are few and far apart, so most sections would hold a single row. */
function isUngroupedSearch({ text, sort }: DocumentQuery) {
  return text.trim() !== '' && sort.field !== 'dueDate';
}

/** A row omits the year only under a month header. */
export function getDateStyle(query: DocumentQuery) {
  if (query.sort.field === 'dueDate') return 'due';
  return query.sort.field === 'date' && !isUngroupedSearch(query) ? 'short' : 'full';
}

/** Totals and the matches of a text form one run without a header. */
function getSection(
  { sortValue }: ListedDocument,
  query: DocumentQuery,
  monthCounts: LoadedDocuments['monthCounts'],
): Section | null {
  const { field } = query.sort;
  if (sortValue === null) {
    return { type: 'missing', key: field === 'total' ? 'noTotal' : 'noDueDate' };
  }
  if (typeof sortValue === 'number' || isUngroupedSearch(query)) return null;
  if (field === 'counterparty') {
    return { type: 'initial', key: /^[a-z]/.exec(sortValue)?.[0].toUpperCase() ?? '#' };
  }
  const month = sortValue.slice(0, 7);
  return { type: 'month', key: month, documentCount: monthCounts[month] };
}

function groupBySection({ documents, monthCounts, query }: LoadedDocuments) {
  const groups: { section: Section | null; documents: ListedDocument[] }[] = [];
  for (const document of documents) {
    const section = getSection(document, query, monthCounts);
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.section?.key === section?.key) lastGroup.documents.push(document);
    else groups.push({ section, documents: [document] });
  }
  return groups;
}

/** The ad follows the first section that ends after this many rows, or else the last section. */
const MIN_ROW_COUNT_BEFORE_AD = 5;

export function buildListItems(loaded: LoadedDocuments, hasAd: boolean): ListItem[] {
  const items: ListItem[] = [];
  const minRowCount = Math.min(MIN_ROW_COUNT_BEFORE_AD, loaded.documents.length);
  let rowCount = 0;
  let isAdPending = hasAd;
  for (const { section, documents } of groupBySection(loaded)) {
    documents.forEach((document, index) => {
      if (index === 0 && section) items.push({ type: 'header', key: `h${document.id}`, section });
      const position = getGroupPosition(index, documents.length);
      items.push({ type: 'row', key: String(document.id), document, position });
    });
    rowCount += documents.length;
    if (isAdPending && rowCount >= minRowCount) {
      items.push({ type: 'ad', key: 'ad' });
      isAdPending = false;
    }
  }
  return items;
}
