import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

/** A write whose failure is shown to the user. Queries refresh by themselves after any commit. */
export function useSaveMutation<Result, Variables = void>(
  save: (variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  return useMutation({
    mutationFn: (variables: Variables) => save(variables),
    onSuccess,
    onError: () => showToast(t('common.saveFailed')),
  });
}
