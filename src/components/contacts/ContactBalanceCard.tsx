import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { joinTexts } from '@/lib/text';
import type { ContactBalance } from '@/services/contacts/contact.types';
import type { Overview } from '@/services/overview/overview.types';

import { Amount } from '../ui/Amount';
import { BarChart, type ChartColumn } from '../ui/BarChart';
import { SummaryCard } from '../ui/SummaryCard';
import { describeOpenAmount } from './contact-view';

interface ContactBalanceCardProps {
  balance: ContactBalance;
  /** Only the contact's main balance has a chart. */
  months?: Overview['months'];
}

export function ContactBalanceCard({ balance, months = [] }: ContactBalanceCardProps) {
  const { t } = useTranslation();
  const { formatInteger, formatMoney, formatMonthYear, formatShortMonthYear } = useFormatters();
  const { direction, currency, openCents } = balance;

  const columns = months.map(({ month, figures }): ChartColumn => {
    const { totalCents, openCents: monthOpenCents } = figures[direction];
    const isOpen = monthOpenCents > 0;
    const labels = [
      formatMonthYear(month),
      formatMoney(totalCents, currency),
      isOpen && t('contacts.detail.open'),
    ];
    return {
      key: month,
      bars: [{ value: totalCents, tone: isOpen ? 'warning' : 'success' }],
      accessibilityLabel: joinTexts(labels, ', '),
    };
  });
  const [firstMonth, lastMonth] = [months[0], months.at(-1)];

  return (
    <SummaryCard
      overline={openCents === 0 ? t('contacts.detail.open') : describeOpenAmount(balance, t)}
      figures={[
        {
          label: t(`contacts.detail.paid.${direction}`),
          value: formatMoney(balance.paidCents, currency),
        },
        { label: t('common.tabs.documents'), value: formatInteger(balance.documentCount) },
      ]}
    >
      <Amount cents={Math.abs(openCents)} currency={currency} />
      {firstMonth && lastMonth && (
        <View className="pt-1">
          <BarChart
            columns={columns}
            rangeLabels={[
              formatShortMonthYear(firstMonth.month),
              formatShortMonthYear(lastMonth.month),
            ]}
          />
        </View>
      )}
    </SummaryCard>
  );
}
