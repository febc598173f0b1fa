import type { Language } from '@/locales/i18n';

import { createDateFormatters } from './format-dates';
import { createNumberFormatters } from './format-numbers';

function formatIban(iban: string): string {
  return iban.replace(/\s/g, '').replace(/(.{4})(?=.)/g, '$1 ');
}

export function createFormatters(language: Language) {
  return { ...createNumberFormatters(language), ...createDateFormatters(language), formatIban };
}

export type Formatters = ReturnType<typeof createFormatters>;
