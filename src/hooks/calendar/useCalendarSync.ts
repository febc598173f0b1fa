export function useCalendarSync(): void {
  return;
}
