import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  overline?: string;
  action?: ReactNode;
  /** With `onBack` or `onClose` the header is compact; without both it is a tab's large header. */
  onBack?: () => void;
  onClose?: () => void;
}

export function ScreenHeader({ title, overline, action, onBack, onClose }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isCompact = onBack !== undefined || onClose !== undefined;

  return (
    <View className="flex-row items-center gap-3 px-page pb-3 pt-1.5">
      {onBack && (
        <IconButton icon="arrow-back" accessibilityLabel={t('common.back')} onPress={onBack} />
      )}
      {onClose && (
        <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
      )}
      <View className="flex-1 gap-0.5">
        {!!overline && (
          <Text variant="overline" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        {!!title && (
          <Text variant={isCompact ? 'heading' : 'title'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {action && <View className="flex-row items-center gap-2">{action}</View>}
    </View>
  );
}
