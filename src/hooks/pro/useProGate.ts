import { useStore } from 'zustand';

import type { RootStackParamList } from '@/navigation/navigation.types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useServices } from '../useServices';

export type ProDestination = NonNullable<NonNullable<RootStackParamList['Paywall']>['destination']>;

/** Needs no navigation context, so it also works inside a Sheet. */
export function useIsPro(): boolean {
  return useStore(useServices().entitlementService.store, (state) => state.isPro);
}

export function useProGate() {
  const navigation = useAppNavigation();
  const isPro = useIsPro();

  return {
    isPro,

    /** Runs `action` now for a subscriber and opens the Paywall for anyone else. */
    withPro: (action: () => void): void => {
      if (isPro) action();
      else navigation.navigate('Paywall');
    },

    /** Opens a PRO screen, through the Paywall when needed. */
    openPro: (destination: ProDestination): void => {
      if (isPro) navigation.navigate(destination);
      else navigation.navigate('Paywall', { destination });
    },
  };
}
