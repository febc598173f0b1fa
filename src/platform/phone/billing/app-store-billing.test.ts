import {
  createAppStoreBilling,
  type AppStoreProduct,
  type AppStoreTransaction,
} from './app-store-billing';
import { PRODUCT_IDS } from './store-products';

const NOW = new Date('2026-03-01T10:00:00.000Z');

const buildProduct = (overrides: Partial<AppStoreProduct> = {}): AppStoreProduct => ({
  productId: PRODUCT_IDS.monthly,
  displayPrice: '4,99 €',
  price: '4.99',
  currencyCode: 'EUR',
  hasFreeIntroOffer: true,
  isEligibleForIntroOffer: true,
  ...overrides,
});

const buildTransaction = (overrides: Partial<AppStoreTransaction> = {}): AppStoreTransaction => ({
  productId: PRODUCT_IDS.monthly,
  expiresAtMs: Date.parse('2026-04-01T10:00:00.000Z'),
  isIntroOffer: false,
  ...overrides,
});

function setUpBilling({ products = [buildProduct()], transactions = [] as AppStoreTransaction[] }) {
  const store = {
    getProducts: async () => products,
    purchase: jest.fn(),
    getCurrentEntitlements: jest.fn(async () => transactions),
    syncWithStore: jest.fn(),
    addListener: jest.fn(),
  };
  return { store, billing: createAppStoreBilling(store, { getNow: () => NOW }) };
}

describe('getProducts', () => {
  it("returns the store's price and the trial", async () => {
    const { billing } = setUpBilling({});

    expect(await billing.getProducts()).toEqual([
      {
        planId: 'monthly',
        displayPrice: '4,99 €',
        priceCents: 499,
        currency: 'EUR',
        hasTrial: true,
      },
    ]);
  });

  it.each([{ isEligibleForIntroOffer: false }, { hasFreeIntroOffer: false }])(
    'offers no trial with %j',
    async (overrides) => {
      const { billing } = setUpBilling({ products: [buildProduct(overrides)] });

      expect(await billing.getProducts()).toMatchObject([{ hasTrial: false }]);
    },
  );

  it('rejects when the store has no products', async () => {
    const { billing } = setUpBilling({ products: [] });

    await expect(billing.getProducts()).rejects.toThrow(PRODUCT_IDS.monthly);
  });
});

describe('getEntitlement', () => {
  it("reports a trial with the store's expiry", async () => {
    const { billing } = setUpBilling({ transactions: [buildTransaction({ isIntroOffer: true })] });

    expect(await billing.getEntitlement()).toEqual({
      isPro: true,
      plan: 'monthly',
      isTrial: true,
      expiresAt: '2026-04-01T10:00:00.000Z',
      isExpiryEstimated: false,
    });
  });

  it('grants nothing for another product', async () => {
    const { billing } = setUpBilling({ transactions: [buildTransaction({ productId: 'other' })] });

    expect(await billing.getEntitlement()).toMatchObject({ isPro: false, plan: 'none' });
  });

  it('reports the plan that lasts longest', async () => {
    const annual = { productId: PRODUCT_IDS.annual, expiresAtMs: Date.parse('2027-03-01') };
    const { billing } = setUpBilling({
      transactions: [buildTransaction(), buildTransaction(annual)],
    });

    expect(await billing.getEntitlement()).toMatchObject({ plan: 'annual' });
  });

  it('keeps PRO during the billing grace period', async () => {
    const { billing } = setUpBilling({
      transactions: [buildTransaction({ expiresAtMs: Date.parse('2026-02-20') })],
    });

    expect(await billing.getEntitlement()).toMatchObject({
      isPro: true,
      expiresAt: '2026-03-08T10:00:00.000Z',
      isExpiryEstimated: true,
    });
  });

  it('never asks the user to sign in', async () => {
    const { billing, store } = setUpBilling({});

    await billing.getEntitlement();

    expect(store.syncWithStore).not.toHaveBeenCalled();
  });
});

it('restores what the synchronisation brings', async () => {
  const { billing, store } = setUpBilling({});
  store.syncWithStore.mockImplementation(async () => {
    store.getCurrentEntitlements.mockResolvedValue([buildTransaction()]);
  });

  expect(await billing.restore()).toMatchObject({ isPro: true });
});
