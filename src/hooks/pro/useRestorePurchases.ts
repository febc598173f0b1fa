import { useMutation } from '@tanstack/react-query';

import { useServices } from '../useServices';

export type RestoreResult = 'restored' | 'nothing-to-restore' | 'restore-failed';

export function useRestorePurchases(onResult: (result: RestoreResult) => void) {
  const { entitlementService } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => entitlementService.restorePurchases(),
    onSuccess: (isPro) => onResult(isPro ? 'restored' : 'nothing-to-restore'),
    onError: () => onResult('restore-failed'),
  });
  return { restorePurchases: () => mutate(), isRestoring: isPending };
}
