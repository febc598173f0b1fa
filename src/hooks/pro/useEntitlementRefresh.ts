export function useEntitlementRefresh(): void {
  return;
}
