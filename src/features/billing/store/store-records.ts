import { z } from 'zod';

import type { Product, ProductKind, StoreEntitlement } from '@/types/billing';

/** The same in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<ProductKind, string> = {
  monthly: 'app.dogear.pro.monthly',
  yearly: 'app.dogear.pro.yearly',
  lifetime: 'app.dogear.pro.lifetime',
};

const KINDS_BY_DURATION: readonly ProductKind[] = ['monthly', 'yearly', 'lifetime'];

const productSchema = z.object({
  productId: z.string(),
  displayPrice: z.string(),
  price: z.number(),
  currencyCode: z.string(),
});

const purchaseSchema = z.object({
  productId: z.string(),
  /** Google Play's purchase token, or StoreKit's transaction id. */
  token: z.string(),
  /** `active` includes a grace period. `ended` means expired, refunded or replaced by a renewal. */
  state: z.enum(['active', 'pending', 'ended']),
  /** StoreKit's term for this is "finished". */
  isAcknowledged: z.boolean(),
  expiresAt: z.number().optional(),
});

export type StorePurchase = z.infer<typeof purchaseSchema>;

/** Returns the known products in a native module's result, shortest duration first. */
export function parseProducts(result: unknown): Product[] {
  const products = z.array(productSchema).parse(result);
  return KINDS_BY_DURATION.flatMap((kind) =>
    products
      .filter(({ productId }) => productId === PRODUCT_IDS[kind])
      .map(({ displayPrice, price, currencyCode }) => ({
        kind,
        displayPrice,
        price,
        currencyCode,
      })),
  );
}

export function parsePurchases(result: unknown): StorePurchase[] {
  return z.array(purchaseSchema).parse(result);
}

/** The store's state decides, never `expiresAt`. Of several active products, the longest counts. */
export function deriveEntitlement(purchases: readonly StorePurchase[]): StoreEntitlement {
  const entitlements = KINDS_BY_DURATION.flatMap((product) =>
    purchases
      .filter(({ productId, state }) => productId === PRODUCT_IDS[product] && state === 'active')
      .map(({ expiresAt = null }): StoreEntitlement => ({ tier: 'pro', product, expiresAt })),
  );
  return entitlements.at(-1) ?? { tier: 'free', product: null, expiresAt: null };
}

/** Google Play refunds a purchase that stays unacknowledged for three days, unless it is pending. */
export function needsAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return state !== 'pending' && !isAcknowledged;
}
