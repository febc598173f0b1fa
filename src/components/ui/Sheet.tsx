import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { backdropColor, spacing } from '@/constants/design-tokens';

import { SheetContent, type SheetContentProps } from './SheetContent';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  /** A swipe cannot be refused, so disable it while `onClose` asks for a confirmation. */
  isSwipeToCloseEnabled?: boolean;
}

/** Keeps VoiceOver's focus off the screen behind the sheet. */
function SheetContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

// The library's own background and handle announce English labels that cannot be translated.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View pointerEvents="none" style={style}>
      <View className="-mx-px flex-1 rounded-t-sheet border border-b-0 border-border bg-background" />
    </View>
  );
}

function SheetHandle() {
  return (
    <View className="items-center pb-1.5 pt-2.5">
      <View className="h-[5px] w-10 rounded-full bg-border-strong" />
    </View>
  );
}

export function Sheet({
  isOpen,
  onClose,
  isSwipeToCloseEnabled = true,
  ...contentProps
}: SheetProps) {
  const { t } = useTranslation();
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
      containerComponent={SheetContainer}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} />
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: backdropColor },
});
