import { createStore } from 'zustand/vanilla';

import { CodedError } from '@/lib/errors';
import type { Entitlement, PlanId, PurchaseResult } from '@/platform/billing';

import type { ServiceContext } from '../service-context';
import {
  isEntitlementActive,
  readCachedEntitlement,
  writeCachedEntitlement,
  type CachedEntitlement,
} from './entitlement-cache';

export const STORE_TIMEOUT_MS = 4000;

export class ProRequiredError extends CodedError<'pro-required'> {}

interface EntitlementState {
  isPro: boolean;
  entitlement: CachedEntitlement | null;
}

export type EntitlementService = ReturnType<typeof createEntitlementService>;

export function createEntitlementService({ platform }: ServiceContext) {
  const { billing, clock, preferenceStorage } = platform;
  const store = createStore<EntitlementState>(() => ({ isPro: false, entitlement: null }));
  const cacheLoad = readCachedEntitlement(preferenceStorage).then(publishEntitlement);
  let requestCount = 0;
  let appliedRequestNumber = 0;

  function publishEntitlement(entitlement: CachedEntitlement | null): boolean {
    const isActive = isEntitlementActive(entitlement, clock.getNow());
    const state = store.getState();
    if (state.isPro !== isActive || state.entitlement !== entitlement) {
      store.setState({ isPro: isActive, entitlement });
    }
    return isActive;
  }

  async function isPro(): Promise<boolean> {
    await cacheLoad;
    return publishEntitlement(store.getState().entitlement);
  }

  async function applyAnswer(answer: Entitlement, requestNumber: number) {
    await cacheLoad;
    // A slow answer from before a purchase must not revoke it.
    if (requestNumber < appliedRequestNumber) return;
    appliedRequestNumber = requestNumber;
    const entitlement = { ...answer, checkedAt: clock.getNow().toISOString() };
    publishEntitlement(entitlement);
    // The answer holds for this session, and the next check writes the cache again.
    await writeCachedEntitlement(preferenceStorage, entitlement).catch(() => undefined);
  }

  /** Never rejects. It stops waiting after `STORE_TIMEOUT_MS`, but a later answer still applies. */
  async function refreshEntitlement(): Promise<boolean> {
    const requestNumber = ++requestCount;
    await new Promise<void>((resolve) => {
      const timeoutId = setTimeout(resolve, STORE_TIMEOUT_MS);
      void billing
        .getEntitlement()
        .then((answer) => applyAnswer(answer, requestNumber))
        // A store error says nothing about PRO, so the cached value stands.
        .catch(() => undefined)
        .then(() => {
          clearTimeout(timeoutId);
          resolve();
        });
    });
    return isPro();
  }

  return {
    /** For rendering. Services use `isPro` and `requirePro`, which also consult the clock. */
    store,

    /** Waits for the cached value only, never for the store. */
    isPro,

    async requirePro(): Promise<void> {
      if (!(await isPro())) throw new ProRequiredError('pro-required', 'isPro is false');
    },

    refreshEntitlement,

    /** `unconfirmed`: the store took the purchase but has not reported the subscription yet. */
    async purchasePlan(planId: PlanId): Promise<PurchaseResult | 'unconfirmed'> {
      // No timeout: the user is in the store's own sheet.
      const result = await billing.purchase(planId);
      if (result !== 'purchased') return result;
      return (await refreshEntitlement()) ? 'purchased' : 'unconfirmed';
    },

    /** Resolves whether PRO is active. No timeout: the store may ask the user to sign in. */
    async restorePurchases(): Promise<boolean> {
      const answer = await billing.restore();
      await applyAnswer(answer, ++requestCount);
      return isPro();
    },
  };
}
