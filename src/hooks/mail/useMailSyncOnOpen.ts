export function useMailSyncOnOpen(): void {
  return;
}
