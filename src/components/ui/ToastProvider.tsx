import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { fonts, radii, sizes, spacing } from '@/constants/design-tokens';

import { Text } from './Text';
import type { LabeledAction } from './ui.types';
import { useBottomInset } from './useBottomInset';
import { useKeyboardHeight } from './useKeyboardHeight';
import { ToastContext, type ShowToast } from './useToast';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface Toast {
  id: number;
  message: string;
  action?: LabeledAction;
  isVisible: boolean;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = useBottomInset() + (keyboardHeight || sizes.tabBar + spacing.gap);

  const showToast = useCallback<ShowToast>((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action, isVisible: true }));
  }, []);
  const hideToast = useCallback(() => {
    setToast((previous) => previous && { ...previous, isVisible: false });
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          // A new key restarts the timer.
          key={toast.id}
          visible={toast.isVisible}
          duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          action={
            toast.action && {
              label: toast.action.label,
              onPress: () => toast.action?.onPress(),
              labelStyle: styles.actionLabel,
              contentStyle: styles.actionContent,
            }
          }
          accessibilityLiveRegion="none"
          wrapperStyle={{ paddingBottom }}
          style={styles.snackbar}
          onDismiss={hideToast}
        >
          <Text tone="onPrimary">{toast.message}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radii.control, marginHorizontal: spacing.page, marginVertical: 0 },
  actionLabel: { fontFamily: fonts.bold },
  actionContent: { minHeight: sizes.touchTarget },
});
