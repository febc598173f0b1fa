export function useIncomingShares(): void {
  return;
}
