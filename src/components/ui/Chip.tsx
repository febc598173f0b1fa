import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/design-tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a cross and announces that `onPress` removes the chip. */
  isRemovable?: boolean;
}

export function Chip({ label, onPress, icon, isSelected = false, isRemovable }: ChipProps) {
  const { t } = useTranslation();
  const maxWidth = useWindowDimensions().width - spacing.page * 2;
  const tone = isSelected ? 'onPrimary' : 'default';
  const surfaceClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';

  return (
    <Touchable
      accessibilityLabel={isRemovable ? t('common.removeItem', { label }) : label}
      aria-selected={isSelected}
      className="min-w-touch-target py-1"
      onPress={onPress}
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${surfaceClass}`}
        style={{ maxWidth }}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="captionStrong" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={15} tone={tone} />}
      </View>
    </Touchable>
  );
}
