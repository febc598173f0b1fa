import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DifferenceRow } from '@/services/invoices/comparison-view';

import { LeadingIcon } from '../ui/LeadingIcon';
import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';

export function DifferenceItem({ label, currentValue, copyValue, isIban }: DifferenceRow) {
  const { t } = useTranslation();
  const { isNarrow } = useTextLayout();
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
      <View className={`gap-x-1.5 ${isNarrow ? '' : 'flex-row'}`}>
        <Text className={isNarrow ? '' : 'flex-1'}>{currentValue}</Text>
        <View className={`flex-row gap-1.5 ${isNarrow ? '' : 'shrink grow basis-5'}`}>
          <LeadingIcon textVariant="bodyStrong" name="arrow-forward" size={14} tone="secondary" />
          <Text variant="bodyStrong" tone={isIban ? 'warning' : 'default'} className="flex-1">
            {copyValue}
          </Text>
        </View>
      </View>
    </View>
  );
}
