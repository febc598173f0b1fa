import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

// The real sheet opens and closes through layout events and UI-thread animations, which Jest lacks,
// and the library's own mock renders a closed sheet's content. This one keeps the portal, so content
// that reads a context from below the provider fails here as it does on a phone.

export { ScrollView as BottomSheetScrollView } from 'react-native';

export const BottomSheetModalProvider = PortalProvider;

export const useBottomSheetInternal = () => null;

export function BottomSheetBackdrop({ children }: { children: ReactNode }) {
  return children;
}

interface ModalProps extends Pick<BottomSheetModalProps, 'onDismiss'> {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  backdropComponent: () => ReactNode;
  children: ReactNode;
}

export function BottomSheetModal({
  ref,
  backdropComponent: Backdrop,
  onDismiss,
  children,
}: ModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss?.();
    },
  }));

  if (!isPresented) return null;
  return (
    <Portal>
      <View testID="sheet">
        <Backdrop />
        {children}
      </View>
    </Portal>
  );
}
