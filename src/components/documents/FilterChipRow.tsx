import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCounterpartyName } from '@/hooks/documents/useFilterOptions';
import { useSavedSearches } from '@/hooks/documents/useSavedSearches';
import { useTags } from '@/hooks/tags/useTags';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { hasCriteria } from '@/services/search/filter-rules';
import type { DocumentFilters, DocumentQuery } from '@/services/search/search.types';
import { changeDocumentQuery } from '@/store/document-query.store';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { listActiveChips, listQuickChips } from './filter-chips';
import { SearchNameDialog } from './SearchNameDialog';

export function FilterChipRow({ query }: { query: DocumentQuery }) {
  const { t } = useTranslation();
  const { filters } = query;
  const { searches, saveSearch } = useSavedSearches();
  const { data: tags } = useTags();
  const [isNaming, setIsNaming] = useState(false);
  const activeChips = listActiveChips(filters, {
    t,
    formatters: useFormatters(),
    today: useToday(),
    counterpartyName: useCounterpartyName(filters.counterpartyId),
    getTagName: (tagId) =>
      tags?.find(({ id }) => id === tagId)?.name ?? t('documents.filters.deletedTag'),
  });
  const isNarrowed = hasCriteria(query);
  const isSaved = searches.some((search) => JSON.stringify(search.query) === JSON.stringify(query));

  const changeFilters = (changes: DocumentFilters) =>
    changeDocumentQuery({ filters: { ...filters, ...changes } });

  return (
    <>
      {/* The key returns the row to its start, where a filter appears once it is active. */}
      <ChipRow key={`${String(isNarrowed)} ${activeChips.length}`}>
        {!isNarrowed && (
          <Chip
            isSelected
            label={t('documents.filters.all')}
            onPress={() => changeDocumentQuery({ filters: {} })}
          />
        )}
        {activeChips.map(({ label, changes }, index) => (
          <Chip
            key={index}
            isSelected
            isRemovable
            label={label}
            onPress={() => changeFilters(changes)}
          />
        ))}
        {isNarrowed && !isSaved && (
          <Chip
            icon="bookmark-outline"
            label={t('documents.saved.save')}
            onPress={() => setIsNaming(true)}
          />
        )}
        {!isNarrowed &&
          searches.map((search) => (
            <Chip
              key={search.id}
              icon="bookmark-outline"
              label={search.name}
              onPress={() => changeDocumentQuery(search.query)}
            />
          ))}
        {listQuickChips(filters, t).map(({ label, changes }) => (
          <Chip key={label} label={label} onPress={() => changeFilters(changes)} />
        ))}
      </ChipRow>
      {isNaming && (
        <SearchNameDialog
          title={t('documents.saved.save')}
          initialName={[query.text.trim(), ...activeChips.map(({ label }) => label)]
            .filter(Boolean)
            .join(', ')}
          onSubmit={(name) => saveSearch(name, query)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
