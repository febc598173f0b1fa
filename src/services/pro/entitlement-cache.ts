import { z } from 'zod';

import type { Entitlement } from '@/platform/billing';
import type { PreferenceStorage } from '@/platform/preference-storage';

// Outside the database, so that a backup does not carry PRO to another phone.
const STORAGE_KEY = 'entitlement';
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

const cacheSchema = z.object({
  isPro: z.boolean(),
  plan: z.enum(['monthly', 'annual', 'none']),
  isTrial: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  isExpiryEstimated: z.boolean(),
  checkedAt: z.iso.datetime(),
});

export type CachedEntitlement = z.infer<typeof cacheSchema>;

/** Null when the cache is absent or unreadable; the next answer of the store replaces it. */
export async function readCachedEntitlement(storage: PreferenceStorage) {
  try {
    return cacheSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null'));
  } catch {
    return null;
  }
}

export function writeCachedEntitlement(storage: PreferenceStorage, entitlement: CachedEntitlement) {
  return storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
}

/** The store's last answer is trusted until `expiresAt` plus the grace period. */
export function isEntitlementActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.isPro || entitlement.expiresAt === null) return false;
  return now.getTime() < Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS;
}
