import { useTranslation } from 'react-i18next';

import { StatementSection } from '@/components/legal/StatementSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/navigation.types';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const { storage, ads, network, sharing } = t('privacy.sections', { returnObjects: true });

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} onBack={navigation.goBack} />}>
      <SummaryCard overline={t('privacy.summary.overline')}>
        <Text variant="heading">{t('privacy.summary.title')}</Text>
        <Text tone="secondary">{t('privacy.summary.text')}</Text>
      </SummaryCard>
      <StatementSection
        title={storage.title}
        statements={[
          { icon: 'lock-closed-outline', ...storage.archive },
          { icon: 'key-outline', ...storage.keys },
          { icon: 'options-outline', ...storage.preferences },
          { icon: 'hourglass-outline', ...storage.cache },
          { icon: 'notifications-outline', ...storage.reminders },
        ]}
      />
      <StatementSection title={ads.title} statements={[{ icon: 'eye-off-outline', ...ads.slot }]} />
      <StatementSection
        title={network.title}
        statements={[
          { icon: 'mail-outline', ...network.mail },
          { icon: 'card-outline', ...network.store },
        ]}
      />
      <StatementSection
        title={sharing.title}
        statements={[
          { icon: 'share-outline', ...sharing.files },
          { icon: 'calendar-outline', ...sharing.otherApps },
        ]}
      />
    </Screen>
  );
}
