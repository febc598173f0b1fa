import { useTranslation } from 'react-i18next';

import { DocumentListScreen } from '@/components/documents/DocumentListScreen';
import { DocumentsSummary } from '@/components/documents/DocumentsSummary';
import { EmptyArchive } from '@/components/documents/EmptyArchive';
import { NoResults } from '@/components/documents/NoResults';
import { SearchControls } from '@/components/documents/SearchControls';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { OwnVatIdSuggestion } from '@/components/settings/OwnVatIdSuggestion';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDocumentsScreen } from '@/hooks/documents/useDocumentsScreen';

export function DocumentsScreen() {
  const { t } = useTranslation();
  const { query, isArchiveEmpty, isSearching, openSearch, closeSearch, recordSearch } =
    useDocumentsScreen();

  const header = (
    <ScreenHeader
      overline={t('documents.overline')}
      title={t('common.tabs.documents')}
      action={<SettingsButton />}
    />
  );

  if (isArchiveEmpty) {
    return (
      <Screen header={header}>
        <EmptyArchive />
      </Screen>
    );
  }

  return (
    <DocumentListScreen
      hasAd
      query={query}
      screenHeader={header}
      listHeader={
        <>
          {!isSearching && <DocumentsSummary />}
          {!isSearching && <OwnVatIdSuggestion />}
          <SearchControls
            query={query}
            isSearching={isSearching}
            onOpen={openSearch}
            onClose={closeSearch}
            onSubmit={recordSearch}
          />
        </>
      }
      emptyState={<NoResults criteria={query} />}
      onOpen={recordSearch}
    />
  );
}
