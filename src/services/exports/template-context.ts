import { toIsoDate } from '@/lib/dates';
import { createFormatters } from '@/lib/format';
import { getTranslator } from '@/locales/i18n';

import type { ServiceContext } from '../service-context';
import type { TemplateContext } from './export.types';

export function createTemplateContext({
  platform,
  preferenceService,
}: ServiceContext): TemplateContext {
  const language = preferenceService.getLanguage();
  return {
    language,
    t: getTranslator(language),
    formatters: createFormatters(language),
    today: toIsoDate(platform.clock.getNow()),
  };
}
