import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 330;
const LARGE_FONT_SCALE = 1.35;

/** Large text leaves a wide phone as little room as a narrow one has. */
export function useTextLayout() {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_WIDTH, isLargeText: fontScale >= LARGE_FONT_SCALE };
}
