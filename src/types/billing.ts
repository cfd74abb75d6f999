export type Tier = 'free' | 'pro';

export type ProductKind = 'monthly' | 'yearly' | 'lifetime';

export type Entitlement = {
  tier: Tier;
  product: ProductKind | null;
  expiresAt: number | null;
  /** 0 until the store has answered once. */
  lastVerifiedAt: number;
};
