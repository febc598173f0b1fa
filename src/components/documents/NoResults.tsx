import { useTranslation } from 'react-i18next';

import { hasFilters } from '@/services/search/filter-rules';
import type { DocumentCriteria } from '@/services/search/search.types';
import { changeDocumentQuery } from '@/store/document-query.store';

import { EmptyState } from '../ui/EmptyState';

export function NoResults({ criteria }: { criteria: DocumentCriteria }) {
  const { t } = useTranslation();
  const text = criteria.text.trim();
  const isFiltered = hasFilters(criteria.filters);
  const textMessageKey = isFiltered ? 'noMatchBoth' : 'noMatchText';
  return (
    <EmptyState
      icon="search-outline"
      title={t('documents.results.noMatchTitle')}
      message={t(`documents.results.${text ? textMessageKey : 'noMatchFilters'}`, { text })}
      action={
        isFiltered
          ? {
              label: t('documents.results.clearFilters'),
              onPress: () => changeDocumentQuery({ filters: {} }),
            }
          : {
              label: t('documents.results.showAll'),
              onPress: () => changeDocumentQuery({ text: '' }),
            }
      }
    />
  );
}
