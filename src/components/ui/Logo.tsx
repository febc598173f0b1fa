import Svg, { Path } from 'react-native-svg';

import { useTheme } from './useTheme';

/** A binder's spine whose left edge is at `x`, with its finger hole cut out. */
const createBinderPath = (x: number) =>
  `M${x + 3} 4h6a3 3 0 0 1 3 3v34a3 3 0 0 1-3 3h-6a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3z` +
  'm3 28.5a2.5 2.5 0 0 0 0 5a2.5 2.5 0 0 0 0-5z';

export function Logo({ size = 36 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={createBinderPath(1)} fill={colors.text} fillRule="evenodd" />
      <Path d={createBinderPath(15)} fill={colors.textSecondary} fillRule="evenodd" />
      <Path
        d={createBinderPath(35)}
        fill={colors.success}
        fillRule="evenodd"
        transform="rotate(-9 35 44)"
      />
    </Svg>
  );
}
