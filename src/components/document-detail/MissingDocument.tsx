import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function MissingDocument() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trash-outline"
      title={t('documentDetail.missing.title')}
      message={t('documentDetail.missing.message')}
    />
  );
}
