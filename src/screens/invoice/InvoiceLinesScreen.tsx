import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineRow } from '@/components/invoice/LineRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { getGroupPosition, ListGroupItem } from '@/components/ui/ListGroupItem';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { useInvoiceLines } from '@/hooks/invoice/useInvoiceLines';
import type { ScreenProps } from '@/navigation/navigation.types';

export function InvoiceLinesScreen({ navigation, route }: ScreenProps<'InvoiceLines'>) {
  const { t } = useTranslation();
  const { documentId, number, currency } = route.params;
  const [searchText, setSearchText] = useState('');
  const { query, lines } = useInvoiceLines(documentId, searchText);
  const contentPadding = useContentPadding();
  const title = query.data ? t('invoice.lineCount', { count: lines.length }) : t('invoice.items');

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          overline={t('invoice.number', { number })}
          title={title}
          onBack={navigation.goBack}
        />
      }
    >
      <View className="px-page pb-3">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('invoice.searchLines')}
          accessibilityLabel={t('invoice.searchLines')}
        />
      </View>
      <QueryBoundary
        query={query}
        skeleton={
          <View className="px-page">
            <ListSkeleton />
          </View>
        }
      >
        {() => (
          <FlashList
            data={lines}
            contentContainerStyle={contentPadding}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <EmptyState
                icon="search-outline"
                title={t('invoice.noMatchingLines')}
                action={{ label: t('common.clearSearch'), onPress: () => setSearchText('') }}
              />
            }
            renderItem={({ item, index }) => (
              <ListGroupItem position={getGroupPosition(index, lines.length)}>
                <LineRow line={item} currency={currency} />
              </ListGroupItem>
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
