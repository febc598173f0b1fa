import type { IsoDate } from '@/lib/dates';

import { createArchiveStore } from './archive-store';

interface CalendarState {
  /** Undefined until the user selects a day, which means today. */
  selectedDate: IsoDate | undefined;
}

export const useCalendarStore = createArchiveStore<CalendarState>(() => ({
  selectedDate: undefined,
}));
