import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

import { usePlatform } from '../useServices';

export function useCache() {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const showToast = useToast();

  // An export fills the cache without a database write, so each return to the screen measures it.
  const size = useQuery({
    queryKey: ['cache-size'],
    queryFn: () => files.getCacheSize(),
    staleTime: 0,
    enabled: useIsFocused(),
  });
  const clearing = useMutation({
    mutationFn: () => files.clearCache(),
    onSuccess: () => showToast(t('settings.cache.cleared')),
    onError: () => showToast(t('settings.cache.failed')),
    onSettled: () => size.refetch(),
  });

  return { byteCount: size.data, isClearing: clearing.isPending, clearCache: clearing.mutate };
}
