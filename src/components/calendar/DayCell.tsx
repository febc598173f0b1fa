import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import { joinTexts } from '@/lib/text';
import type { DayCounts } from '@/services/deadlines/deadline.types';

import { Text } from '../ui/Text';
import { darkTheme, lightTheme } from '../ui/themes';
import { ThemeScope } from '../ui/ThemeScope';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { DayMarker } from './DayMarker';
import { getDayState } from './month-view';

interface DayCellProps {
  date: IsoDate;
  today: IsoDate;
  counts: DayCounts | undefined;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
}

export function DayCell({ date, today, counts, isSelected, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const { formatLongDate, formatInteger } = useFormatters();
  // The selected cell has the opposite ground, so its number and marker take the opposite theme.
  const contentTheme = useTheme().isDark === isSelected ? lightTheme : darkTheme;
  const state = counts && getDayState(counts, today, t);
  const labelParts = [
    formatLongDate(date),
    date === today && t('calendar.today'),
    counts &&
      t('calendar.deadlineCount', {
        count: counts.deadlineCount,
        total: formatInteger(counts.deadlineCount),
      }),
    state && t(`calendar.states.${state}`),
  ];
  const borderClass = isSelected || date === today ? 'border-primary' : 'border-surface';

  return (
    <Touchable
      accessibilityLabel={joinTexts(labelParts, ', ')}
      aria-selected={isSelected}
      className={`min-h-touch-target flex-1 justify-center rounded-control border-[1.5px] ${borderClass} ${isSelected ? 'bg-primary' : 'bg-surface'}`}
      onPress={() => onSelect(date)}
    >
      <ThemeScope theme={contentTheme} className="items-center pt-1">
        <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4}>
          {Number(date.slice(-2))}
        </Text>
        <DayMarker state={state} />
      </ThemeScope>
    </Touchable>
  );
}
