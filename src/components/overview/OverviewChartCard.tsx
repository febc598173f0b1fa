import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { getPeriod, type Period } from '@/lib/periods';
import { INVOICE_DIRECTIONS, type InvoiceDirection } from '@/services/invoices/invoice.types';
import type { Overview } from '@/services/overview/overview.types';

import { BarChart, type ChartColumn } from '../ui/BarChart';
import { SummaryCard } from '../ui/SummaryCard';

const TONE_BY_DIRECTION = { issued: 'success', received: 'info' } as const;
const CHART_HEIGHT = 96;

interface OverviewChartCardProps {
  period: Period;
  overview: Overview;
  onSelectPeriod: (period: Period) => void;
  onOpenInvoices: (direction: InvoiceDirection) => void;
}

export function OverviewChartCard({
  period,
  overview,
  onSelectPeriod,
  onOpenInvoices,
}: OverviewChartCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatMonthYear } = useFormatters();
  const formatCents = (cents: number) => formatMoney(cents, overview.currency);

  const columns = overview.months.map(({ month, figures }): ChartColumn => ({
    key: month,
    label: formatMonthYear(month).charAt(0).toUpperCase(),
    bars: INVOICE_DIRECTIONS.map((direction) => ({
      value: figures[direction].totalCents,
      tone: TONE_BY_DIRECTION[direction],
    })),
    accessibilityLabel: [
      formatMonthYear(month),
      ...INVOICE_DIRECTIONS.map(
        (direction) =>
          `${t(`overview.directions.${direction}`)} ${formatCents(figures[direction].totalCents)}`,
      ),
    ].join(', '),
    isSelected: month >= period.startDate,
    onPress: () => onSelectPeriod(getPeriod('month', month)),
  }));

  return (
    <SummaryCard
      overline={t('overview.chartTitle')}
      figures={overview.directions.map(({ direction, figures }) => ({
        label: t(`overview.directions.${direction}`),
        value: formatCents(figures.totalCents),
        tone: TONE_BY_DIRECTION[direction],
        onPress: () => onOpenInvoices(direction),
      }))}
    >
      <View className="pt-2">
        <BarChart columns={columns} height={CHART_HEIGHT} />
      </View>
    </SummaryCard>
  );
}
