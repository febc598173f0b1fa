import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './Text';

const NARROW_WIDTH = 330;
const LARGE_FONT_SCALE = 1.35;

export function useTextLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    /** Large text leaves a wide phone as little room as a narrow one has. */
    isNarrow: width / fontScale < NARROW_WIDTH,
    isLargeText: fontScale >= LARGE_FONT_SCALE,
    /** The factor by which body text is scaled. */
    textScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
}
