import { useTranslation } from 'react-i18next';

import { OwnVatIdForm } from '@/components/settings/OwnVatIdForm';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOwnVatId } from '@/hooks/settings/useOwnVatId';
import type { ScreenProps } from '@/navigation/navigation.types';

export function OwnVatIdScreen({ navigation }: ScreenProps<'OwnVatId'>) {
  const { t } = useTranslation();
  const query = useOwnVatId();

  return (
    <Screen header={<ScreenHeader title={t('settings.vatId.title')} onBack={navigation.goBack} />}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(vatId) => <OwnVatIdForm savedVatId={vatId} />}
      </QueryBoundary>
    </Screen>
  );
}
