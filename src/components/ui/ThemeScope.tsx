import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Theme } from './themes';
import { ThemeContext } from './useTheme';

interface ThemeScopeProps {
  theme: Theme;
  className: string;
  children: ReactNode;
}

/** Applies `theme` to both `useTheme()` and the NativeWind colour classes of its children. */
export function ThemeScope({ theme, className, children }: ThemeScopeProps) {
  const colorVariables = useMemo(() => vars(theme.colors), [theme]);
  return (
    <ThemeContext value={theme}>
      <View className={className} style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
