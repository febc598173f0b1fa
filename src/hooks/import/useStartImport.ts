export function useStartImport(): () => void {
  return () => undefined;
}
