import type { calendarSyncText as english } from '../en/calendar-sync';

export const calendarSyncText: typeof english = {};
