import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function InvoiceNotFound({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="document-outline"
      title={t('invoice.notFound.title')}
      message={t('invoice.notFound.message')}
      action={{ label: t('common.close'), onPress: onBack }}
    />
  );
}
