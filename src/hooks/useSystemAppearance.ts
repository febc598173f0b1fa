import { useEffect } from 'react';

import { useTheme } from '@/components/ui/useTheme';

import { usePlatform, usePreference } from './useServices';

/** Extends the app's appearance setting to what the system draws for the app. */
export function useSystemAppearance(): void {
  const { device } = usePlatform();
  const appearance = usePreference((preferences) => preferences.appearance);
  const backgroundColor = useTheme().colors.background;

  useEffect(
    () => device.setAppearance(appearance, backgroundColor),
    [device, appearance, backgroundColor],
  );
}
