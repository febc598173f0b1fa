import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../useServices';

/** A sheet does not virtualise its rows. */
export const MAX_COUNTERPARTY_OPTION_COUNT = 30;

export function useDocumentYears() {
  const { searchService } = useServices();
  return useQuery({ queryKey: ['documents', 'years'], queryFn: () => searchService.listYears() });
}

export function useCounterpartyOptions(text: string) {
  const { searchService } = useServices();
  return useQuery({
    queryKey: ['documents', 'counterparties', text],
    queryFn: () => searchService.listCounterparties(text, MAX_COUNTERPARTY_OPTION_COUNT),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useCounterpartyName(contactId: number | undefined): string {
  const { t } = useTranslation();
  const { searchService } = useServices();
  const { data: name } = useQuery({
    queryKey: ['documents', 'counterparty-name', contactId],
    queryFn:
      contactId === undefined ? skipToken : () => searchService.findCounterpartyName(contactId),
  });
  if (name === null) return t('documents.filters.deletedCounterparty');
  return name ?? t('documents.filters.counterparty');
}
