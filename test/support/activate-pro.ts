import type { FakeBilling } from '../../dev/billing.fake';
import type { EntitlementService } from '@/services/pro/entitlement.service';

interface ProTestServices {
  platform: { billing: FakeBilling };
  entitlementService: EntitlementService;
}

/** Starts the annual plan's 30-day trial. Once the app is rendered, call it inside `act`. */
export async function activatePro({ platform, entitlementService }: ProTestServices) {
  platform.billing.activate('annual');
  await entitlementService.refreshEntitlement();
}

export async function expirePro({ platform, entitlementService }: ProTestServices) {
  platform.billing.expire();
  await entitlementService.refreshEntitlement();
}
