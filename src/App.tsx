import '../global.css';

import type { NavigationContainerRef } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type Ref } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppFonts } from './components/ui/useAppFonts';
import { RootServicesContext } from './hooks/useServices';
import { i18n } from './locales/i18n';
import { AppContent } from './navigation/AppContent';
import type { RootStackParamList } from './navigation/navigation.types';
import type { Platform } from './platform/platform';
import { getRootServices } from './services/root-services';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  platform: Platform;
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
}

export function App({ platform, navigationRef }: AppProps) {
  const rootServices = getRootServices(platform);
  const { archiveService, preferenceService } = rootServices;
  const archive = useStore(archiveService.store);
  const language = useStore(preferenceService.store, () => preferenceService.getLanguage());
  const isReady = useAppFonts() && archive.status !== 'closed';

  useEffect(() => {
    void archiveService.openArchive();
    // Plaintext that the last run shared or viewed goes now; what fails to go, goes next time.
    platform.files.clearCache().catch(() => undefined);
  }, [archiveService, platform]);

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <RootServicesContext value={rootServices}>
            {isReady && (
              // The key discards every screen, query and sheet of an archive that is replaced.
              <AppContent
                key={archive.status === 'open' ? archive.archiveId : null}
                archive={archive}
                navigationRef={navigationRef}
              />
            )}
          </RootServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
