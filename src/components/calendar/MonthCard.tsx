import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import type { CalendarMonth } from '@/services/deadlines/deadline.types';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MonthFooter } from './MonthFooter';
import { MonthGrid } from './MonthGrid';
import { MonthSwipe } from './MonthSwipe';

/** Below this window width at normal text size, a full month name does not fit beside Today. */
const MIN_FULL_TITLE_WIDTH = 385;

interface MonthCardProps {
  selectedDate: IsoDate;
  today: IsoDate;
  month: CalendarMonth | undefined;
  onSelect: (date: IsoDate) => void;
  onShift: (monthCount: number) => void;
}

export function MonthCard({ selectedDate, today, month, onSelect, onShift }: MonthCardProps) {
  const { t } = useTranslation();
  const { formatMonthYear, formatShortMonthYear } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const formatTitle =
    width / fontScale < MIN_FULL_TITLE_WIDTH ? formatShortMonthYear : formatMonthYear;

  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface px-2.5 pb-3 pt-1.5">
      <View className="flex-row items-center pb-1">
        <Text variant="heading" role="heading" aria-live="polite" className="flex-1 pl-2">
          {formatTitle(selectedDate)}
        </Text>
        <View className="flex-row items-center">
          {selectedDate !== today && (
            <Touchable
              className="min-h-touch-target min-w-touch-target justify-center"
              onPress={() => onSelect(today)}
            >
              <View className="rounded-full bg-surface-muted px-2.5 py-1">
                <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
                  {t('calendar.today')}
                </Text>
              </View>
            </Touchable>
          )}
          <IconButton
            variant="plain"
            icon="chevron-back"
            accessibilityLabel={t('calendar.previousMonth')}
            onPress={() => onShift(-1)}
          />
          <IconButton
            variant="plain"
            icon="chevron-forward"
            accessibilityLabel={t('calendar.nextMonth')}
            onPress={() => onShift(1)}
          />
        </View>
      </View>
      <MonthSwipe onShift={onShift}>
        <MonthGrid
          selectedDate={selectedDate}
          today={today}
          days={month?.days ?? []}
          onSelect={onSelect}
        />
      </MonthSwipe>
      {month && month.days.length > 0 && <MonthFooter month={month} today={today} />}
    </View>
  );
}
