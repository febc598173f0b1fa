import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkResultsPaidRow } from '@/components/bulk/MarkResultsPaidRow';
import { DocumentListScreen } from '@/components/documents/DocumentListScreen';
import { SortButton } from '@/components/documents/SortButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePreference } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/navigation.types';
import type { DocumentSort } from '@/services/search/search.types';

export function DocumentResultsScreen({ navigation, route }: ScreenProps<'DocumentResults'>) {
  const { t } = useTranslation();
  const { title, overline, filters, sort: requestedSort } = route.params;
  const defaultSort = usePreference((preferences) => preferences.defaultSort);
  const [chosenSort, setChosenSort] = useState<DocumentSort>();
  const sort = chosenSort ?? requestedSort ?? defaultSort;
  const goBack = () => navigation.goBack();

  return (
    <DocumentListScreen
      query={{ text: '', filters, sort }}
      screenHeader={
        <ScreenHeader
          title={title}
          overline={overline}
          onBack={goBack}
          action={<SortButton sort={sort} onChange={setChosenSort} />}
        />
      }
      listHeader={filters.paymentStatuses && <MarkResultsPaidRow filters={filters} />}
      emptyState={
        <EmptyState
          icon="file-tray-outline"
          title={t('documents.results.emptyTitle')}
          message={t('documents.results.emptyMessage')}
        />
      }
    />
  );
}
