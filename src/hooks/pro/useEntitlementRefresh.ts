import { useEffect } from 'react';

import { useOnForeground } from '../useOnForeground';
import { useServices } from '../useServices';

// The stores report no event when a subscription runs out while the app stays open.
const REFRESH_INTERVAL_MS = 10 * 60 * 1000;

/** Checks the entitlement at launch, on foreground, on store updates and at intervals. */
export function useEntitlementRefresh(): void {
  const { entitlementService, platform } = useServices();

  useOnForeground(() => void entitlementService.refreshEntitlement());

  useEffect(() => {
    const refreshEntitlement = () => void entitlementService.refreshEntitlement();
    const intervalId = setInterval(refreshEntitlement, REFRESH_INTERVAL_MS);
    const unsubscribe = platform.billing.subscribe(refreshEntitlement);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [entitlementService, platform]);
}
