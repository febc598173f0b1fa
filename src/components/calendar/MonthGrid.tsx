import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import type { DayCounts } from '@/services/deadlines/deadline.types';

import { Text } from '../ui/Text';
import { DayCell } from './DayCell';
import { listMonthWeeks } from './month-view';

interface MonthGridProps {
  selectedDate: IsoDate;
  today: IsoDate;
  days: readonly DayCounts[];
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ selectedDate, today, days, onSelect }: MonthGridProps) {
  const { formatWeekdayInitial } = useFormatters();
  const weeks = listMonthWeeks(selectedDate);
  const countsByDate = new Map(days.map((counts) => [counts.date, counts]));

  return (
    <View>
      <View aria-hidden className="flex-row pb-1.5">
        {weeks[0]?.map(({ date }) => (
          <Text
            key={date}
            variant="label"
            tone="secondary"
            maxFontSizeMultiplier={1.4}
            className="flex-1 text-center"
          >
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map(({ date, isInMonth }) => (
            <View key={date} className="flex-1 flex-row">
              {isInMonth && (
                <DayCell
                  date={date}
                  today={today}
                  counts={countsByDate.get(date)}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
