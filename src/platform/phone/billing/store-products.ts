import { AppState } from 'react-native';

import type { Entitlement, PlanId } from '../../billing';

/** The same in both stores. A Play purchase names no base plan, so each plan is its own product. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'faldone_pro_monthly',
  annual: 'faldone_pro_annual',
};

export const PLAN_IDS: readonly PlanId[] = ['monthly', 'annual'];

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: 'none',
  isTrial: false,
  expiresAt: null,
  isExpiryEstimated: false,
};

const ESTIMATED_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

export interface StoreEvents {
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

export function findPlanId(productIds: readonly string[]): PlanId | undefined {
  return PLAN_IDS.find((planId) => productIds.includes(PRODUCT_IDS[planId]));
}

/** For a subscription that the store calls active without giving a future date. */
export function estimateEntitlement(plan: PlanId, now: Date): Entitlement {
  return {
    isPro: true,
    plan,
    isTrial: false,
    expiresAt: new Date(now.getTime() + ESTIMATED_VALIDITY_MS).toISOString(),
    isExpiryEstimated: true,
  };
}

/** Neither store reports an expiry or a change made in its own app, so a foreground counts too. */
export function subscribeToStore(store: StoreEvents, listener: () => void): () => void {
  const subscriptions = [
    store.addListener('onPurchasesChanged', listener),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Both stores answer with an empty list, and no error, when the products are not published. */
export function assertHasProducts(productCount: number): void {
  if (productCount === 0) {
    throw new Error(`The store has none of productIds ${Object.values(PRODUCT_IDS).join(', ')}`);
  }
}
