export type Tier = 'free' | 'pro';

export type ProductKind = 'monthly' | 'yearly' | 'lifetime';

export type Product = {
  kind: ProductKind;
  /** The price as the store formats it, such as "£29.99". */
  displayPrice: string;
  /** The same price in the currency's major unit, such as 29.99. */
  price: number;
  /** The ISO 4217 code. */
  currencyCode: string;
};

/** What the store says that the learner owns. Lifetime takes precedence over a subscription. */
export type StoreEntitlement = {
  tier: Tier;
  product: ProductKind | null;
  /**
   * When to ask the store again; it never ends Pro by itself, and is in the past during a grace
   * period. Null for lifetime, and on Google Play, which does not report it.
   */
  expiresAt: number | null;
};

export type Entitlement = StoreEntitlement & {
  /** 0 until the store has answered once. */
  lastVerifiedAt: number;
};

/** A `pending` purchase awaits an approval or a payment, and `Billing.subscribe` reports its end. */
export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'pending' };

/**
 * The app store's billing. A call rejects with `CancelledError` if the learner closes the store's
 * dialog, and with any other error if the store is unreachable or refuses.
 */
export type Billing = {
  /** Rejects if the store has no product to offer. */
  getProducts: () => Promise<Product[]>;
  purchase: (product: ProductKind) => Promise<PurchaseResult>;
  /** May ask the learner to sign in to the store. */
  restore: () => Promise<StoreEntitlement>;
  /** Shows no dialog. It rejects, and never resolves to Free, if the store gave no answer. */
  currentEntitlement: () => Promise<StoreEntitlement>;
  /** Calls `listener` after a renewal, a refund or an approval. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionSettings: () => Promise<void>;
};

export type BillingRequest = { type: 'purchase'; product: ProductKind } | { type: 'restore' };
