import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getPeriod, shiftPeriod } from '@/lib/periods';

import { useProGate } from '../pro/useProGate';
import { useOwnVatId } from '../settings/useOwnVatId';
import { useServices } from '../useServices';
import { useToday } from '../useToday';
import { useCancellableExport } from './useCancellableExport';

export function useAccountantExport() {
  const { accountantExportService } = useServices();
  const { withPro } = useProGate();
  const { progress, startExport, cancelExport } = useCancellableExport();
  const today = useToday();
  // An accountant asks for a period once it has ended.
  const [period, setPeriod] = useState(() => shiftPeriod(getPeriod('month', today), -1));
  const [exportedPeriod, setExportedPeriod] = useState(period);

  const totalsQuery = useQuery({
    queryKey: ['accountant-totals', period],
    queryFn: () => accountantExportService.listPeriodTotals(period),
    placeholderData: keepPreviousData,
  });
  const isOwnVatIdMissing = useOwnVatId().data === null;

  return {
    period,
    setPeriod,
    totalsQuery,
    isOwnVatIdMissing,
    canExport: totalsQuery.isSuccess && totalsQuery.data.length > 0,
    runningExport: progress === null ? null : { progress, period: exportedPeriod },
    cancelExport,
    exportPeriod: () =>
      withPro(() => {
        setExportedPeriod(period);
        startExport((options) => accountantExportService.sharePeriod(period, options));
      }),
  };
}
