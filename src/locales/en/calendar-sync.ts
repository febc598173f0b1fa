export const calendarSyncText = {};
