import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { radii } from '@/constants/design-tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_COLORS } from './tones';
import { useTheme } from './useTheme';

const VARIANTS = {
  primary: { containerClass: 'bg-primary', tone: 'onPrimary' },
  secondary: { containerClass: 'bg-surface', tone: 'default' },
  text: { containerClass: '', tone: 'default' },
  danger: { containerClass: 'bg-danger-container', tone: 'danger' },
} as const;

/** An alpha of 16%, appended to a `#RRGGBB` colour. */
const RIPPLE_ALPHA = '29';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** 44 points high instead of 52, as a text button always is. */
  isCompact?: boolean;
  /** Shares the free width of a row. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = variant === 'text',
  isFlexible = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const { containerClass, tone } = VARIANTS[variant];
  const contentColor = useTheme().colors[TONE_COLORS[tone]];
  const sizeClass = isCompact ? 'min-h-touch-target px-3' : 'min-h-button px-4';
  const borderClass = variant === 'secondary' ? 'border border-border' : '';

  return (
    <View
      className={`max-w-full overflow-hidden rounded-control ${containerClass}`}
      style={[isFlexible && styles.flexible, isDisabled && styles.disabled]}
    >
      <TouchableRipple
        role="button"
        accessibilityLabel={accessibilityLabel}
        aria-busy={isLoading}
        disabled={isDisabled || isLoading}
        rippleColor={contentColor + RIPPLE_ALPHA}
        style={styles.ripple}
        onPress={() => onPress()}
      >
        <View
          className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${sizeClass} ${borderClass}`}
        >
          {isLoading && <ActivityIndicator size="small" color={contentColor} aria-hidden />}
          {!isLoading && icon && <Icon name={icon} tone={tone} />}
          <Text
            variant={isCompact ? 'bodyStrong' : 'subheading'}
            tone={tone}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.4 },
  ripple: { borderRadius: radii.control },
});
