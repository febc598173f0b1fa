import type { IsoDate } from '@/lib/dates';
import { parseAmountInput } from '@/lib/money';
import { normalizeText } from '@/lib/normalize-text';
import type { DocumentSummary } from '@/services/documents/document.types';
import { isOverdue } from '@/services/payments/payment-rules';
import type { DocumentFilters, DocumentQuery, DocumentSort } from '@/services/search/search.types';

export interface ReferenceDocument extends DocumentSummary {
  /** Normalised. */
  text: string;
  openDueDates: IsoDate[];
  tagIds: number[];
}

function isInRange<Value>(value: Value | null, from: Value | undefined, to: Value | undefined) {
  if (from === undefined && to === undefined) return true;
  return value !== null && value >= (from ?? value) && value <= (to ?? value);
}

function hasAny<Value>(expected: readonly Value[] = [], actual: readonly unknown[]) {
  return expected.length === 0 || expected.some((value) => actual.includes(value));
}

function matchesFilters(document: ReferenceDocument, filters: DocumentFilters, today: IsoDate) {
  const { totalCents, signatureStatus } = document;
  const { dateRange, dueDateRange } = filters;
  return (
    hasAny(filters.kinds, [document.kind, signatureStatus !== 'none' && 'signed']) &&
    hasAny(filters.paymentStatuses, [
      document.paymentStatus,
      isOverdue(document, today) && 'overdue',
    ]) &&
    hasAny(filters.signatureStatuses, [signatureStatus]) &&
    hasAny(filters.tagIds, document.tagIds) &&
    (['direction', 'counterpartyId', 'currency'] as const).every(
      (name) => filters[name] === undefined || filters[name] === document[name],
    ) &&
    isInRange(document.date, dateRange?.from, dateRange?.to) &&
    isInRange(totalCents && Math.abs(totalCents), filters.minTotalCents, filters.maxTotalCents) &&
    (!dueDateRange ||
      document.openDueDates.some((date) => isInRange(date, dueDateRange.from, dueDateRange.to)))
  );
}

export function getSortValue(document: DocumentSummary, field: DocumentSort['field']) {
  if (field === 'counterparty') return normalizeText(document.title);
  return document[field === 'total' ? 'totalCents' : field];
}

const compareValues = <Value>(a: Value, b: Value) => Number(a > b) - Number(a < b);

/** The search rules in plain JavaScript, as the oracle for the SQL. */
export function searchInMemory(
  documents: readonly ReferenceDocument[],
  { text, filters, sort }: DocumentQuery,
  today: IsoDate,
): ReferenceDocument[] {
  const words = text
    .split(' ')
    .map((word) => ({ text: normalizeText(word), cents: parseAmountInput(word) }));
  return documents
    .filter((document) => matchesFilters(document, filters, today))
    .filter(({ text: documentText, totalCents }) =>
      words.every(
        (word) =>
          documentText.includes(word.text) ||
          (totalCents !== null && word.cents === Math.abs(totalCents)),
      ),
    )
    .map((document) => ({ document, value: getSortValue(document, sort.field) }))
    .sort(
      (a, b) =>
        Number(a.value === null) - Number(b.value === null) ||
        compareValues(a.value, b.value) * (sort.order === 'ascending' ? 1 : -1) ||
        compareValues(b.document.date, a.document.date) ||
        b.document.id - a.document.id,
    )
    .map(({ document }) => document);
}
