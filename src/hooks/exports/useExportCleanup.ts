import { useEffect } from 'react';

import { useOnForeground } from '../useOnForeground';
import { useServices } from '../useServices';

const CLEANUP_INTERVAL_MS = 60_000;

/** Removes the plaintext of shared files once the receiving apps have had time to read them. */
export function useExportCleanup(): void {
  const { exportService } = useServices();

  useOnForeground(() => void exportService.removeExpiredFiles());
  useEffect(() => {
    const timer = setInterval(() => void exportService.removeExpiredFiles(), CLEANUP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [exportService]);
}
