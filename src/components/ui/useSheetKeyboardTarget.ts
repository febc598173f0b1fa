import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { BlurEvent, FocusEvent } from 'react-native';

/**
 * A sheet moves above the keyboard only for an input that registers as its keyboard target. These
 * are the handlers that the library documents for custom inputs; outside a sheet they do nothing.
 */
export function useSheetKeyboardTarget() {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  return {
    registerTarget: ({ nativeEvent: { target } }: FocusEvent) => {
      keyboardState?.set({ ...keyboardState.get(), target });
    },
    unregisterTarget: ({ nativeEvent: { target } }: BlurEvent) => {
      const state = keyboardState?.get();
      if (state?.target === target) keyboardState?.set({ ...state, target: undefined });
    },
  };
}
