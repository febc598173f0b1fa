import type { RouteProp } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdBanner } from '@/components/ads/AdBanner';
import { buildAgendaItems } from '@/components/calendar/agenda-items';
import { AgendaRow } from '@/components/calendar/AgendaRow';
import { CalendarSettings } from '@/components/calendar/CalendarSettings';
import { formatMonthPayable } from '@/components/calendar/month-view';
import { MonthCard } from '@/components/calendar/MonthCard';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useContentPadding } from '@/components/ui/useContentPadding';
import { useCalendarScreen } from '@/hooks/calendar/useCalendarScreen';
import { useSetDeadlineDone } from '@/hooks/calendar/useSetDeadlineDone';
import { useFormatters } from '@/hooks/useFormatters';
import type { TabParamList } from '@/navigation/navigation.types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Anchoring on a row would move the grid when a month has a different number of weeks. */
const NO_SCROLL_ANCHORING = { disabled: true };

export function CalendarScreen({ route }: { route: RouteProp<TabParamList, 'Calendar'> }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const setDeadlineDone = useSetDeadlineDone();
  const { today, selectedDate, month, agendaQuery, selectDate, shiftMonth, showMore } =
    useCalendarScreen(route.params);
  const agenda = agendaQuery.isError ? undefined : agendaQuery.data;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          overline={month ? formatMonthPayable(month, today, t, formatters) : t('common.appName')}
          title={t('common.tabs.calendar')}
          action={<SettingsButton />}
        />
      }
    >
      <FlashList
        data={agenda ? buildAgendaItems(agenda) : []}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        contentContainerStyle={useContentPadding()}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        renderItem={({ item }) =>
          agenda ? (
            <AgendaRow
              item={item}
              agenda={agenda}
              today={today}
              onSelectDate={selectDate}
              onShowMore={showMore}
              onOpen={(deadlineId) => navigation.navigate('DeadlineForm', { deadlineId })}
              onDoneChange={setDeadlineDone}
            />
          ) : null
        }
        ListHeaderComponent={
          <MonthCard
            selectedDate={selectedDate}
            today={today}
            month={month}
            onSelect={selectDate}
            onShift={shiftMonth}
          />
        }
        ListFooterComponent={
          <View className="gap-3 pt-3">
            <QueryBoundary query={agendaQuery} skeleton={<ListSkeleton rowCount={2} />}>
              {() => (
                <>
                  <CalendarSettings />
                  <AdBanner slotId="calendar-list" />
                </>
              )}
            </QueryBoundary>
          </View>
        }
      />
    </Screen>
  );
}
