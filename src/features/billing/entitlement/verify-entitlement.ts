import { millisecondsInHour } from 'date-fns/constants';

import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import {
  type EntitlementChange,
  saveEntitlement,
} from '@/features/billing/entitlement/save-entitlement';
import { isOnline } from '@/lib/connectivity';
import type { Services } from '@/types/services';

// A timer can fire slightly early, when the store would still report the old period.
const EXPIRY_MARGIN_MS = 1000;

/** Asks the store what the learner owns. Without an answer, the cached entitlement is kept. */
export async function verifyEntitlement(services: Services): Promise<EntitlementChange> {
  // Offline, Google Play answers from a cache that can omit purchases.
  if (!(await isOnline())) return 'none';

  const { tier } = await getEntitlement(services.database);
  const entitlement = await services.billing.currentEntitlement().catch(() => null);
  // Passing `tier` keeps a slow answer from undoing a purchase that was made in the meantime.
  return entitlement === null ? 'none' : saveEntitlement(services, entitlement, tier);
}

/** A subscription is verified at its expiry and otherwise hourly, which covers a grace period. */
export function getVerificationDelayMs(expiresAt: number, now: number): number {
  if (expiresAt <= now) return millisecondsInHour;
  return Math.min(expiresAt - now + EXPIRY_MARGIN_MS, millisecondsInHour);
}
