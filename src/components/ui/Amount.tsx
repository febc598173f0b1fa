import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { typography } from '@/constants/design-tokens';
import { useFormatters } from '@/hooks/useFormatters';

import { Text } from './Text';

const DECIMAL_PART_SCALE = 0.62;
const MAX_SCALE = 1.4;
/** An upper bound for the mean glyph width of an amount in Inter ExtraBold, in em. */
const GLYPH_WIDTH = 0.62;

/** The page margin plus a summary card's padding, which sizes the frame before the first layout. */
const CARD_INSET = 38;

interface AmountProps {
  cents: number;
  currency?: string;
}

/** Shrinks to fit one line. `adjustsFontSizeToFit` is unreliable with nested text on Android. */
export function Amount({ cents, currency }: AmountProps) {
  const { integerPart, decimalPart } = useFormatters().formatMoneyParts(cents, currency);
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const estimatedWidth = windowWidth - CARD_INSET * 2;
  const [availableWidth, setAvailableWidth] = useState(estimatedWidth);

  const { fontSize, lineHeight, letterSpacing } = typography.display;
  const glyphCount = integerPart.length + decimalPart.length * DECIMAL_PART_SCALE;
  const scale = Math.min(
    fontScale,
    MAX_SCALE,
    availableWidth / (glyphCount * GLYPH_WIDTH * fontSize),
  );
  const getScaledStyle = (partScale: number) => ({
    fontSize: fontSize * scale * partScale,
    letterSpacing: letterSpacing * scale * partScale,
    lineHeight: lineHeight * scale,
  });

  return (
    <View
      className="w-full"
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || estimatedWidth)}
    >
      <Text variant="display" isTabular allowFontScaling={false} style={getScaledStyle(1)}>
        {integerPart}
        <Text
          variant="display"
          tone="secondary"
          allowFontScaling={false}
          style={getScaledStyle(DECIMAL_PART_SCALE)}
        >
          {decimalPart}
        </Text>
      </Text>
    </View>
  );
}
