import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { changeDocumentQuery, useDocumentQueryStore } from '@/store/document-query.store';

import { useBackPress } from '../useBackPress';
import { usePreference, useServices } from '../useServices';

export function useDocumentsScreen() {
  const { searchService, savedSearchService } = useServices();
  const { text, filters, sort: chosenSort } = useDocumentQueryStore();
  const defaultSort = usePreference((preferences) => preferences.defaultSort);
  const sort = chosenSort ?? defaultSort;
  const query = useMemo(() => ({ text, filters, sort }), [text, filters, sort]);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isSearching = isSearchOpen || text !== '';

  const { data: hasDocuments } = useQuery({
    queryKey: ['documents', 'exist'],
    queryFn: () => searchService.hasDocuments(),
  });
  // The user did not ask for this write, so its failure is not reported.
  const { mutate: addRecentSearch } = useMutation({
    mutationFn: (searchText: string) => savedSearchService.addRecentSearch(searchText),
  });

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setIsSearchOpen(false);
    changeDocumentQuery({ text: '' });
  }, []);

  useBackPress(useIsFocused() && isSearching, closeSearch);

  return {
    query,
    isArchiveEmpty: hasDocuments === false,
    isSearching,
    openSearch: () => setIsSearchOpen(true),
    closeSearch,
    recordSearch: useCallback(
      () => addRecentSearch(useDocumentQueryStore.getState().text),
      [addRecentSearch],
    ),
  };
}
