import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/hooks/useServices';

import { ListRow } from '../ui/ListRow';
import { useToast } from '../ui/useToast';

export function ManageSubscriptionRow() {
  const { t } = useTranslation();
  const { billing } = usePlatform();
  const showToast = useToast();

  const openManagement = () => {
    billing.openSubscriptionManagement().catch(() => showToast(t('pro.manageFailed')));
  };

  return (
    <ListRow hasChevron icon="card-outline" title={t('pro.manage')} onPress={openManagement} />
  );
}
