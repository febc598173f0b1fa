export const calendarSyncSchema = '';
