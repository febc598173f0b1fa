import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconButton } from '../ui/IconButton';

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="settings-outline"
      accessibilityLabel={t('common.tabs.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
