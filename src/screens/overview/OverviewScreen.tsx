import { useTranslation } from 'react-i18next';

import { OverviewContent } from '@/components/overview/OverviewContent';
import { PeriodPicker } from '@/components/periods/PeriodPicker';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOverview } from '@/hooks/overview/useOverview';
import type { ScreenProps } from '@/navigation/navigation.types';

export function OverviewScreen({ navigation }: ScreenProps<'Overview'>) {
  const { t } = useTranslation();
  const { period, setPeriod, setCurrency, query } = useOverview();

  return (
    <Screen
      header={
        <ScreenHeader
          overline={t('overview.overline')}
          title={t('overview.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
        {(data) => (
          <OverviewContent {...data} onSelectPeriod={setPeriod} onSelectCurrency={setCurrency} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
