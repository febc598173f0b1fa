import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import type { CalendarMonth } from '@/services/deadlines/deadline.types';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MonthFooter } from './MonthFooter';
import { MonthGrid } from './MonthGrid';
import { MonthSwipe } from './MonthSwipe';

interface MonthCardProps {
  selectedDate: IsoDate;
  today: IsoDate;
  month: CalendarMonth | undefined;
  onSelect: (date: IsoDate) => void;
  onShift: (monthCount: number) => void;
}

export function MonthCard({ selectedDate, today, month, onSelect, onShift }: MonthCardProps) {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();

  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface px-2.5 pb-3 pt-1.5">
      <View className="flex-row flex-wrap items-center justify-end pb-1">
        <Text variant="heading" role="heading" aria-live="polite" className="shrink grow pl-2">
          {formatMonthYear(selectedDate)}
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
