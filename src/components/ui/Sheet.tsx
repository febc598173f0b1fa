import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { backdropColor, radii, spacing } from '@/constants/design-tokens';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { useTheme } from './useTheme';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  /** A swipe cannot be refused, so disable it while `onClose` asks for a confirmation. */
  isSwipeToCloseEnabled?: boolean;
}

export function Sheet({
  isOpen,
  onClose,
  isSwipeToCloseEnabled = true,
  ...contentProps
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  // The backdrop remounts whenever its render function changes, so it reads onClose from a ref.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onCloseRef.current();
      return true;
    });

    return () => {
      backSubscription.remove();
      Keyboard.dismiss();
      // Dismissing a modal that a swipe has already dismissed stops it from ever presenting again.
      if (isPresentedRef.current) {
        isPresentedRef.current = false;
        modal?.dismiss();
      }
    };
  }, [isOpen]);

  const handleDismiss = useCallback(() => {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onCloseRef.current();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior="none"
        style={[props.style, styles.backdrop]}
      >
        <Pressable
          role="button"
          accessibilityLabel={t('common.close')}
          style={StyleSheet.absoluteFill}
          onPress={() => onCloseRef.current()}
        />
      </BottomSheetBackdrop>
    ),
    [t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.gap}
      enablePanDownToClose={isSwipeToCloseEnabled}
      backdropComponent={renderBackdrop}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.borderStrong }]}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} />
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: backdropColor },
  background: { borderRadius: radii.sheet, borderTopWidth: 1 },
  handle: { width: 38, height: 5 },
});
