import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { PlanId } from '@/platform/billing';

import { useServices } from '../useServices';
import { useProducts } from './useProducts';
import { useIsPro, type ProDestination } from './useProGate';
import { useRestorePurchases, type RestoreResult } from './useRestorePurchases';

export type PaywallNotice =
  | 'slow'
  | 'unreachable'
  | 'failed'
  | 'pending'
  | 'unconfirmed'
  | Exclude<RestoreResult, 'restored'>;

export function usePaywall(destination: ProDestination | undefined) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { entitlementService, platform } = useServices();
  const { productsState, reloadProducts } = useProducts();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const [wasProOnOpen] = useState(isPro);
  const [planId, setPlanId] = useState<PlanId>('annual');
  const [notice, setNotice] = useState<PaywallNotice | null>(null);

  const leavePaywall = () => {
    if (destination) navigation.replace(destination);
    else navigation.goBack();
  };

  // A purchase, a restore and the approval of a pending purchase all end here.
  const onActivated = useEffectEvent(() => {
    platform.device.playHaptic('success');
    showToast(t('pro.activated'));
    leavePaywall();
  });
  useEffect(() => {
    if (isPro && !wasProOnOpen && isFocused) onActivated();
  }, [isPro, wasProOnOpen, isFocused]);

  const purchase = useMutation({
    mutationFn: (purchasedPlanId: PlanId) => entitlementService.purchasePlan(purchasedPlanId),
    onError: () => setNotice('failed'),
  });
  const { restorePurchases, isRestoring } = useRestorePurchases((result) => {
    if (result !== 'restored') setNotice(result);
  });

  const products = productsState.status === 'ready' ? productsState.products : [];
  const selectedProduct = products.find((product) => product.planId === planId) ?? products.at(0);

  const isSubscribed = isPro && wasProOnOpen;
  const { status } = productsState;
  const storeNotice = status === 'slow' || status === 'unreachable' ? status : null;

  return {
    isSubscribed,
    productsState,
    selectedProduct,
    notice: isSubscribed ? null : (notice ?? storeNotice),
    isPurchasing: purchase.isPending,
    isRestoring,
    selectPlan: setPlanId,
    leavePaywall,

    reloadProducts: () => {
      setNotice(null);
      reloadProducts();
    },

    purchasePlan: (purchasedPlanId: PlanId) => {
      setNotice(null);
      // A callback of the call itself does not run once the user has closed the Paywall.
      purchase.mutate(purchasedPlanId, {
        onSuccess(result) {
          if (result === 'cancelled') navigation.goBack();
          else if (result !== 'purchased') setNotice(result);
        },
      });
    },

    restorePurchases: () => {
      setNotice(null);
      restorePurchases();
    },
  };
}
