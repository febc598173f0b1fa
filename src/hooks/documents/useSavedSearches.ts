import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { findSearchNameProblem } from '@/services/search/saved-search.service';
import type { DocumentQuery, SavedSearch } from '@/services/search/search.types';

import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';
import { useToday } from '../useToday';

export function useSavedSearches() {
  const { t } = useTranslation();
  const { savedSearchService } = useServices();
  const showToast = useToast();
  const { data: searches = [] } = useQuery({
    queryKey: ['documents', 'saved-searches', useToday()],
    queryFn: () => savedSearchService.listSavedSearches(),
  });
  const { mutate: restoreSearch } = useSaveMutation(({ name, query }: SavedSearch) =>
    savedSearchService.saveSearch(name, query),
  );
  const { mutate: deleteSearch } = useSaveMutation(
    ({ id }: SavedSearch) => savedSearchService.deleteSearch(id),
    (_, search) =>
      showToast(t('documents.saved.deleted'), {
        label: t('common.undo'),
        onPress: () => restoreSearch(search),
      }),
  );

  return {
    searches,
    deleteSearch,
    renameSearch: savedSearchService.renameSearch,
    saveSearch: async (name: string, query: DocumentQuery) => {
      await savedSearchService.saveSearch(name, query);
      showToast(t('documents.saved.confirmation'));
    },
    validateName: (name: string, searchId?: number) => {
      const problem = findSearchNameProblem(name, searches, searchId);
      return problem ? t(`documents.saved.errors.${problem}`) : undefined;
    },
  };
}
