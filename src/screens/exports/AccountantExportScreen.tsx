import { useTranslation } from 'react-i18next';

import { PeriodTotalsCard } from '@/components/exports/PeriodTotalsCard';
import { ZipContents } from '@/components/exports/ZipContents';
import { ShortDisclaimer } from '@/components/legal/ShortDisclaimer';
import { PeriodPicker } from '@/components/periods/PeriodPicker';
import { Banner } from '@/components/ui/Banner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useAccountantExport } from '@/hooks/exports/useAccountantExport';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPeriod } from '@/lib/periods';
import type { ScreenProps } from '@/navigation/navigation.types';

export function AccountantExportScreen({ navigation }: ScreenProps<'AccountantExport'>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { period, setPeriod, totalsQuery, runningExport, ...accountantExport } =
    useAccountantExport();

  return (
    <Screen
      header={
        <ScreenHeader
          overline={t('exports.accountant.overline')}
          title={t('exports.accountant.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <BottomActionBar direction="row">
          {runningExport ? (
            <TaskProgress
              label={t('exports.accountant.preparing', {
                period: formatPeriod(runningExport.period, t, formatters),
              })}
              progress={runningExport.progress}
              onStop={accountantExport.cancelExport}
            />
          ) : (
            <Button
              isFlexible
              icon="share-outline"
              label={t('exports.accountant.export')}
              isDisabled={!accountantExport.canExport}
              onPress={accountantExport.exportPeriod}
            />
          )}
        </BottomActionBar>
      }
    >
      <PeriodPicker period={period} onChange={setPeriod} />
      <QueryBoundary query={totalsQuery} skeleton={<DetailSkeleton />}>
        {(groupTotals) =>
          groupTotals.length === 0 ? (
            <EmptyState
              icon="file-tray-outline"
              title={t('exports.accountant.empty.title')}
              message={t('exports.accountant.empty.message')}
            />
          ) : (
            <>
              <PeriodTotalsCard period={period} groupTotals={groupTotals} />
              {accountantExport.isOwnVatIdMissing && (
                <Banner
                  tone="warning"
                  message={t('exports.accountant.ownVatId.message')}
                  action={{
                    label: t('exports.accountant.ownVatId.action'),
                    onPress: () => navigation.navigate('OwnVatId'),
                  }}
                />
              )}
              <ZipContents />
              <ShortDisclaimer />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
