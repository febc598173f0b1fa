import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InverseGradient } from '../ui/InverseGradient';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { inverseTheme } from '../ui/themes';
import { ThemeScope } from '../ui/ThemeScope';

/** Takes the height that the rest of Onboarding leaves. */
export function OnboardingHero() {
  const { t } = useTranslation();
  return (
    <View className="grow overflow-hidden rounded-sheet">
      <InverseGradient />
      <ThemeScope theme={inverseTheme} className="grow justify-between gap-5 p-6">
        <View className="flex-row items-center gap-2.5">
          <Logo />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        <Text variant="title" role="heading">
          {t('onboarding.headline')}
          {'\n'}
          <Text variant="title" tone="success">
            {t('onboarding.headlineEmphasis')}
          </Text>
        </Text>
      </ThemeScope>
    </View>
  );
}
