import type { TestServices } from '@test/create-test-services';

import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { updateEntitlement } from '@/features/billing/entitlement-repository';
import type { Tier } from '@/types/billing';

export function setTier({ database, clock }: TestServices, tier: Tier) {
  return database.runTransaction(async (transaction) => {
    const product = tier === 'pro' ? 'lifetime' : null;
    await updateEntitlement(transaction, {
      tier,
      product,
      expiresAt: null,
      lastVerifiedAt: clock.getNow(),
    });
    await applyTierLimits(transaction);
  });
}
