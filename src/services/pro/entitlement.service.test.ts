import { activatePro } from '../../../test/support/activate-pro';
import { createTestServices, TEST_NOW } from '../../../test/support/test-services';
import type { Entitlement } from '@/platform/billing';

import { createEntitlementService, STORE_TIMEOUT_MS } from './entitlement.service';

const DAY_MS = 24 * 60 * 60 * 1000;
const GRACE_END_MS = TEST_NOW.getTime() + (30 + 3) * DAY_MS;

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

async function createProServices() {
  const services = await createTestServices();
  await activatePro(services);
  return services;
}

/** Holds back the store's next answer until the returned function is called. */
function deferNextAnswer({ platform: { billing } }: TestServices): () => void {
  const answer = billing.getEntitlement();
  let sendAnswer: () => void;
  const deferredAnswer = new Promise<Entitlement>((resolve) => {
    sendAnswer = () => resolve(answer);
  });
  jest.spyOn(billing, 'getEntitlement').mockReturnValueOnce(deferredAnswer);
  return () => sendAnswer();
}

afterEach(() => jest.useRealTimers());

describe('the gate', () => {
  it('refuses a free user', async () => {
    const { entitlementService } = await createTestServices();

    await expect(entitlementService.requirePro()).rejects.toMatchObject({ code: 'pro-required' });
  });

  it('answers from the cache after a restart, without the store', async () => {
    const services = await createProServices();
    services.platform.billing.outcome = 'offline';

    expect(await createEntitlementService(services).isPro()).toBe(true);
  });

  it.each([
    ['trusts the cache until the last millisecond of the grace period', GRACE_END_MS - 1, true],
    ['ends PRO three days after the expiry', GRACE_END_MS, false],
  ])('%s', async (_name, nowMs, expected) => {
    const { entitlementService, platform } = await createProServices();
    platform.billing.outcome = 'offline';
    platform.clock.setNow(new Date(nowMs));

    expect(await entitlementService.refreshEntitlement()).toBe(expected);
    expect(entitlementService.store.getState().isPro).toBe(expected);
  });

  it('keeps the cache out of the database', async () => {
    const services = await createProServices();

    await services.preferenceService.clearPreferences();

    expect(await createEntitlementService(services).isPro()).toBe(false);
  });

  it.each(['{', '{"isPro":true}'])('treats the damaged cache %s as absent', async (json) => {
    const services = await createTestServices();
    await services.platform.preferenceStorage.setItem('entitlement', json);

    expect(await createEntitlementService(services).isPro()).toBe(false);
  });
});

describe('refreshEntitlement', () => {
  it('ends PRO at once when the store reports no subscription', async () => {
    const { entitlementService, platform } = await createProServices();
    platform.billing.expire();

    expect(await entitlementService.refreshEntitlement()).toBe(false);
  });

  it('grants nothing on a store error', async () => {
    const { entitlementService, platform } = await createTestServices();
    platform.billing.outcome = 'offline';

    expect(await entitlementService.refreshEntitlement()).toBe(false);
  });

  it('grants PRO although the cache cannot be written', async () => {
    const { entitlementService, platform } = await createTestServices();
    jest.spyOn(platform.preferenceStorage, 'setItem').mockRejectedValue(new Error('disk full'));
    platform.billing.activate('monthly');

    expect(await entitlementService.refreshEntitlement()).toBe(true);
  });

  it('returns the cached value at the timeout and applies the late answer', async () => {
    const { entitlementService, platform } = await createProServices();
    platform.billing.expire();
    platform.billing.outcome = 'slow';
    jest.useFakeTimers();

    const refresh = entitlementService.refreshEntitlement();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    expect(await refresh).toBe(true);

    await jest.runAllTimersAsync();
    expect(await entitlementService.isPro()).toBe(false);
  });

  it('ignores an answer that was requested before a purchase', async () => {
    const services = await createTestServices();
    const sendAnswer = deferNextAnswer(services);
    const refresh = services.entitlementService.refreshEntitlement();
    await services.entitlementService.purchasePlan('annual');

    sendAnswer();

    expect(await refresh).toBe(true);
  });
});

describe('purchasePlan', () => {
  it('records the plan, the trial and the time of the check', async () => {
    const { entitlementService } = await createTestServices();

    expect(await entitlementService.purchasePlan('monthly')).toBe('purchased');

    expect(entitlementService.store.getState()).toMatchObject({
      isPro: true,
      entitlement: { plan: 'monthly', isTrial: true, checkedAt: TEST_NOW.toISOString() },
    });
  });

  it.each(['cancelled', 'pending'] as const)('grants nothing when it is %s', async (outcome) => {
    const { entitlementService, platform } = await createTestServices();
    platform.billing.outcome = outcome;

    expect(await entitlementService.purchasePlan('annual')).toBe(outcome);
    expect(await entitlementService.isPro()).toBe(false);
  });

  it('is unconfirmed when the check after it fails', async () => {
    const { entitlementService, platform } = await createTestServices();
    jest.spyOn(platform.billing, 'getEntitlement').mockRejectedValue(new Error('offline'));

    expect(await entitlementService.purchasePlan('annual')).toBe('unconfirmed');
  });
});

describe('restorePurchases', () => {
  it('grants a subscription that was bought elsewhere', async () => {
    const { entitlementService, platform } = await createTestServices();
    platform.billing.activate('annual');

    expect(await entitlementService.restorePurchases()).toBe(true);
  });

  it('keeps PRO when it fails', async () => {
    const { entitlementService, platform } = await createProServices();
    platform.billing.outcome = 'offline';

    await expect(entitlementService.restorePurchases()).rejects.toThrow('offline');
    expect(await entitlementService.isPro()).toBe(true);
  });
});
