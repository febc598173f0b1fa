import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/design-tokens';

interface ChipRowProps {
  /** Wraps onto several lines instead of scrolling to the edges of the screen. */
  isWrapping?: boolean;
  children: ReactNode;
}

// The negative vertical margin cancels the padding that enlarges each chip's touch target.
export function ChipRow({ isWrapping, children }: ChipRowProps) {
  if (isWrapping) return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;

  return (
    <View className="-mx-page -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, paddingHorizontal: spacing.page } });
