import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getPeriod } from '@/lib/periods';

import { useServices } from '../useServices';
import { useToday } from '../useToday';

export function useOverview() {
  const { overviewService } = useServices();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('quarter', today));
  const [currency, setCurrency] = useState<string>();
  const query = useQuery({
    queryKey: ['overview', period, currency],
    // The period travels with its figures, which stay on screen while the next ones load.
    queryFn: async () => ({
      period,
      overview: await overviewService.getOverview(period, currency),
    }),
    placeholderData: keepPreviousData,
  });
  return { period, setPeriod, setCurrency, query };
}
