import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { IsoDate } from '@/lib/dates';
import type { DeadlinePage } from '@/services/deadlines/deadline.types';

import { useServices } from '../useServices';

const PAGE_SIZE = 30;
const INITIAL_OVERDUE_LIMIT = 3;

export type AgendaSection = 'day' | 'overdue';

export interface Agenda extends Record<AgendaSection, DeadlinePage> {
  date: IsoDate;
  nextOpenDate: IsoDate | null;
  hasDeadlines: boolean;
}

/** Loads what the Calendar lists below the grid. */
export function useAgenda(date: IsoDate, today: IsoDate) {
  const { deadlineService } = useServices();
  const [expandedDay, setExpandedDay] = useState({ date, limit: PAGE_SIZE });
  const [overdueLimit, setOverdueLimit] = useState(INITIAL_OVERDUE_LIMIT);
  const dayLimit = expandedDay.date === date ? expandedDay.limit : PAGE_SIZE;

  const query = useQuery({
    queryKey: ['calendar', 'agenda', date, today, dayLimit, overdueLimit],
    queryFn: async (): Promise<Agenda> => ({
      date,
      day: await deadlineService.listDay(date, dayLimit),
      overdue: await deadlineService.listOverdue(today, overdueLimit),
      nextOpenDate: await deadlineService.findNextOpenDate(date),
      hasDeadlines: await deadlineService.hasDeadlines(),
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function showMore(section: AgendaSection) {
    if (section === 'day') setExpandedDay({ date, limit: dayLimit + PAGE_SIZE });
    else setOverdueLimit(overdueLimit + PAGE_SIZE);
  }

  return { query, showMore };
}
