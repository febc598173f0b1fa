export function useReminderSync(): void {
  return;
}
