import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import {
  getEntitlement,
  updateEntitlement,
} from '@/features/billing/entitlement/entitlement-repository';
import { recordExamExpiries } from '@/features/exam/expire-exam';
import type { StoreEntitlement, Tier } from '@/types/billing';
import type { StorageServices } from '@/types/services';

export type EntitlementChange = 'none' | 'upgraded' | 'downgraded' | 'planChanged';

/**
 * Caches an answer from the store; nothing else changes the tier. With `expectedTier`, the answer
 * is discarded unless the cache still holds that tier.
 */
export function saveEntitlement(
  services: StorageServices,
  entitlement: StoreEntitlement,
  expectedTier?: Tier,
): Promise<EntitlementChange> {
  return services.database.runTransaction(async (transaction) => {
    const cached = await getEntitlement(transaction);
    if (expectedTier !== undefined && cached.tier !== expectedTier) return 'none';

    const changesTier = entitlement.tier !== cached.tier;
    // An exam that expired while the app was closed schedules its misses under the earlier tier.
    if (changesTier) await recordExamExpiries(transaction, services);
    await updateEntitlement(transaction, {
      ...entitlement,
      lastVerifiedAt: services.clock.getNow(),
    });
    if (changesTier) await applyTierLimits(transaction);
    return classifyChange(cached, entitlement);
  });
}

function classifyChange(previous: StoreEntitlement, next: StoreEntitlement): EntitlementChange {
  if (next.tier !== previous.tier) return next.tier === 'pro' ? 'upgraded' : 'downgraded';
  const isSamePlan = next.product === previous.product && next.expiresAt === previous.expiresAt;
  return isSamePlan ? 'none' : 'planChanged';
}
