import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/hooks/useServices';
import { resetArchiveStores } from '@/store/archive-store';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ThemeProvider } from '../ui/ThemeProvider';
import { ErrorBoundary } from './ErrorBoundary';

function CrashRecovery({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const appearance = usePreference((preferences) => preferences.appearance);

  function restartApp() {
    // The cause can be a cached result or a filter, which would fail the next render too.
    queryClient.clear();
    resetArchiveStores();
    onReset();
  }

  return (
    <ThemeProvider appearance={appearance}>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title={t('settings.crash.title')}
          message={t('settings.crash.message')}
          action={{ icon: 'refresh', label: t('settings.crash.restart'), onPress: restartApp }}
        />
      </Screen>
    </ThemeProvider>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary renderFallback={(reset) => <CrashRecovery onReset={reset} />}>
      {children}
    </ErrorBoundary>
  );
}
