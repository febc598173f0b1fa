import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import {
  backdropColor,
  darkColors,
  fonts,
  inverseColors,
  lightColors,
  type Colors,
} from '@/constants/design-tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  navigationTheme: NavigationTheme;
  paperTheme: MD3Theme;
}

function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    // Android falls back to the system font when a weight is combined with a one-weight family.
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.surfaceMuted,
      onPrimaryContainer: colors.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      // The date picker lowers the opacity of this colour, and textSecondary would lose its contrast.
      onSurfaceVariant: colors.text,
      inverseSurface: colors.primary,
      inverseOnSurface: colors.onPrimary,
      inversePrimary: colors.onPrimary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: backdropColor,
      elevation: { ...baseTheme.colors.elevation, level3: colors.surface },
    },
  };
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  return {
    colors,
    isDark,
    paperTheme: createPaperTheme(colors, isDark),
    navigationTheme: {
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
export const inverseTheme = createTheme(inverseColors, true);
