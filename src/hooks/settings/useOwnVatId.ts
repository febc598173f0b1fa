import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';

export function useOwnVatId() {
  const { ownIdService } = useServices();
  return useQuery({ queryKey: ['own-vat-id'], queryFn: () => ownIdService.getOwnVatId() });
}

/** Undefined while it loads or when it fails to load, since the suggestion is optional. */
export function useVatIdSuggestion() {
  const { ownIdService } = useServices();
  return useQuery({ queryKey: ['vat-id-suggestion'], queryFn: () => ownIdService.getSuggestion() })
    .data;
}

export function useSaveOwnVatId(onSaved?: () => void) {
  const { t } = useTranslation();
  const { ownIdService } = useServices();
  const showToast = useToast();
  return useSaveMutation(ownIdService.setOwnVatId, (_result, vatId) => {
    showToast(t(vatId ? 'settings.vatId.saved' : 'settings.vatId.removed'));
    onSaved?.();
  });
}
