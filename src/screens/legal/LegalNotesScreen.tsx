import { useTranslation } from 'react-i18next';

import { DisclaimerCard } from '@/components/legal/DisclaimerCard';
import { StatementSection } from '@/components/legal/StatementSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { usePlatform } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/navigation.types';

export function LegalNotesScreen({ navigation }: ScreenProps<'LegalNotes'>) {
  const { t } = useTranslation();
  const { appVersion } = usePlatform().device;
  const scope = t('legal.scope', { returnObjects: true });
  const subscription = t('legal.subscription', { returnObjects: true });

  return (
    <Screen header={<ScreenHeader title={t('legal.title')} onBack={navigation.goBack} />}>
      <DisclaimerCard />
      <StatementSection
        title={scope.title}
        statements={[
          { icon: 'receipt-outline', ...scope.invoices },
          { icon: 'shield-checkmark-outline', ...scope.signatures },
        ]}
      />
      <StatementSection
        title={subscription.title}
        statements={[
          { icon: 'card-outline', ...subscription.payment },
          { icon: 'gift-outline', ...subscription.trial },
          { icon: 'close-circle-outline', ...subscription.cancellation },
        ]}
      />
      <SectionHeader title={t('settings.sections.about')} />
      <ListGroup>
        <ListRow
          icon="eye-off-outline"
          title={t('privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="code-slash-outline"
          title={t('legal.licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('legal.appVersion')}
          value={appVersion}
        />
      </ListGroup>
    </Screen>
  );
}
