import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type Ref } from 'react';

import { AppLockGate } from '@/components/lock/AppLockGate';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useTheme } from '@/components/ui/useTheme';
import { useArchiveQueryClient } from '@/hooks/useArchiveQueryClient';
import { ServicesContext, usePreference } from '@/hooks/useServices';
import { useSystemAppearance } from '@/hooks/useSystemAppearance';
import type { ArchiveState } from '@/services/archive/archive.service';
import { hasAcceptedDisclaimer } from '@/services/legal/disclaimer';
import { resetArchiveStores } from '@/store/archive-store';

import { getAppStage } from './app-stage';
import { AppErrorBoundary } from './AppErrorBoundary';
import type { RootStackParamList } from './navigation.types';
import { RootNavigator } from './RootNavigator';

interface AppContentProps {
  archive: ArchiveState;
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
}

function ThemedNavigation({ archive, navigationRef }: AppContentProps) {
  const { navigationTheme } = useTheme();
  const stage = getAppStage(archive, usePreference(hasAcceptedDisclaimer));
  useSystemAppearance();
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <RootNavigator stage={stage} />
    </NavigationContainer>
  );
}

export function AppContent({ archive, navigationRef }: AppContentProps) {
  const services = archive.status === 'open' ? archive.services : null;
  const queryClient = useArchiveQueryClient(services);
  const appearance = usePreference((preferences) => preferences.appearance);
  useEffect(() => resetArchiveStores, []);

  // Sheets and dialogs render at ThemeProvider, so the lock and the error boundary enclose it.
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AppLockGate>
          <AppErrorBoundary>
            <ThemeProvider appearance={appearance}>
              <ThemedNavigation archive={archive} navigationRef={navigationRef} />
            </ThemeProvider>
          </AppErrorBoundary>
        </AppLockGate>
      </QueryClientProvider>
    </ServicesContext>
  );
}
