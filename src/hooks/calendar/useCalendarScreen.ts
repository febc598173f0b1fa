import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { IsoDate } from '@/lib/dates';
import { getPeriod, shiftPeriod } from '@/lib/periods';
import type { TabParamList } from '@/navigation/navigation.types';
import { useCalendarStore } from '@/store/calendar.store';

import { useServices } from '../useServices';
import { useToday } from '../useToday';
import { useAgenda } from './useAgenda';

export function useCalendarScreen(parameters: TabParamList['Calendar']) {
  const { deadlineService, platform } = useServices();
  const today = useToday();
  const selectedDate = useCalendarStore((state) => state.selectedDate) ?? today;
  const month = getPeriod('month', selectedDate);
  const agenda = useAgenda(selectedDate, today);
  const monthQuery = useQuery({
    queryKey: ['calendar', 'month', month.startDate],
    queryFn: () => deadlineService.getMonth(month.startDate),
    placeholderData: keepPreviousData,
  });

  useEffect(() => {
    if (parameters) useCalendarStore.setState({ selectedDate: parameters.date });
  }, [parameters]);

  function selectDate(date: IsoDate) {
    platform.device.playHaptic('selection');
    // An undefined selection follows the current date past midnight.
    useCalendarStore.setState({ selectedDate: date === today ? undefined : date });
  }

  function shiftMonth(monthCount: number) {
    const { startDate } = shiftPeriod(month, monthCount);
    selectDate(startDate === getPeriod('month', today).startDate ? today : startDate);
  }

  return {
    today,
    selectedDate,
    month: monthQuery.isError ? undefined : monthQuery.data,
    agendaQuery: {
      data: agenda.query.data,
      isError: agenda.query.isError || monthQuery.isError,
      refetch: () => Promise.all([agenda.query.refetch(), monthQuery.refetch()]),
    },
    showMore: agenda.showMore,
    selectDate,
    shiftMonth,
  };
}
