import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { getEntitlement, updateEntitlement } from '@/features/billing/entitlement-repository';
import type { StoreEntitlement } from '@/types/billing';
import type { StorageServices } from '@/types/services';

/** Caches an answer from the store. Nothing else changes the tier. */
export function saveEntitlement(
  { database, clock }: StorageServices,
  entitlement: StoreEntitlement,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const previous = await getEntitlement(transaction);
    await updateEntitlement(transaction, { ...entitlement, lastVerifiedAt: clock.getNow() });
    if (entitlement.tier !== previous.tier) await applyTierLimits(transaction);
  });
}
