import type { calendarText as english } from '../en/calendar';

export const calendarText: typeof english = {};
