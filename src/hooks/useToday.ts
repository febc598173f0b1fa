import { useState } from 'react';

import { toIsoDate, type IsoDate } from '@/lib/dates';

import { useOnForeground } from './useOnForeground';
import { usePlatform } from './useServices';

export function useToday(): IsoDate {
  const { clock } = usePlatform();
  const [today, setToday] = useState(() => toIsoDate(clock.getNow()));
  useOnForeground(() => setToday(toIsoDate(clock.getNow())));
  return today;
}
