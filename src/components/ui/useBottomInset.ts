import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/design-tokens';

/** Returns the distance that bars and footers keep from the bottom edge of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.gap) + 4;
}
