import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import type { useSelection } from '@/hooks/bulk/useSelection';
import { useDocumentList } from '@/hooks/documents/useDocumentList';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { hasCriteria } from '@/services/search/filter-rules';
import type { DocumentQuery, ListedDocument } from '@/services/search/search.types';

import { AdBanner } from '../ads/AdBanner';
import { ListGroupItem, type GroupPosition } from '../ui/ListGroupItem';
import { ListSkeleton } from '../ui/ListSkeleton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { useContentPadding } from '../ui/useContentPadding';
import { DocumentRow } from './DocumentRow';
import { DocumentSectionHeader } from './DocumentSectionHeader';
import { buildListItems, getDateStyle, type ListItem } from './list-items';
import { ResultLine } from './ResultLine';

/** Anchoring on a row would move the search field whenever the results change. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ListRowProps {
  document: ListedDocument;
  position: GroupPosition;
  dateStyle: ReturnType<typeof getDateStyle>;
  isSelected: boolean | undefined;
  onOpen: (document: ListedDocument) => void;
  onToggle: (documentId: number) => void;
}

const DocumentListRow = memo(function DocumentListRow(props: ListRowProps) {
  const { document, position, dateStyle, isSelected, onOpen, onToggle } = props;
  return (
    <View className={position === 'last' || position === 'only' ? 'pb-3' : 'pb-0'}>
      <ListGroupItem position={position}>
        <DocumentRow
          document={document}
          dateStyle={dateStyle}
          isSelected={isSelected}
          onPress={() => (isSelected === undefined ? onOpen(document) : onToggle(document.id))}
          onLongPress={() => onToggle(document.id)}
        />
      </ListGroupItem>
    </View>
  );
});

export interface DocumentListProps {
  query: DocumentQuery;
  selection: ReturnType<typeof useSelection>;
  /** Scrolls with the rows, and stays in place while they load or fail. */
  listHeader?: ReactNode;
  hasAd?: boolean;
  emptyState: ReactElement;
  onOpen?: () => void;
}

export function DocumentList(props: DocumentListProps) {
  const { query, selection, listHeader, hasAd = false, emptyState, onOpen } = props;
  const list = useDocumentList(query);
  const openDocument = useOpenDocument();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const loaded = list.isError ? undefined : list.data;
  const items = useMemo(() => (loaded ? buildListItems(loaded, hasAd) : []), [loaded, hasAd]);
  const loadedQuery = loaded?.query ?? query;
  const sortField = loadedQuery.sort.field;
  const hasResultLine = items.length > 0 && (hasCriteria(loadedQuery) || sortField !== 'date');

  const queryKey = JSON.stringify(loadedQuery);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  const openRow = useCallback(
    (document: ListedDocument) => {
      onOpen?.();
      openDocument(document);
    },
    [onOpen, openDocument],
  );

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'header') return <DocumentSectionHeader section={item.section} />;
    if (item.type === 'ad') return <AdBanner slotId="documents-list" />;
    return (
      <DocumentListRow
        document={item.document}
        position={item.position}
        dateStyle={getDateStyle(loadedQuery)}
        isSelected={selection.isSelecting ? selection.selectedIds.has(item.document.id) : undefined}
        onOpen={openRow}
        onToggle={selection.toggleSelection}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID="document-list"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {listHeader}
          {hasResultLine && <ResultLine query={loadedQuery} />}
        </View>
      }
      ListEmptyComponent={
        <QueryBoundary query={list} skeleton={<ListSkeleton />}>
          {() => emptyState}
        </QueryBoundary>
      }
    />
  );
}
