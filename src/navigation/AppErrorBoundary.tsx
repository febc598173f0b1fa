import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ErrorBoundary } from '@/components/recovery/ErrorBoundary';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useTheme } from '@/components/ui/useTheme';
import { usePreference } from '@/hooks/useServices';
import { ExportBackupScreen } from '@/screens/backup/ExportBackupScreen';
import { CrashScreen } from '@/screens/recovery/CrashScreen';

import type { RootStackParamList } from './navigation.types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** It mounts no tab, so a backup stays within reach when Documents fails at every launch. */
function CrashNavigator({ onReset }: { onReset: () => void }) {
  const { navigationTheme } = useTheme();
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Crash">
          {(screenProps) => <CrashScreen {...screenProps} onReset={onReset} />}
        </Stack.Screen>
        <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const appearance = usePreference((preferences) => preferences.appearance);
  const renderFallback = (reset: () => void) => (
    <ThemeProvider appearance={appearance}>
      <CrashNavigator onReset={reset} />
    </ThemeProvider>
  );
  return <ErrorBoundary renderFallback={renderFallback}>{children}</ErrorBoundary>;
}
