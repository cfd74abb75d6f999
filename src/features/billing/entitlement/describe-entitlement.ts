import { PRODUCT_NAMES } from '@/features/billing/purchase/billing-messages';
import { formatDate } from '@/lib/format';
import type { StoreEntitlement } from '@/types/billing';

/** Returns the plan and its term, such as "Yearly · until 8 Jan 2028". */
export function describeEntitlement({ product, expiresAt }: StoreEntitlement, now: number): string {
  if (product === null) return 'Free';

  const name = PRODUCT_NAMES[product];
  if (product === 'lifetime') return `${name} · yours to keep`;
  if (expiresAt === null) return `${name} subscription`;
  if (expiresAt <= now) return `${name} · renewal not yet confirmed`;
  return `${name} · until ${formatDate(expiresAt, now)}`;
}
