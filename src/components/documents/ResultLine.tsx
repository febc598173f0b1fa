import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useResultTotals } from '@/hooks/documents/useResultTotals';
import { useFormatters } from '@/hooks/useFormatters';
import { selectsOpenInvoices } from '@/services/search/filter-conditions';
import type { DocumentQuery, InvoiceSum } from '@/services/search/search.types';

import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';

export function ResultLine({ query }: { query: DocumentQuery }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isNarrow } = useTextLayout();
  const { data, isError, refetch } = useResultTotals(query);
  const totals = isError ? undefined : data;
  const sums = totals?.sums ?? [];
  const sortLabel = t(`documents.sort.orders.${query.sort.field}.${query.sort.order}`);
  const countLabel =
    totals &&
    t('documents.results.count', {
      count: totals.documentCount,
    });
  // With little room, the sort order would push the sum onto a second line.
  const title =
    countLabel && !isNarrow ? `${countLabel} · ${sortLabel}` : (countLabel ?? sortLabel);

  const isPartlyOpen = (sum: InvoiceSum) =>
    selectsOpenInvoices(query.filters) && sum.openCents !== sum.totalCents;

  function formatSum(sum: InvoiceSum) {
    const total = formatMoney(sum.totalCents, sum.currency);
    if (!isPartlyOpen(sum)) return total;
    return t('documents.results.open', { open: formatMoney(sum.openCents, sum.currency), total });
  }

  const inlineSum = sums.length === 1 ? sums.find((sum) => !isPartlyOpen(sum)) : undefined;

  return (
    <View testID="result-line" aria-live="polite" className="gap-1">
      <SectionHeader
        title={title}
        detail={inlineSum && formatSum(inlineSum)}
        action={
          isError ? { label: t('common.tryAgain'), onPress: () => void refetch() } : undefined
        }
      />
      {!inlineSum &&
        sums.map((sum) => (
          <View
            key={`${sum.currency} ${sum.direction}`}
            accessible
            className="flex-row flex-wrap justify-between gap-x-3 px-1"
          >
            <Text variant="caption" tone="secondary">
              {t(
                `documents.filters.directions.${sum.direction === 'issued' ? 'issued' : 'received'}`,
              )}
            </Text>
            <Text variant="captionStrong" isTabular className="shrink">
              {formatSum(sum)}
            </Text>
          </View>
        ))}
    </View>
  );
}
