import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/format';

/** What the view builders need to write one invoice's values. */
export interface ViewContext {
  t: TFunction;
  formatters: Formatters;
  currency: string;
}
