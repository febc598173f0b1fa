import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Statement } from '@/components/legal/Statement';
import { OnboardingHero } from '@/components/onboarding/OnboardingHero';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import type { ScreenProps } from '@/navigation/navigation.types';

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { hasArchive, isDisclaimerUpdated, isAccepting, hasFailed, acceptDisclaimer } =
    useOnboarding();

  // Accept scrolls with the content, so on a small screen it is reached only past the disclaimer.
  return (
    <Screen>
      <OnboardingHero />
      {isDisclaimerUpdated && <Banner {...t('onboarding.updated', { returnObjects: true })} />}
      {hasArchive && !isDisclaimerUpdated && (
        <Banner tone="success" {...t('onboarding.archiveReady', { returnObjects: true })} />
      )}
      <View className="gap-3 py-1">
        <Statement
          icon="lock-closed-outline"
          {...t('onboarding.localFirst', { returnObjects: true })}
        />
        <Statement
          icon="eye-off-outline"
          {...t('onboarding.noAdvertising', { returnObjects: true })}
        />
        <Statement
          icon="information-circle-outline"
          {...t('legal.disclaimer', { returnObjects: true })}
        />
      </View>
      {hasFailed && <Banner tone="danger" message={t('onboarding.failed')} />}
      <View className="gap-1">
        <Button label={t('onboarding.accept')} isLoading={isAccepting} onPress={acceptDisclaimer} />
        <View className="flex-row flex-wrap justify-center">
          <Button
            variant="text"
            label={t('legal.title')}
            onPress={() => navigation.navigate('LegalNotes')}
          />
          {!hasArchive && (
            <Button
              variant="text"
              label={t('settings.importBackup')}
              isDisabled={isAccepting}
              onPress={() => navigation.navigate('ImportBackup')}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
