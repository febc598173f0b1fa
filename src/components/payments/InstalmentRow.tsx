import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import { joinTexts } from '@/lib/text';
import type { Instalment } from '@/services/payments/payment.types';

import { CheckMark } from '../ui/CheckMark';
import { RowContainer } from '../ui/RowContainer';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { getDueStatus } from './due-status';

interface InstalmentRowProps {
  instalment: Instalment;
  /** The date in the file, which differs once the user moves or deletes the deadline. */
  statedDueDate: IsoDate | null;
  note: string;
  currency: string;
  today: IsoDate;
  isPaid: boolean;
  onChange: (isPaid: boolean) => void;
}

export function InstalmentRow(props: InstalmentRowProps) {
  const { instalment, statedDueDate, currency, today, isPaid, onChange } = props;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { dueDate, amountCents, paidCents } = instalment;

  const date = dueDate ? formatDate(dueDate) : t('payments.noDueDate');
  const amount = formatMoney(amountCents, currency);
  const dueStatus = dueDate && !isPaid ? getDueStatus(dueDate, today, t) : null;
  const note = joinTexts([
    !isPaid &&
      paidCents > 0 &&
      t('payments.paidSoFar', { amount: formatMoney(paidCents, currency) }),
    statedDueDate !== dueDate &&
      statedDueDate &&
      t('payments.statedDueDate', { date: formatDate(statedDueDate) }),
    props.note,
  ]);
  const tone = isPaid ? 'secondary' : 'default';

  return (
    <RowContainer
      role="checkbox"
      aria-checked={isPaid}
      accessibilityLabel={joinTexts([date, amount, dueStatus?.label, note], ', ')}
      isDisabled={amountCents <= 0}
      onPress={() => onChange(!isPaid)}
    >
      <CheckMark isChecked={isPaid} tone="success" />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          <View className="shrink grow basis-28 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="bodyStrong" tone={tone} className="shrink">
              {date}
            </Text>
            {dueStatus && <StatusChip {...dueStatus} />}
          </View>
          <Text variant="bodyStrong" tone={tone} isTabular className="shrink">
            {amount}
          </Text>
        </View>
        {!!note && (
          <Text variant="caption" tone="secondary">
            {note}
          </Text>
        )}
      </View>
    </RowContainer>
  );
}
