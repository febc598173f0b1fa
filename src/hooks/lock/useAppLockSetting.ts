import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

import { useSaveMutation } from '../useSaveMutation';
import { usePreference, useRootServices } from '../useServices';

export function useAppLockSetting() {
  const { t } = useTranslation();
  const { appLockService } = useRootServices();
  const showToast = useToast();
  const change = useSaveMutation(
    (isEnabled: boolean) => appLockService.setEnabled(isEnabled),
    (outcome) => {
      if (outcome !== 'changed') showToast(t(`lock.setting.${outcome}`));
    },
  );

  return {
    isEnabled: usePreference((preferences) => preferences.isAppLockEnabled),
    isChanging: change.isPending,
    setEnabled: change.mutate,
  };
}
