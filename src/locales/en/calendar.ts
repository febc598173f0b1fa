export const calendarText = {};
