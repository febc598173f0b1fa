import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { formatPeriod, getPeriodRange, type Period } from '@/lib/periods';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { InvoiceDirection } from '@/services/invoices/invoice.types';
import type { CounterpartyTotal, Overview } from '@/services/overview/overview.types';

import { ShortDisclaimer } from '../legal/ShortDisclaimer';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { DirectionSection } from './DirectionSection';
import { OverviewChartCard } from './OverviewChartCard';

interface OverviewContentProps {
  period: Period;
  overview: Overview;
  onSelectPeriod: (period: Period) => void;
  onSelectCurrency: (currency: string) => void;
}

export function OverviewContent({
  period,
  overview,
  onSelectPeriod,
  onSelectCurrency,
}: OverviewContentProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const { currency, currencies, directions } = overview;
  const isEmpty = directions.every(({ figures }) => figures.invoiceCount === 0);

  const openInvoices = (direction: InvoiceDirection, counterparty?: CounterpartyTotal) =>
    navigation.push('DocumentResults', {
      overline: formatPeriod(period, t, formatters),
      title: counterparty?.name ?? t(`overview.directions.${direction}`),
      filters: {
        direction,
        currency,
        dateRange: getPeriodRange(period),
        counterpartyId: counterparty?.contactId,
      },
    });

  return (
    <>
      <OverviewChartCard
        period={period}
        overview={overview}
        onSelectPeriod={onSelectPeriod}
        onOpenInvoices={openInvoices}
      />
      {currencies.length > 1 && (
        <ChipRow>
          {currencies.map((code) => (
            <Chip
              key={code}
              label={code}
              isSelected={code === currency}
              onPress={() => onSelectCurrency(code)}
            />
          ))}
        </ChipRow>
      )}
      {directions.map((section) => (
        <DirectionSection
          key={section.direction}
          {...section}
          currency={currency}
          onOpenInvoices={(counterparty) => openInvoices(section.direction, counterparty)}
        />
      ))}
      {isEmpty ? (
        <EmptyState {...t('overview.empty', { returnObjects: true })} />
      ) : (
        <Text variant="caption" tone="secondary" className="px-4 pt-2 text-center">
          {t('overview.method')}
        </Text>
      )}
      <ShortDisclaimer />
    </>
  );
}
