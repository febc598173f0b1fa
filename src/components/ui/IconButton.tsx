import { Icon, type IconName } from './Icon';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

const SIZE_CLASSES = {
  default: 'h-touch-target w-touch-target',
  field: 'h-field w-field',
  button: 'h-button w-button',
};

const VARIANT_CLASSES = { outlined: 'border border-border bg-surface', plain: '' };

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  /** `field` and `button` match the height of the control beside it. */
  size?: keyof typeof SIZE_CLASSES;
  tone?: Tone;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  size = 'default',
  tone,
  isActive,
  isDisabled,
}: IconButtonProps) {
  const surfaceClass = isActive ? 'bg-primary' : VARIANT_CLASSES[variant];
  const stateClass = isDisabled ? 'opacity-40' : '';

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isActive}
      disabled={isDisabled}
      className={`items-center justify-center rounded-control ${SIZE_CLASSES[size]} ${surfaceClass} ${stateClass}`}
      onPress={onPress}
    >
      <Icon name={icon} tone={isActive ? 'onPrimary' : tone} />
    </Touchable>
  );
}
