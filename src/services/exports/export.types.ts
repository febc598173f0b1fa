import type { TFunction } from 'i18next';

import type { IsoDate } from '@/lib/dates';
import type { Formatters } from '@/lib/format';
import type { Language } from '@/locales/i18n';

export interface ExportFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** What a template needs besides the document. */
export interface TemplateContext {
  language: Language;
  t: TFunction;
  formatters: Formatters;
  today: IsoDate;
}
