import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

import { useSaveMutation } from './useSaveMutation';
import { usePlatform } from './useServices';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const showToast = useToast();
  const { mutate } = useSaveMutation(
    (text: string) => device.copyText(text),
    () => {
      device.playHaptic('selection');
      showToast(t('common.copied'));
    },
  );
  return mutate;
}
