import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { RowContainer } from './RowContainer';
import { Text } from './Text';

interface KeyValueRowProps {
  label: string;
  value: string;
  /** Makes the row a button that shows the value below its label. */
  onCopy?: () => void;
}

export function KeyValueRow({ label, value, onCopy }: KeyValueRowProps) {
  const { t } = useTranslation();

  if (onCopy) {
    return (
      <RowContainer
        onPress={onCopy}
        accessibilityLabel={t('common.copyValue', { label })}
        accessibilityHint={value}
      >
        <View className="flex-1 gap-0.5">
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
        <Icon name="copy-outline" />
      </RowContainer>
    );
  }

  return (
    <RowContainer>
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-4 gap-y-0.5">
        <Text tone="secondary" className="shrink">
          {label}
        </Text>
        <Text variant="bodyStrong" className="min-w-0 shrink" selectable>
          {value}
        </Text>
      </View>
    </RowContainer>
  );
}
