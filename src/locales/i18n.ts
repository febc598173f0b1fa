import { createInstance, type TFunction } from 'i18next';

import { english } from './en';
import { italian } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const LANGUAGES = ['it', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: english }, it: { translation: italian } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React renders text as text, and the PDF templates escape every value themselves.
  interpolation: { escapeValue: false },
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
