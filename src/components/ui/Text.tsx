import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { typography } from '@/constants/design-tokens';

import { TONE_COLORS, type Tone } from './tones';
import { useTheme } from './useTheme';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** For amounts and other figures. Inter also widens punctuation, which does not suit prose. */
  isTabular?: boolean;
}

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

// Text that is already large grows less, as it does in both operating systems.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.6,
};
export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  tone = 'default',
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[TONE_COLORS[tone]] },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...props}
    />
  );
}
