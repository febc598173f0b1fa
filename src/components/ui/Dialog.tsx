import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog as PaperDialog } from 'react-native-paper';

import { radii, spacing } from '@/constants/design-tokens';

import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useTheme } from './useTheme';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Buttons with `isFlexible`, the confirming one last. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Visible while it is mounted, which must be inside a Paper Portal. */
export function Dialog({ title, message, onDismiss, actions, children }: DialogProps) {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardHeight();

  return (
    <PaperDialog
      visible
      testID="dialog"
      onDismiss={onDismiss}
      style={[styles.dialog, { borderColor: colors.border, marginBottom: keyboardHeight }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {!!message && <Text tone="secondary">{message}</Text>}
        {children}
        <View className="flex-row flex-wrap-reverse gap-2.5 pt-2">{actions}</View>
      </ScrollView>
    </PaperDialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet, borderWidth: 1, maxHeight: '85%' },
  // Paper gives the first child of a dialog its top margin.
  content: { gap: spacing.gap, paddingHorizontal: 20, paddingBottom: 20 },
});
