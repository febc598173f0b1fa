import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import type { DocumentSort } from '@/services/search/search.types';

import { useSaveMutation } from '../useSaveMutation';
import { usePreference, useServices } from '../useServices';

export function useDefaultSort() {
  const { t } = useTranslation();
  const { preferenceService } = useServices();
  const showToast = useToast();
  const { mutate: saveDefaultSort } = useSaveMutation(
    (defaultSort: DocumentSort) => preferenceService.updatePreferences({ defaultSort }),
    () => showToast(t('documents.sort.defaultSaved')),
  );
  return { defaultSort: usePreference(({ defaultSort }) => defaultSort), saveDefaultSort };
}
