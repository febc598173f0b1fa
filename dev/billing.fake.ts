import { addDays, addMonths } from 'date-fns';

import { createFormatters } from '@/lib/format';
import { resolveDeviceLanguage } from '@/locales/i18n';
import type { Billing, Entitlement, PlanId } from '@/platform/billing';
import type { Clock } from '@/platform/clock';
import type { Device } from '@/platform/device';

import { createListeners } from './listeners';

export const BILLING_OUTCOMES = ['success', 'cancelled', 'pending', 'slow', 'offline'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

const SLOW_DELAY_MS = 5000;
const TRIAL_DAY_COUNT = 30;
const MONTH_COUNT_BY_PLAN = { monthly: 1, annual: 12 };
const PRODUCTS = [
  { planId: 'monthly', priceCents: 399, currency: 'EUR' },
  { planId: 'annual', priceCents: 2999, currency: 'EUR' },
] as const;
const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  plan: 'none',
  isTrial: false,
  expiresAt: null,
  isExpiryEstimated: false,
};

export interface FakeBilling extends Billing {
  /** `slow` and `offline` affect every call; `cancelled` and `pending` only `purchase`. */
  outcome: BillingOutcome;
  hasUsedTrial: boolean;
  managementOpenCount: number;
  /** Starts a subscription outside the app, as the approval of a pending purchase does. */
  activate(planId: PlanId): void;
  expire(): void;
}

export function createFakeBilling(
  device: Pick<Device, 'getLanguageCodes'>,
  clock: Clock = { getNow: () => new Date() },
): FakeBilling {
  const listeners = createListeners<[]>();
  let subscription: { plan: PlanId; isTrial: boolean; expiresAt: Date } | null = null;

  async function connectToStore() {
    if (billing.outcome === 'offline') throw new Error('billing outcome is offline');
    if (billing.outcome === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    }
  }

  function startSubscription(plan: PlanId) {
    const isTrial = !billing.hasUsedTrial;
    const expiresAt = isTrial
      ? addDays(clock.getNow(), TRIAL_DAY_COUNT)
      : addMonths(clock.getNow(), MONTH_COUNT_BY_PLAN[plan]);
    subscription = { plan, isTrial, expiresAt };
    billing.hasUsedTrial = true;
  }

  async function getEntitlement(): Promise<Entitlement> {
    await connectToStore();
    if (!subscription || subscription.expiresAt <= clock.getNow()) return FREE_ENTITLEMENT;
    const { plan, isTrial, expiresAt } = subscription;
    return { ...FREE_ENTITLEMENT, isPro: true, plan, isTrial, expiresAt: expiresAt.toISOString() };
  }

  const billing: FakeBilling = {
    outcome: 'success',
    hasUsedTrial: false,
    managementOpenCount: 0,
    async getProducts() {
      await connectToStore();
      // A store formats its prices for the device, whatever language the app is set to.
      const { formatMoney } = createFormatters(resolveDeviceLanguage(device.getLanguageCodes()));
      return PRODUCTS.map((product) => ({
        ...product,
        displayPrice: formatMoney(product.priceCents, product.currency),
        hasTrial: !billing.hasUsedTrial,
      }));
    },
    async purchase(planId) {
      await connectToStore();
      if (billing.outcome === 'cancelled' || billing.outcome === 'pending') return billing.outcome;
      startSubscription(planId);
      return 'purchased';
    },
    restore: getEntitlement,
    getEntitlement,
    async openSubscriptionManagement() {
      await connectToStore();
      billing.managementOpenCount += 1;
    },
    subscribe: listeners.subscribe,
    activate(planId) {
      startSubscription(planId);
      listeners.emit();
    },
    expire() {
      subscription = null;
      listeners.emit();
    },
  };
  return billing;
}
