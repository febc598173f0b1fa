import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';
import type { CalendarMonth } from '@/services/deadlines/deadline.types';

import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { DayMarker } from './DayMarker';
import { DAY_STATES, formatOpenSums, getDayState } from './month-view';

/** The legend of the month's markers, and the amount to collect. */
export function MonthFooter({ month, today }: { month: CalendarMonth; today: IsoDate }) {
  const { t } = useTranslation();
  const receivableAmount = formatOpenSums(month.openSums, { isReceivable: true }, useFormatters());
  const monthStates = new Set(month.days.map((day) => getDayState(day, today, t)));

  return (
    <View className="gap-2.5 px-2 pt-1.5">
      {/* A screen reader hears the state in each day's label. */}
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
        {DAY_STATES.filter((state) => monthStates.has(state)).map((state) => (
          <View key={state} className="flex-row items-center gap-1">
            <DayMarker state={state} />
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
              {t(`calendar.states.${state}`)}
            </Text>
          </View>
        ))}
      </View>
      {!!receivableAmount && (
        <>
          <Divider />
          <View accessible className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" tone="secondary" className="shrink">
              {t('calendar.monthToCollect')}
            </Text>
            <Text variant="captionStrong" tone="info" isTabular className="shrink">
              {receivableAmount}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
