import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` on mount and each time the app becomes active again. */
export function useOnForeground(callback: () => void): void {
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    onForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, []);
}
