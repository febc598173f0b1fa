import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { fonts } from '@/constants/design-tokens';

import { Text, type TextProps } from './Text';
import { useTheme } from './useTheme';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** String offsets with an exclusive end, in any order. They may overlap. */
  ranges: readonly { start: number; end: number }[];
}

export function HighlightedText({ text, ranges, ...textProps }: HighlightedTextProps) {
  const { colors } = useTheme();
  const highlightStyle = {
    fontFamily: fonts.semiBold,
    color: colors.warning,
    backgroundColor: colors.warningContainer,
  };

  const segments: ReactNode[] = [];
  let offset = 0;
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const start = Math.max(range.start, offset);
    if (range.end <= start) continue;
    segments.push(
      text.slice(offset, start),
      <NativeText key={start} style={highlightStyle}>
        {text.slice(start, range.end)}
      </NativeText>,
    );
    offset = range.end;
  }

  return (
    <Text {...textProps}>
      {segments}
      {text.slice(offset)}
    </Text>
  );
}
