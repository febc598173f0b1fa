import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export function ProBadge() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-primary px-2.5 py-1">
      <Icon name="lock-closed" size={11} tone="onPrimary" />
      <Text variant="label" tone="onPrimary" maxFontSizeMultiplier={1.5}>
        {t('common.pro')}
      </Text>
    </View>
  );
}
