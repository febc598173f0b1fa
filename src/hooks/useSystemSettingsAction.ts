import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '@/components/ui/ui.types';

import { usePlatform } from './useServices';

/** The action of a banner or toast that reports a denied permission. */
export function useSystemSettingsAction(): LabeledAction {
  const { t } = useTranslation();
  const { device } = usePlatform();
  return { label: t('common.openSystemSettings'), onPress: () => void device.openSystemSettings() };
}
