import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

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

/**
 * Visible while it is mounted, which must be inside a Paper Portal. It uses Paper's Modal because
 * Paper's Dialog cannot translate the label of its backdrop.
 */
export function Dialog({ title, message, onDismiss, actions, children }: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardHeight();

  return (
    <Modal
      overlayAccessibilityLabel={t('common.close')}
      visible
      testID="dialog"
      onDismiss={onDismiss}
      style={{ paddingBottom: keyboardHeight }}
      contentContainerStyle={[
        styles.dialog,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {!!message && <Text tone="secondary">{message}</Text>}
        {children}
        <View className="flex-row flex-wrap-reverse gap-2.5 pt-2">{actions}</View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    maxHeight: '90%',
    marginHorizontal: spacing.page,
  },
  content: { gap: spacing.gap, padding: 20 },
});
