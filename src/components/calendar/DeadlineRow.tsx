import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import type { Deadline } from '@/services/deadlines/deadline.types';
import { joinTexts } from '@/services/invoices/view-text';

import { getDueStatus } from '../payments/due-status';
import { CheckCircle } from '../ui/CheckCircle';
import { CheckMark } from '../ui/CheckMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { buildDeadlineView } from './deadline-view';

/** At normal text size. The amount moves to its own line rather than leave the title less. */
const MIN_TITLE_WIDTH = 112;

interface DeadlineRowProps {
  deadline: Deadline;
  today: IsoDate;
  onOpen: () => void;
  onDoneChange: (isDone: boolean) => void;
}

export function DeadlineRow({ deadline, today, onOpen, onDoneChange }: DeadlineRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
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
        <View className="shrink grow gap-0.5" style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}>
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
          <View className="ml-auto shrink items-end gap-0.5">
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
