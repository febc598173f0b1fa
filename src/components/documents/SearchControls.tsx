import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextLayout } from '@/components/ui/useTextLayout';
import { hasFilters } from '@/services/search/filter-rules';
import { MAX_SEARCH_LENGTH } from '@/services/search/search-words';
import type { DocumentQuery } from '@/services/search/search.types';
import { changeDocumentQuery } from '@/store/document-query.store';

import { Button } from '../ui/Button';
import { SearchField } from '../ui/SearchField';
import { FilterButton } from './FilterButton';
import { FilterChipRow } from './FilterChipRow';
import { SearchSuggestions } from './SearchSuggestions';
import { SortButton } from './SortButton';

interface SearchControlsProps {
  query: DocumentQuery;
  isSearching: boolean;
  onOpen: () => void;
  onClose: () => void;
  onSubmit: () => void;
}

export function SearchControls({
  query,
  isSearching,
  onOpen,
  onClose,
  onSubmit,
}: SearchControlsProps) {
  const { t } = useTranslation();
  const { isNarrow } = useTextLayout();
  const hasSuggestions = isSearching && query.text === '';

  function applySuggestion(suggestion: Partial<DocumentQuery>) {
    onClose();
    changeDocumentQuery(suggestion);
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <SearchField
          isFlexible
          value={query.text}
          accessibilityLabel={t('documents.search.label')}
          placeholder={t(`documents.search.${isNarrow ? 'shortPlaceholder' : 'placeholder'}`)}
          onChangeText={(text) => changeDocumentQuery({ text: text.slice(0, MAX_SEARCH_LENGTH) })}
          onFocusChange={(isFocused) => isFocused && onOpen()}
          onSubmit={onSubmit}
        />
        {hasSuggestions ? (
          <Button isCompact variant="text" label={t('common.cancel')} onPress={onClose} />
        ) : (
          <>
            <FilterButton criteria={query} />
            <SortButton
              size="field"
              sort={query.sort}
              onChange={(sort) => changeDocumentQuery({ sort })}
            />
          </>
        )}
      </View>
      {(!hasSuggestions || hasFilters(query.filters)) && <FilterChipRow query={query} />}
      {hasSuggestions && <SearchSuggestions onApply={applySuggestion} />}
    </>
  );
}
