import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecentSearches } from '@/hooks/documents/useRecentSearches';
import { useSavedSearches } from '@/hooks/documents/useSavedSearches';
import type { DocumentQuery, SavedSearch } from '@/services/search/search.types';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { SearchNameDialog } from './SearchNameDialog';

export function SearchSuggestions({
  onApply,
}: {
  onApply: (query: Partial<DocumentQuery>) => void;
}) {
  const { t } = useTranslation();
  const { texts, clearRecentSearches } = useRecentSearches();
  const { searches, renameSearch, deleteSearch } = useSavedSearches();
  const [renamedSearch, setRenamedSearch] = useState<SavedSearch | null>(null);

  return (
    <>
      {texts.length === 0 ? (
        <Text variant="caption" tone="secondary" className="px-1">
          {t('documents.search.hint')}
        </Text>
      ) : (
        <>
          <SectionHeader
            title={t('documents.recent.title')}
            action={{ label: t('common.clear'), onPress: clearRecentSearches }}
          />
          <ChipRow isWrapping>
            {texts.map((text) => (
              <Chip key={text} icon="time-outline" label={text} onPress={() => onApply({ text })} />
            ))}
          </ChipRow>
        </>
      )}
      {searches.length > 0 && (
        <>
          <SectionHeader title={t('documents.saved.title')} />
          <ListGroup>
            {searches.map((search) => (
              <View key={search.id} className="flex-row items-center pr-1">
                <View className="flex-1">
                  <ListRow
                    icon="bookmark-outline"
                    title={search.name}
                    titleLineCount={2}
                    onPress={() => onApply(search.query)}
                  />
                </View>
                <IconButton
                  variant="plain"
                  tone="secondary"
                  icon="create-outline"
                  accessibilityLabel={t('documents.saved.rename', { name: search.name })}
                  onPress={() => setRenamedSearch(search)}
                />
                <IconButton
                  variant="plain"
                  tone="secondary"
                  icon="trash-outline"
                  accessibilityLabel={t('documents.saved.delete', { name: search.name })}
                  onPress={() => deleteSearch(search)}
                />
              </View>
            ))}
          </ListGroup>
        </>
      )}
      {renamedSearch && (
        <SearchNameDialog
          title={t('documents.saved.renameTitle')}
          initialName={renamedSearch.name}
          searchId={renamedSearch.id}
          onSubmit={(name) => renameSearch(renamedSearch.id, name)}
          onClose={() => setRenamedSearch(null)}
        />
      )}
    </>
  );
}
