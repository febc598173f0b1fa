import { useTranslation } from 'react-i18next';

import { resolveDeviceLanguage, type Language } from '@/locales/i18n';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveDeviceLanguage([i18n.language]);
}
