import { Linking } from 'react-native';

import type { Billing, Entitlement, PlanId, Product } from '../../billing';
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

/** Play lists only the offers for which the account is eligible. */
export interface PlayOffer {
  productId: string;
  /** Null for the base plan. */
  offerId: string | null;
  offerToken: string;
  pricingPhases: { formattedPrice: string; priceMicros: number; currencyCode: string }[];
}

export interface PlayPurchase {
  productIds: string[];
  purchaseToken: string;
  /** False while the payment is pending. */
  isPurchased: boolean;
  isAcknowledged: boolean;
}

/** modules/store-billing/android */
export interface PlayModule extends StoreEvents {
  getOffers(productIds: string[]): Promise<PlayOffer[]>;
  getPurchases(): Promise<PlayPurchase[]>;
  /** Resolves with the `BillingResponseCode` that ended the flow. */
  launchPurchase(
    productId: string,
    offerToken: string,
    oldPurchaseToken: string | null,
  ): Promise<number>;
  acknowledge(purchaseToken: string): Promise<void>;
}

export const RESPONSE_CODES = { ok: 0, userCancelled: 1, itemAlreadyOwned: 7 };

const MICROS_PER_CENT = 10_000;
const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

function selectOffers(offers: readonly PlayOffer[], planId: PlanId) {
  const planOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[planId]);
  return {
    baseOffer: planOffers.find(({ offerId }) => offerId === null),
    trialOffer: planOffers.find(({ pricingPhases }) => pricingPhases[0]?.priceMicros === 0),
  };
}

function toProducts(offers: readonly PlayOffer[]): Product[] {
  return PLAN_IDS.flatMap((planId) => {
    const { baseOffer, trialOffer } = selectOffers(offers, planId);
    const recurringPhase = baseOffer?.pricingPhases[0];
    if (!recurringPhase) return [];
    return {
      planId,
      displayPrice: recurringPhase.formattedPrice,
      priceCents: Math.round(recurringPhase.priceMicros / MICROS_PER_CENT),
      currency: recurringPhase.currencyCode,
      hasTrial: trialOffer !== undefined,
    };
  });
}

export function createPlayBilling(store: PlayModule, clock: Clock): Billing {
  /** Also acknowledges them, since Play refunds a purchase that is unacknowledged for three days. */
  async function collectSubscriptions(): Promise<{ plan: PlanId; purchaseToken: string }[]> {
    const subscriptions = [];
    for (const purchase of await store.getPurchases()) {
      const { productIds, purchaseToken, isPurchased, isAcknowledged } = purchase;
      const plan = findPlanId(productIds);
      if (!plan || !isPurchased) continue;
      // The user has paid whether or not this succeeds, and the next check tries again.
      if (!isAcknowledged) await store.acknowledge(purchaseToken).catch(() => undefined);
      subscriptions.push({ plan, purchaseToken });
    }
    return subscriptions;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const [subscription] = await collectSubscriptions();
    // A Play purchase carries neither its expiry nor its trial state.
    return subscription ? estimateEntitlement(subscription.plan, clock.getNow()) : FREE_ENTITLEMENT;
  }

  return {
    async getProducts() {
      const products = toProducts(await store.getOffers(Object.values(PRODUCT_IDS)));
      assertHasProducts(products.length);
      return products;
    },
    async purchase(planId) {
      const productId = PRODUCT_IDS[planId];
      const { baseOffer, trialOffer } = selectOffers(await store.getOffers([productId]), planId);
      const offer = trialOffer ?? baseOffer;
      if (!offer) throw new Error(`productId ${productId} has no offer in Google Play`);

      // Without the old token, Play would bill both plans.
      const otherPlan = (await collectSubscriptions()).find(({ plan }) => plan !== planId);
      const responseCode = await store.launchPurchase(
        productId,
        offer.offerToken,
        otherPlan?.purchaseToken ?? null,
      );
      if (responseCode === RESPONSE_CODES.userCancelled) return 'cancelled';
      if (responseCode !== RESPONSE_CODES.ok && responseCode !== RESPONSE_CODES.itemAlreadyOwned) {
        throw new Error(`The purchase of ${productId} ended with responseCode ${responseCode}`);
      }
      const subscriptions = await collectSubscriptions();
      return subscriptions.some(({ plan }) => plan === planId) ? 'purchased' : 'pending';
    },
    // Play answers for the signed-in account on every query.
    restore: getEntitlement,
    getEntitlement,
    async openSubscriptionManagement() {
      await Linking.openURL(MANAGEMENT_URL);
    },
    subscribe: (listener) => subscribeToStore(store, listener),
  };
}
