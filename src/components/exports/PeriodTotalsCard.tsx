import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { Period } from '@/lib/periods';
import { countInvoices, formatPeriodDates } from '@/services/exports/accountant/totals-view';
import type { GroupTotals } from '@/services/exports/accountant/accountant.types';

import { Divider } from '../ui/Divider';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

interface PeriodTotalsCardProps {
  period: Period;
  groupTotals: readonly GroupTotals[];
}

export function PeriodTotalsCard({ period, groupTotals }: PeriodTotalsCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <SummaryCard overline={formatPeriodDates(period, formatters)}>
      <Text variant="title">
        {t('exports.accountant.invoiceCount', { count: countInvoices(groupTotals) })}
      </Text>
      <Divider className="my-2" />
      {groupTotals.map(({ group, currency, invoiceCount, totalCents }) => (
        <View
          key={group + currency}
          accessible
          className="flex-row flex-wrap items-center justify-between gap-x-3 py-0.5"
        >
          <Text tone="secondary">
            {t(`exports.accountant.groups.${group}`)} · {formatters.formatInteger(invoiceCount)}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {formatters.formatMoney(totalCents, currency)}
          </Text>
        </View>
      ))}
    </SummaryCard>
  );
}
