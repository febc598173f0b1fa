import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { DISCLAIMER_VERSION } from '@/services/legal/disclaimer';

import { usePreference, useRootServices } from '../useServices';

export function useOnboarding() {
  const { archiveService, preferenceService, platform } = useRootServices();
  const hasArchive = useStore(archiveService.store, ({ status }) => status === 'open');
  const acceptedVersion = usePreference((preferences) => preferences.acceptedDisclaimer?.version);

  const acceptance = useMutation({
    async mutationFn() {
      const acceptedAt = platform.clock.getNow().toISOString();
      await preferenceService.updatePreferences({
        acceptedDisclaimer: { version: DISCLAIMER_VERSION, acceptedAt },
      });
      // A failure here becomes the archive's state, which has a screen of its own.
      await archiveService.createArchive();
    },
  });

  return {
    hasArchive,
    isDisclaimerUpdated: acceptedVersion !== undefined && acceptedVersion !== DISCLAIMER_VERSION,
    isAccepting: acceptance.isPending,
    hasFailed: acceptance.isError,
    acceptDisclaimer: () => acceptance.mutate(),
  };
}
