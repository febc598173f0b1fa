import {
  createPlayBilling,
  RESPONSE_CODES,
  type PlayOffer,
  type PlayPurchase,
} from './play-billing';
import { PRODUCT_IDS } from './store-products';

const NOW = new Date('2026-03-01T10:00:00.000Z');
const SERVICE_UNAVAILABLE_CODE = 2;

const paidPhase = { formattedPrice: '39,99 €', priceMicros: 39_990_000, currencyCode: 'EUR' };
const freePhase = { formattedPrice: 'Gratis', priceMicros: 0, currencyCode: 'EUR' };

const baseOffer: PlayOffer = {
  productId: PRODUCT_IDS.annual,
  offerId: null,
  offerToken: 'base-token',
  pricingPhases: [paidPhase],
};
const trialOffer: PlayOffer = {
  ...baseOffer,
  offerId: 'trial',
  offerToken: 'trial-token',
  pricingPhases: [freePhase, paidPhase],
};

const buildPurchase = (overrides: Partial<PlayPurchase> = {}): PlayPurchase => ({
  productIds: [PRODUCT_IDS.annual],
  purchaseToken: 'purchase-token',
  isPurchased: true,
  isAcknowledged: false,
  ...overrides,
});

function setUpBilling({
  offers = [trialOffer, baseOffer],
  purchases = [] as PlayPurchase[],
  newPurchases = [] as PlayPurchase[],
  responseCode = RESPONSE_CODES.ok,
}) {
  const store = {
    getOffers: async () => offers,
    getPurchases: jest.fn(async () => purchases),
    launchPurchase: jest.fn(async () => {
      purchases.push(...newPurchases);
      return responseCode;
    }),
    acknowledge: jest.fn(async () => undefined),
    addListener: jest.fn(),
  };
  return { store, billing: createPlayBilling(store, { getNow: () => NOW }) };
}

describe('getProducts', () => {
  it("returns the recurring price, not the trial's", async () => {
    const { billing } = setUpBilling({});

    expect(await billing.getProducts()).toEqual([
      {
        planId: 'annual',
        displayPrice: '39,99 €',
        priceCents: 3999,
        currency: 'EUR',
        hasTrial: true,
      },
    ]);
  });

  it('offers no trial to an account that has used it', async () => {
    const { billing } = setUpBilling({ offers: [baseOffer] });

    expect(await billing.getProducts()).toMatchObject([{ hasTrial: false }]);
  });
});

describe('purchase', () => {
  it('starts with the trial offer', async () => {
    const { billing, store } = setUpBilling({});

    await billing.purchase('annual');

    expect(store.launchPurchase).toHaveBeenCalledWith(PRODUCT_IDS.annual, 'trial-token', null);
  });

  it('replaces the other plan', async () => {
    const monthly = buildPurchase({ productIds: [PRODUCT_IDS.monthly], purchaseToken: 'old' });
    const { billing, store } = setUpBilling({ offers: [baseOffer], purchases: [monthly] });

    await billing.purchase('annual');

    expect(store.launchPurchase).toHaveBeenCalledWith(PRODUCT_IDS.annual, 'base-token', 'old');
  });

  it('acknowledges the new purchase', async () => {
    const { billing, store } = setUpBilling({ newPurchases: [buildPurchase()] });

    await billing.purchase('annual');

    expect(store.acknowledge).toHaveBeenCalledWith('purchase-token');
  });

  it.each([
    ['purchased', { newPurchases: [buildPurchase()] }],
    ['pending', { newPurchases: [buildPurchase({ isPurchased: false })] }],
    ['cancelled', { responseCode: RESPONSE_CODES.userCancelled }],
    ['purchased', { purchases: [buildPurchase()], responseCode: RESPONSE_CODES.itemAlreadyOwned }],
  ])('resolves %s (case %#)', async (expectedResult, state) => {
    expect(await setUpBilling(state).billing.purchase('annual')).toBe(expectedResult);
  });

  it('rejects on a store error', async () => {
    const { billing } = setUpBilling({ responseCode: SERVICE_UNAVAILABLE_CODE });

    await expect(billing.purchase('annual')).rejects.toThrow('responseCode 2');
  });
});

describe('getEntitlement', () => {
  it('estimates the expiry from the time of the check', async () => {
    const { billing } = setUpBilling({ purchases: [buildPurchase()] });

    expect(await billing.getEntitlement()).toMatchObject({
      isPro: true,
      plan: 'annual',
      expiresAt: '2026-03-08T10:00:00.000Z',
      isExpiryEstimated: true,
    });
  });

  it('grants nothing for a pending purchase', async () => {
    const { billing } = setUpBilling({ purchases: [buildPurchase({ isPurchased: false })] });

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
  });

  it('acknowledges only completed purchases that still need it', async () => {
    const { billing, store } = setUpBilling({
      purchases: [
        buildPurchase({ purchaseToken: 'pending', isPurchased: false }),
        buildPurchase({ purchaseToken: 'acknowledged', isAcknowledged: true }),
        buildPurchase({ purchaseToken: 'new' }),
      ],
    });

    await billing.getEntitlement();

    expect(store.acknowledge.mock.calls).toEqual([['new']]);
  });

  it('grants PRO when the acknowledgement fails', async () => {
    const { billing, store } = setUpBilling({ purchases: [buildPurchase()] });
    store.acknowledge.mockRejectedValue(new Error('responseCode 2'));

    expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
  });

  it('does not report a failed query as an ended subscription', async () => {
    const { billing, store } = setUpBilling({});
    store.getPurchases.mockRejectedValue(new Error('responseCode 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
  });
});
