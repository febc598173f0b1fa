import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { InverseGradient } from '../ui/InverseGradient';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { inverseTheme } from '../ui/themes';
import { ThemeScope } from '../ui/ThemeScope';

/** Below this window height the hero is compact, so that Accept and the links stay in view. */
const COMPACT_HEIGHT = 740;

/** Takes the height that the rest of Onboarding leaves. */
export function OnboardingHero() {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const headlineVariant = isCompact ? 'heading' : 'title';

  return (
    <View className="grow overflow-hidden rounded-sheet">
      <InverseGradient />
      <ThemeScope
        theme={inverseTheme}
        className={`grow justify-between ${isCompact ? 'gap-2 px-5 py-4' : 'gap-5 p-6'}`}
      >
        <View className="flex-row items-center gap-2.5">
          <Logo />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        <Text variant={headlineVariant} role="heading">
          {t('onboarding.headline')}
          {'\n'}
          <Text variant={headlineVariant} tone="success">
            {t('onboarding.headlineEmphasis')}
          </Text>
        </Text>
      </ThemeScope>
    </View>
  );
}
