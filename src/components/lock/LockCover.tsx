import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { InverseGradient } from '../ui/InverseGradient';
import { Logo } from '../ui/Logo';
import { inverseTheme } from '../ui/themes';
import { ThemeScope } from '../ui/ThemeScope';
import { useBottomInset } from '../ui/useBottomInset';

export function LockCover({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  return (
    <ThemeScope theme={inverseTheme} className="flex-1">
      <StatusBar style="light" />
      <InverseGradient />
      <EmptyState
        illustration={<Logo size={72} />}
        title={t('lock.title')}
        message={t('lock.message')}
      />
      <View className="px-page" style={{ paddingBottom: useBottomInset() }}>
        <Button icon="lock-open-outline" label={t('lock.unlock')} onPress={onUnlock} />
      </View>
    </ThemeScope>
  );
}
