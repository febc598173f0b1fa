import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MissingDocument } from '@/components/document-detail/MissingDocument';
import { ComparisonIntro } from '@/components/invoice/ComparisonIntro';
import { DifferenceItem } from '@/components/invoice/DifferenceItem';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { getGroupPosition, ListGroupItem } from '@/components/ui/ListGroupItem';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { useInvoiceComparison } from '@/hooks/invoice/useInvoiceComparison';
import type { ScreenProps } from '@/navigation/navigation.types';

export function InvoiceComparisonScreen({ navigation, route }: ScreenProps<'InvoiceComparison'>) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const { query, rows, isAdopting, adoptCopy, keepCurrentVersion } = useInvoiceComparison(
    route.params.copyId,
    navigation.goBack,
  );
  const number = query.data?.currentBody.invoice.number;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          overline={number && t('invoice.number', { number })}
          title={t('invoice.comparison.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        query.isSuccess &&
        query.data && (
          <BottomActionBar direction="row">
            <Button
              isFlexible
              variant="secondary"
              label={t('invoice.comparison.keep')}
              isDisabled={isAdopting}
              onPress={keepCurrentVersion}
            />
            <Button
              isFlexible
              label={t('invoice.comparison.adopt')}
              isLoading={isAdopting}
              onPress={adoptCopy}
            />
          </BottomActionBar>
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={
          <View className="px-page">
            <ListSkeleton />
          </View>
        }
      >
        {(versions) =>
          versions ? (
            <FlashList
              data={rows}
              keyExtractor={({ label }) => label}
              contentContainerStyle={contentPadding}
              ListHeaderComponent={<ComparisonIntro versions={versions} rows={rows} />}
              renderItem={({ item, index }) => (
                <ListGroupItem position={getGroupPosition(index, rows.length)}>
                  <DifferenceItem {...item} />
                </ListGroupItem>
              )}
            />
          ) : (
            <MissingDocument />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
