import type { TestServices } from '@test/create-test-services';

import { saveEntitlement } from '@/features/billing/entitlement/save-entitlement';
import type { ProductKind, Tier } from '@/types/billing';

/** Sets the tier in both the fake store and the app's cache. */
export async function setTier(
  services: Pick<TestServices, 'database' | 'clock' | 'crypto' | 'billing'>,
  tier: Tier,
  product: ProductKind = 'lifetime',
) {
  services.billing.setOwnedProduct(tier === 'pro' ? product : null);
  await saveEntitlement(services, await services.billing.currentEntitlement());
}
