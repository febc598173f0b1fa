import { useEffect, useRef, useState } from 'react';

import type { ExportOptions } from '@/services/exports/export.types';

import { useExportMutation } from './useExportMutation';

/** Runs a long export. `progress` goes from 0 to 1, and is null while none is running. */
export function useCancellableExport() {
  const { isExporting, runExport } = useExportMutation();
  // Whole percentages limit an export of any size to 100 renders.
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  // Leaving the screen stops the export, so that no share sheet opens over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress: isExporting ? percentage / 100 : null,

    startExport: (task: (options: ExportOptions) => Promise<unknown>) =>
      runExport(() => {
        controllerRef.current = new AbortController();
        setPercentage(0);
        return task({
          signal: controllerRef.current.signal,
          onProgress: ({ completedCount, totalCount }) =>
            setPercentage(Math.floor((100 * completedCount) / Math.max(totalCount, 1))),
        });
      }),

    cancelExport: () => controllerRef.current?.abort(),
  };
}
