import Ionicons from '@expo/vector-icons/Ionicons';

import { TONE_COLORS, type Tone } from './tones';
import { useTheme } from './useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Only for an icon whose meaning no nearby text states. */
  accessibilityLabel?: string;
}

export function Icon({ name, size = 20, tone = 'default', accessibilityLabel }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[TONE_COLORS[tone]]}
      role="img"
      accessibilityLabel={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
    />
  );
}
