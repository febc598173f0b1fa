import { createInstance, type FormatterModule, type TFunction } from 'i18next';

import { createNumberFormatters } from '@/lib/format-numbers';

import { english } from './en';
import { italian } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const LANGUAGES = ['it', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Groups the thousands of every `{{count}}`. Other numbers, such as a year, stay ungrouped. */
const countFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: string | number, _format, language, options) =>
    options?.interpolationkey === 'count'
      ? createNumberFormatters(language as Language).formatInteger(Number(value))
      : (value as string),
};

export const i18n = createInstance().use(countFormatter);

void i18n.init({
  resources: { en: { translation: english }, it: { translation: italian } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders text as text, and the PDF templates escape every value themselves.
  interpolation: { escapeValue: false, alwaysFormat: true },
});

/** For code outside React, such as PDF templates and reminders. */
export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

/** Returns the first supported language among the device's, or English. */
export function resolveDeviceLanguage(languageCodes: readonly string[]): Language {
  const isSupported = (code: string): code is Language => LANGUAGES.some((item) => item === code);
  return languageCodes.find(isSupported) ?? 'en';
}
