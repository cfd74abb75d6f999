import { addMonths } from 'date-fns/addMonths';
import type { StateStorage } from 'zustand/middleware';

import { CancelledError } from '@/lib/cancellation';
import type { Billing, Product, ProductKind, StoreEntitlement } from '@/types/billing';
import type { Clock } from '@/types/services';

export const BILLING_MODES = ['grant', 'fail', 'cancel', 'stall', 'pending'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export type FakeBilling = Billing & {
  /** Stalled calls continue in the new mode, and `grant` approves a pending purchase. */
  setMode: (mode: BillingMode) => void;
  /** Changes the store account from outside the app: a purchase, a renewal or (null) a refund. */
  setOwnedProduct: (product: ProductKind | null) => void;
};

type StoreState = {
  mode: BillingMode;
  entitlement: StoreEntitlement;
  pendingProduct: ProductKind | null;
};

const STORAGE_KEY = 'dev-billing';

const FREE_ENTITLEMENT: StoreEntitlement = { tier: 'free', product: null, expiresAt: null };

const PERIOD_MONTH_COUNTS = { monthly: 1, yearly: 12 };

const PRODUCTS: Product[] = [
  { kind: 'monthly', displayPrice: '$4.99', price: 4.99, currencyCode: 'USD' },
  { kind: 'yearly', displayPrice: '$29.99', price: 29.99, currencyCode: 'USD' },
  { kind: 'lifetime', displayPrice: '$69.99', price: 69.99, currencyCode: 'USD' },
];

/**
 * A store that charges nothing. Its subscriptions expire on `clock` without renewing. With
 * `storage`, the purchases and the mode survive a reload.
 */
export function createFakeBilling(clock: Clock, storage?: StateStorage): FakeBilling {
  let state: StoreState = { mode: 'grant', entitlement: FREE_ENTITLEMENT, pendingProduct: null };
  const listeners = new Set<() => void>();
  const stalledCallResolvers: (() => void)[] = [];
  const stateLoaded = loadState();

  async function loadState(): Promise<void> {
    const json = await storage?.getItem(STORAGE_KEY);
    if (json) state = JSON.parse(json);
  }

  function updateState(changes: Partial<StoreState>): void {
    state = { ...state, ...changes };
    void storage?.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  async function connectToStore(): Promise<void> {
    await stateLoaded;
    while (state.mode === 'stall') {
      await new Promise<void>((resolve) => stalledCallResolvers.push(resolve));
    }
    if (state.mode === 'fail') throw new Error('The fake store is in mode "fail"');
  }

  async function showStoreDialog(): Promise<void> {
    await connectToStore();
    if (state.mode === 'cancel') throw new CancelledError();
  }

  function getActiveEntitlement(): StoreEntitlement {
    const { expiresAt } = state.entitlement;
    return expiresAt !== null && expiresAt <= clock.getNow() ? FREE_ENTITLEMENT : state.entitlement;
  }

  function setOwnedProduct(product: ProductKind | null): void {
    updateState({ entitlement: createEntitlement(product, clock.getNow()), pendingProduct: null });
    listeners.forEach((listener) => listener());
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(product) {
      await showStoreDialog();
      if (state.mode === 'pending') {
        updateState({ pendingProduct: product });
        return { status: 'pending' };
      }
      updateState({ entitlement: createEntitlement(product, clock.getNow()) });
      return { status: 'purchased', entitlement: state.entitlement };
    },
    async restore() {
      await showStoreDialog();
      return getActiveEntitlement();
    },
    async currentEntitlement() {
      await connectToStore();
      return getActiveEntitlement();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSubscriptionSettings: () => Promise.reject(new Error('The fake store has no account page')),
    setMode(mode) {
      updateState({ mode });
      stalledCallResolvers.splice(0).forEach((resolve) => resolve());
      if (mode === 'grant' && state.pendingProduct !== null) setOwnedProduct(state.pendingProduct);
    },
    setOwnedProduct,
  };
}

function createEntitlement(product: ProductKind | null, now: number): StoreEntitlement {
  if (product === null) return FREE_ENTITLEMENT;
  const expiresAt =
    product === 'lifetime' ? null : addMonths(now, PERIOD_MONTH_COUNTS[product]).getTime();
  return { tier: 'pro', product, expiresAt };
}
