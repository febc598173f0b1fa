import { createContext, use } from 'react';

import type { LabeledAction } from './ui.types';

/** Replaces the toast that is showing. */
export type ShowToast = (message: string, action?: LabeledAction) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ThemeProvider ancestor');
  return showToast;
}
