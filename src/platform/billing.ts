import type { IsoTimestamp } from '@/lib/dates';

export type PlanId = 'monthly' | 'annual';

export interface Product {
  planId: PlanId;
  /** The store's own localised price. */
  displayPrice: string;
  priceCents: number;
  currency: string;
  /** False when this store account has already used its trial. */
  hasTrial: boolean;
}

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | 'none';
  isTrial: boolean;
  expiresAt: IsoTimestamp | null;
  /** True when the store reports no date and `expiresAt` rolls forward from the last check. */
  isExpiryEstimated: boolean;
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** Every method rejects when the store cannot answer; a rejection says nothing about PRO. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openSubscriptionManagement(): Promise<void>;
  /** Reports renewals and approved pending purchases. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
