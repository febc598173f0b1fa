import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Overline } from './Overline';
import { Text } from './Text';

/** The header does not scroll, so it must leave the height to the content. */
const MAX_TEXT_SCALE = 1.3;

interface ScreenHeaderProps {
  title?: string;
  titleLineCount?: number;
  overline?: string;
  action?: ReactNode;
  /** With `onBack` or `onClose` the header is compact; without both it is a tab's large header. */
  onBack?: () => void;
  onClose?: () => void;
}

export function ScreenHeader({
  title,
  titleLineCount = 2,
  overline,
  action,
  onBack,
  onClose,
}: ScreenHeaderProps) {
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
          <Overline numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {overline}
          </Overline>
        )}
        {!!title && (
          <Text
            variant={isCompact ? 'heading' : 'title'}
            role="heading"
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      {action && <View className="flex-row items-center gap-2">{action}</View>}
    </View>
  );
}
