import { createStoreBilling } from '@/features/billing/store/store-billing';
import { PRODUCT_IDS, type StorePurchase } from '@/features/billing/store/store-records';
import { CancelledError } from '@/lib/cancellation';
import type { ProductKind } from '@/types/billing';

function buildPurchase(kind: ProductKind, overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    productId: PRODUCT_IDS[kind],
    token: kind,
    state: 'active',
    isAcknowledged: true,
    ...overrides,
  };
}

function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

function setUpBilling(ownedPurchases: StorePurchase[] = []) {
  const store = {
    listProducts: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(),
    listPurchases: jest.fn().mockResolvedValue(ownedPurchases),
    restorePurchases: jest.fn(),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  return { store, billing: createStoreBilling(store) };
}

describe('getProducts', () => {
  it('returns the store’s prices for known products, shortest duration first', async () => {
    const { store, billing } = setUpBilling();
    const monthlyPrice = { displayPrice: '3,99 €', price: 3.99, currencyCode: 'EUR' };
    const lifetimePrice = { displayPrice: '59,99 €', price: 59.99, currencyCode: 'EUR' };
    store.listProducts.mockResolvedValue([
      { productId: PRODUCT_IDS.lifetime, ...lifetimePrice },
      { productId: 'app.dogear.unknown', ...monthlyPrice },
      { productId: PRODUCT_IDS.monthly, ...monthlyPrice },
    ]);

    expect(await billing.getProducts()).toEqual([
      { kind: 'monthly', ...monthlyPrice },
      { kind: 'lifetime', ...lifetimePrice },
    ]);
  });

  it('rejects when the store has none of the products', async () => {
    await expect(setUpBilling().billing.getProducts()).rejects.toThrow(PRODUCT_IDS.monthly);
  });
});

describe('currentEntitlement', () => {
  it.each([
    ['no purchase', []],
    ['a pending purchase', [buildPurchase('yearly', { state: 'pending' })]],
    ['a refunded purchase', [buildPurchase('lifetime', { state: 'ended' })]],
    ['an unknown product', [buildPurchase('yearly', { productId: 'app.dogear.unknown' })]],
  ])('is Free with %s', async (_description, purchases) => {
    const entitlement = await setUpBilling(purchases).billing.currentEntitlement();

    expect(entitlement).toEqual({ tier: 'free', product: null, expiresAt: null });
  });

  it('stays Pro during a grace period, when the expiry is in the past', async () => {
    const { billing } = setUpBilling([buildPurchase('monthly', { expiresAt: 1 })]);

    expect(await billing.currentEntitlement()).toEqual({
      tier: 'pro',
      product: 'monthly',
      expiresAt: 1,
    });
  });

  it('prefers lifetime to a subscription', async () => {
    const { billing } = setUpBilling([
      buildPurchase('lifetime'),
      buildPurchase('yearly', { expiresAt: 1 }),
    ]);

    expect(await billing.currentEntitlement()).toEqual({
      tier: 'pro',
      product: 'lifetime',
      expiresAt: null,
    });
  });

  it('acknowledges every unacknowledged purchase that is not pending', async () => {
    const { store, billing } = setUpBilling([
      buildPurchase('monthly', { token: 'renewal', isAcknowledged: false }),
      buildPurchase('monthly', { token: 'expired', isAcknowledged: false, state: 'ended' }),
      buildPurchase('lifetime', { token: 'pending', isAcknowledged: false, state: 'pending' }),
      buildPurchase('yearly', { token: 'acknowledged' }),
    ]);

    await billing.currentEntitlement();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['renewal'], ['expired']]);
  });

  it('rejects, instead of reporting Free, when the store fails', async () => {
    const { store, billing } = setUpBilling();
    store.listPurchases.mockRejectedValue(createNativeError('STORE_ERROR'));

    await expect(billing.currentEntitlement()).rejects.toThrow('STORE_ERROR');
  });

  it('rejects, instead of reporting Free, when the result is malformed', async () => {
    const { store, billing } = setUpBilling();
    store.listPurchases.mockResolvedValue([{ productId: PRODUCT_IDS.yearly }]);

    await expect(billing.currentEntitlement()).rejects.toMatchObject({ name: 'ZodError' });
  });

  it('rejects, instead of reporting Free, where the native module is absent', async () => {
    await expect(createStoreBilling().currentEntitlement()).rejects.toThrow('not installed');
  });
});

describe('purchase', () => {
  const NEW_PURCHASE = buildPurchase('yearly', { isAcknowledged: false });
  const PENDING_PURCHASE = buildPurchase('yearly', { state: 'pending' });
  const PURCHASED = {
    status: 'purchased',
    entitlement: { tier: 'pro', product: 'yearly', expiresAt: null },
  };

  it('grants the product that was bought', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);

    expect(await billing.purchase('yearly')).toEqual(PURCHASED);
    expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.yearly);
  });

  it('acknowledges the purchase', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);

    await billing.purchase('yearly');

    expect(store.acknowledgePurchase).toHaveBeenCalledWith(NEW_PURCHASE.token);
  });

  it('grants Pro even if the acknowledgement fails', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue([NEW_PURCHASE]);
    store.acknowledgePurchase.mockRejectedValue(createNativeError('STORE_ERROR'));

    expect(await billing.purchase('yearly')).toEqual(PURCHASED);
  });

  it.each([
    ['StoreKit returns no transaction', []],
    ['Google Play returns a pending purchase', [PENDING_PURCHASE]],
  ])('is pending when %s', async (_description, purchases) => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue(purchases);

    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
  });

  it('rejects with CancelledError when the learner closes the store’s sheet', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(createNativeError('CANCELLED'));

    await expect(billing.purchase('yearly')).rejects.toThrow(CancelledError);
  });

  it('sells lifetime to a subscriber', async () => {
    const { store, billing } = setUpBilling([buildPurchase('monthly')]);
    store.purchaseProduct.mockResolvedValue([buildPurchase('lifetime')]);

    expect(await billing.purchase('lifetime')).toMatchObject({
      entitlement: { product: 'lifetime' },
    });
  });

  it.each([
    ['active', NEW_PURCHASE, PURCHASED],
    ['pending', PENDING_PURCHASE, { status: 'pending' }],
  ])(
    'finds the %s purchase that the store says is already owned',
    async (_state, purchase, expected) => {
      const { store, billing } = setUpBilling([purchase]);
      store.purchaseProduct.mockRejectedValue(createNativeError('ALREADY_OWNED'));

      expect(await billing.purchase('yearly')).toEqual(expected);
    },
  );

  it('rejects when the store says that a product is owned but does not list it', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(createNativeError('ALREADY_OWNED'));

    await expect(billing.purchase('yearly')).rejects.toThrow('ALREADY_OWNED');
  });
});

describe('restore', () => {
  it('returns the restored entitlement', async () => {
    const { store, billing } = setUpBilling();
    store.restorePurchases.mockResolvedValue([buildPurchase('lifetime')]);

    expect(await billing.restore()).toMatchObject({ tier: 'pro', product: 'lifetime' });
  });

  it('rejects with CancelledError when the learner declines to sign in', async () => {
    const { store, billing } = setUpBilling();
    store.restorePurchases.mockRejectedValue(createNativeError('CANCELLED'));

    await expect(billing.restore()).rejects.toThrow(CancelledError);
  });
});

it('listens to the store’s changes until unsubscribed', () => {
  const { store, billing } = setUpBilling();
  const listener = jest.fn();
  const remove = jest.fn();
  store.addListener.mockReturnValue({ remove });

  const unsubscribe = billing.subscribe(listener);
  unsubscribe();

  expect(store.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
