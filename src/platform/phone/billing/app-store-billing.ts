import { Linking } from 'react-native';

import { toCents } from '@/lib/money';

import type { Billing, Entitlement, Product, PurchaseResult } from '../../billing';
import type { Clock } from '../../clock';

import {
  assertHasProducts,
  estimateEntitlement,
  findPlanId,
  FREE_ENTITLEMENT,
  PLAN_IDS,
  PRODUCT_IDS,
  subscribeToStore,
  type StoreEvents,
} from './store-products';

export interface AppStoreProduct {
  productId: string;
  displayPrice: string;
  /** A decimal with a point, in units of the currency. */
  price: string;
  currencyCode: string;
  hasFreeIntroOffer: boolean;
  isEligibleForIntroOffer: boolean;
}

export interface AppStoreTransaction {
  productId: string;
  expiresAtMs: number;
  isIntroOffer: boolean;
}

/** modules/store-billing/ios. It passes on verified transactions only. */
export interface AppStoreModule extends StoreEvents {
  getProducts(productIds: string[]): Promise<AppStoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  getCurrentEntitlements(): Promise<AppStoreTransaction[]>;
  /** Asks the user to sign in. */
  syncWithStore(): Promise<void>;
}

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

export function createAppStoreBilling(store: AppStoreModule, clock: Clock): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const [current] = (await store.getCurrentEntitlements())
      .flatMap((transaction) => {
        const plan = findPlanId([transaction.productId]);
        return plan ? [{ ...transaction, plan }] : [];
      })
      .sort((left, right) => right.expiresAtMs - left.expiresAtMs);
    if (!current) return FREE_ENTITLEMENT;

    const now = clock.getNow();
    // In the billing grace period the transaction is current although its date has passed.
    if (current.expiresAtMs <= now.getTime()) return estimateEntitlement(current.plan, now);
    return {
      isPro: true,
      plan: current.plan,
      // The only introductory offer is the free trial.
      isTrial: current.isIntroOffer,
      expiresAt: new Date(current.expiresAtMs).toISOString(),
      isExpiryEstimated: false,
    };
  }

  return {
    async getProducts() {
      const storeProducts = await store.getProducts(Object.values(PRODUCT_IDS));
      assertHasProducts(storeProducts.length);
      return PLAN_IDS.flatMap((planId): Product[] => {
        const product = storeProducts.find(({ productId }) => productId === PRODUCT_IDS[planId]);
        if (!product) return [];
        return [
          {
            planId,
            displayPrice: product.displayPrice,
            priceCents: toCents(product.price),
            currency: product.currencyCode,
            hasTrial: product.hasFreeIntroOffer && product.isEligibleForIntroOffer,
          },
        ];
      });
    },
    purchase: (planId) => store.purchase(PRODUCT_IDS[planId]),
    async restore() {
      await store.syncWithStore();
      return getEntitlement();
    },
    getEntitlement,
    async openSubscriptionManagement() {
      await Linking.openURL(MANAGEMENT_URL);
    },
    subscribe: (listener) => subscribeToStore(store, listener),
  };
}
