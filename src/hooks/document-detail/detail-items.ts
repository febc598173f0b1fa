import { getGroupPosition, type GroupPosition } from '@/components/ui/ListGroupItem';
import type { DocumentSummary } from '@/services/documents/document.types';

import type { DocumentDetail } from './useDocumentDetail';

/** The parts of a detail that can be long, flattened for a virtualised list. */
export type DetailItem = { key: string } & (
  | { type: 'body-header' | 'expand-body' | 'contents-header' | 'expand-contents' }
  | { type: 'body-block'; text: string; position: GroupPosition }
  | { type: 'content'; document: DocumentSummary; position: GroupPosition }
);

export function listBodyItems(blocks: readonly string[], isExpanded: boolean): DetailItem[] {
  if (blocks.length === 0) return [];
  const shownBlocks = isExpanded ? blocks : blocks.slice(0, 1);
  const items: DetailItem[] = [
    { type: 'body-header', key: 'body-header' },
    ...shownBlocks.map((text, index): DetailItem => ({
      type: 'body-block',
      key: `body-${index}`,
      text,
      position: getGroupPosition(index, shownBlocks.length),
    })),
  ];
  if (shownBlocks.length < blocks.length) items.push({ type: 'expand-body', key: 'expand-body' });
  return items;
}

export function listContentItems({ documents, totalCount }: DocumentDetail['contents']) {
  if (totalCount === 0) return [];
  const items: DetailItem[] = [
    { type: 'contents-header', key: 'contents-header' },
    ...documents.map((document, index): DetailItem => ({
      type: 'content',
      key: `content-${document.id}`,
      document,
      position: getGroupPosition(index, documents.length),
    })),
  ];
  if (documents.length < totalCount)
    items.push({ type: 'expand-contents', key: 'expand-contents' });
  return items;
}
