import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/format';

/** What the view builders need to write one invoice's values. */
export interface ViewContext {
  t: TFunction;
  formatters: Formatters;
  currency: string;
}

type OptionalText = string | null | undefined | false;

export function listPresentTexts(texts: readonly OptionalText[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}

export function joinTexts(texts: readonly OptionalText[], separator = ' · '): string {
  return listPresentTexts(texts).join(separator);
}
