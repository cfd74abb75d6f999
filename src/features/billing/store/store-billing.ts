import { requireOptionalNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';

import {
  deriveEntitlement,
  needsAcknowledgement,
  parseProducts,
  parsePurchases,
  PRODUCT_IDS,
  type StorePurchase,
} from '@/features/billing/store/store-records';
import { CancelledError } from '@/lib/cancellation';
import { getNativeErrorCode } from '@/lib/native-error';
import type {
  Billing,
  Product,
  ProductKind,
  PurchaseResult,
  StoreEntitlement,
} from '@/types/billing';

type StoreBillingModule = {
  listProducts: (productIds: string[]) => Promise<unknown>;
  /** Resolves to the purchases that the store's sheet made. None is active while it is pending. */
  purchaseProduct: (productId: string) => Promise<unknown>;
  listPurchases: () => Promise<unknown>;
  restorePurchases: () => Promise<unknown>;
  acknowledgePurchase: (token: string) => Promise<void>;
  addListener: (eventName: 'onPurchasesChanged', listener: () => void) => { remove: () => void };
};

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** `nativeModule` is null in Expo Go, where the store then counts as unreachable. */
export function createStoreBilling(
  nativeModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
): Billing {
  async function callStore<Result>(
    call: (store: StoreBillingModule) => Promise<Result>,
  ): Promise<Result> {
    if (!nativeModule) throw new Error('The StoreBilling native module is not installed');
    try {
      return await call(nativeModule);
    } catch (error) {
      throw getNativeErrorCode(error) === 'CANCELLED' ? new CancelledError() : error;
    }
  }

  return {
    getProducts: () => callStore(listProducts),
    purchase: (kind) => callStore((store) => purchaseProduct(store, kind)),
    restore: () => callStore(restoreEntitlement),
    currentEntitlement: () => callStore(getEntitlement),
    subscribe(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
    openSubscriptionSettings: () =>
      Linking.openURL(
        Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
      ),
  };
}

async function listProducts(store: StoreBillingModule): Promise<Product[]> {
  const productIds = Object.values(PRODUCT_IDS);
  const products = parseProducts(await store.listProducts(productIds));
  if (products.length === 0) throw new Error(`The store has none of ${productIds.join(', ')}`);
  return products;
}

async function getEntitlement(store: StoreBillingModule): Promise<StoreEntitlement> {
  return processPurchases(store, parsePurchases(await store.listPurchases()));
}

async function restoreEntitlement(store: StoreBillingModule): Promise<StoreEntitlement> {
  return processPurchases(store, parsePurchases(await store.restorePurchases()));
}

async function purchaseProduct(
  store: StoreBillingModule,
  kind: ProductKind,
): Promise<PurchaseResult> {
  const purchases = await requestPurchase(store, PRODUCT_IDS[kind]);
  const entitlement = await processPurchases(store, purchases);
  return entitlement.tier === 'pro' ? { status: 'purchased', entitlement } : { status: 'pending' };
}

async function requestPurchase(
  store: StoreBillingModule,
  productId: string,
): Promise<StorePurchase[]> {
  try {
    return parsePurchases(await store.purchaseProduct(productId));
  } catch (error) {
    if (getNativeErrorCode(error) !== 'ALREADY_OWNED') throw error;

    // Google Play reports this for a pending purchase, and for one that its cache had missed.
    const purchases = parsePurchases(await store.listPurchases()).filter(
      (purchase) => purchase.productId === productId,
    );
    if (purchases.length === 0) throw error;
    return purchases;
  }
}

/** A failed acknowledgement never withholds Pro. The next entitlement check repeats it. */
async function processPurchases(
  store: StoreBillingModule,
  purchases: readonly StorePurchase[],
): Promise<StoreEntitlement> {
  await Promise.allSettled(
    purchases.filter(needsAcknowledgement).map(({ token }) => store.acknowledgePurchase(token)),
  );
  return deriveEntitlement(purchases);
}
