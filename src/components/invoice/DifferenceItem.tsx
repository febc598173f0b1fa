import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DifferenceRow } from '@/services/invoices/comparison-view';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function DifferenceItem({ label, currentValue, copyValue, isIban }: DifferenceRow) {
  const { t } = useTranslation();
  const accessibilityLabel = [
    label,
    `${t('invoice.comparison.current')}: ${currentValue}`,
    `${t('invoice.comparison.copy')}: ${copyValue}`,
  ].join('. ');

  return (
    <View accessible accessibilityLabel={accessibilityLabel} className="gap-1 px-4 py-3">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <View className="flex-row gap-1.5">
        <Text className="flex-1">{currentValue}</Text>
        <View className="pt-[3px]">
          <Icon name="arrow-forward" size={14} tone="secondary" />
        </View>
        <Text variant="bodyStrong" tone={isIban ? 'warning' : 'default'} className="flex-1">
          {copyValue}
        </Text>
      </View>
    </View>
  );
}
