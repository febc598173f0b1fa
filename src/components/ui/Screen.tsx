import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/design-tokens';

import { useContentPadding } from './useContentPadding';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Pass false when the content is a list, which scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? spacing.gap - insets.bottom : 0}
        style={styles.fill}
      >
        <View style={{ paddingTop: Math.max(insets.top, spacing.gap) }}>{header}</View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              contentPadding,
              footer ? styles.contentAboveFooter : null,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap },
  contentAboveFooter: { paddingBottom: spacing.page },
});
