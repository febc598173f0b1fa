import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import { joinTexts } from '@/lib/text';
import type { Deadline } from '@/services/deadlines/deadline.types';

import { getDueStatus } from '../payments/due-status';
import { CheckCircle } from '../ui/CheckCircle';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useTextLayout } from '../ui/useTextLayout';
import { buildDeadlineView } from './deadline-view';

interface DeadlineRowProps {
  deadline: Deadline;
  today: IsoDate;
  onOpen: () => void;
  onDoneChange: (isDone: boolean) => void;
}

export function DeadlineRow({ deadline, today, onOpen, onDoneChange }: DeadlineRowProps) {
  const { t } = useTranslation();
  // With little room, the amount and its direction have a line of their own.
  const { isNarrow: isStacked } = useTextLayout();
  const view = buildDeadlineView(deadline, t, useFormatters());
  const { displayTitle, date, isDone, isReceivable } = deadline;
  const tone = isDone ? 'secondary' : 'default';
  const description = joinTexts([isDone && t('calendar.states.done'), view.description]);
  const details = joinTexts([description, view.partialPayment], '\n');
  const delay = !isDone && date < today ? getDueStatus(date, today, t)?.label : undefined;
  const direction = !isDone && view.amount ? view.direction : '';

  return (
    <View testID="deadline-row" className="min-h-button flex-row items-center gap-3 pl-4">
      {view.isPayable ? (
        <CheckCircle
          isChecked={isDone}
          accessibilityLabel={t('calendar.markDone', { title: displayTitle })}
          onChange={onDoneChange}
        />
      ) : (
        <CheckMark isChecked tone="success" />
      )}
      <Touchable
        accessibilityLabel={joinTexts(
          [displayTitle, view.amount, direction, description, view.partialPayment, delay],
          ', ',
        )}
        className="min-h-button flex-1 flex-row flex-wrap content-center items-center gap-x-3 gap-y-0.5 py-3 pr-4"
        onPress={onOpen}
      >
        <View className={`gap-0.5 ${isStacked ? 'w-full' : 'shrink grow basis-28'}`}>
          <Text variant="bodyStrong" tone={tone} numberOfLines={2}>
            {displayTitle}
          </Text>
          {!!details && (
            <Text variant="caption" tone="secondary">
              {details}
            </Text>
          )}
          {!!delay && (
            <Text variant="caption" tone="danger">
              {delay}
            </Text>
          )}
        </View>
        {!!view.amount && (
          <View
            className={
              isStacked
                ? 'w-full flex-row flex-wrap items-baseline justify-between gap-x-3'
                : 'ml-auto shrink items-end gap-0.5'
            }
          >
            <Text variant="bodyStrong" tone={isReceivable && !isDone ? 'info' : tone} isTabular>
              {isReceivable ? `+${view.amount}` : view.amount}
            </Text>
            {!!direction && (
              <Text variant="caption" tone={isReceivable ? 'info' : 'secondary'}>
                {direction}
              </Text>
            )}
          </View>
        )}
      </Touchable>
    </View>
  );
}
