import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmProvider';
import { paperSettings } from './paper-settings';
import { darkTheme, lightTheme } from './themes';
import { ThemeScope } from './ThemeScope';
import { ToastProvider } from './ToastProvider';

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Sheets and dialogs render here, so their content reads only the contexts above this provider. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  return (
    <ThemeScope theme={theme} className="flex-1 bg-background">
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paperTheme} settings={paperSettings}>
        <ToastProvider>
          <ConfirmProvider>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </ConfirmProvider>
        </ToastProvider>
      </PaperProvider>
    </ThemeScope>
  );
}
