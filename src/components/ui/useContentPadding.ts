import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useMemo } from 'react';

import { sizes, spacing } from '@/constants/design-tokens';

import { useBottomInset } from './useBottomInset';

/** Returns a list's `contentContainerStyle`: page margins, clear of the home bar and tab bar. */
export function useContentPadding() {
  const isTabScreen = use(TabBarLayoutContext) !== undefined;
  const paddingBottom = useBottomInset() + (isTabScreen ? sizes.tabBar : 0) + spacing.page;
  return useMemo(() => ({ paddingHorizontal: spacing.page, paddingBottom }), [paddingBottom]);
}
