import { createFormatters, type Formatters } from '@/lib/format';

import { useLanguage } from './useLanguage';

const FORMATTERS = { it: createFormatters('it'), en: createFormatters('en') };

export function useFormatters(): Formatters {
  return FORMATTERS[useLanguage()];
}
