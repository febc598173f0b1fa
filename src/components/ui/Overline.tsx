import { Text, type TextProps } from './Text';
import { useTextLayout } from './useTextLayout';

const CONDENSED_STYLE = { letterSpacing: 0.4 };

/** An overline for a confined space. It tightens its tracking before it has to wrap. */
export function Overline(
  props: Pick<TextProps, 'children' | 'numberOfLines' | 'maxFontSizeMultiplier'>,
) {
  const { isNarrow } = useTextLayout();
  return (
    <Text variant="overline" tone="secondary" style={isNarrow && CONDENSED_STYLE} {...props} />
  );
}
