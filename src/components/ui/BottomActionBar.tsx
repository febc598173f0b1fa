import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './useBottomInset';

interface BottomActionBarProps {
  /** A column stretches its buttons. In a row, buttons with `isFlexible` share the width. */
  direction?: 'column' | 'row';
  children: ReactNode;
}

export function BottomActionBar({ direction = 'column', children }: BottomActionBarProps) {
  const directionClass = direction === 'row' ? 'flex-row flex-wrap items-center' : '';
  return (
    <View
      className={`gap-2.5 border-t border-border bg-background px-page pt-3 ${directionClass}`}
      style={{ paddingBottom: useBottomInset() }}
    >
      {children}
    </View>
  );
}
