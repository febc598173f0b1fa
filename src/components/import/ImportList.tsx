import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getGroupPosition, ListGroupItem } from '@/components/ui/ListGroupItem';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { useImportList } from '@/hooks/import/useImportList';
import { useOpenResult } from '@/hooks/import/useOpenResult';

import { MarkPaidUpToRow } from '../bulk/MarkPaidUpToRow';
import { ImportFilterChips } from './ImportFilterChips';
import { ImportResultRow } from './ImportResultRow';
import { ImportSummaryCard } from './ImportSummaryCard';
import { PendingFileRow } from './PendingFileRow';

/** Rows change in place and a filter replaces them all, so there is no position to maintain. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function ImportList({ notice }: { notice: ReactNode }) {
  const { t } = useTranslation();
  const { isActive, summary, rows, invoiceIds, filter, setFilter, toggleRow } = useImportList();
  const openResult = useOpenResult();
  const contentPadding = useContentPadding();

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {notice}
          <ImportSummaryCard {...summary} />
          {!isActive && summary.counts.stopped > 0 && <Banner message={t('import.stoppedNote')} />}
          {invoiceIds.length > 0 && <MarkPaidUpToRow documentIds={invoiceIds} />}
          {!isActive && (
            <ImportFilterChips summary={summary} filter={filter} onChange={setFilter} />
          )}
        </View>
      }
      renderItem={({ item: row, index }) => (
        <ListGroupItem position={getGroupPosition(index, rows.length)}>
          {row.type === 'pending' ? (
            <PendingFileRow file={row.file} />
          ) : (
            <ImportResultRow row={row} onToggle={toggleRow} onOpen={openResult} />
          )}
        </ListGroupItem>
      )}
    />
  );
}
