import { hasProAccess } from '@/features/billing/tier-checks';
import { useScreenQuery } from '@/lib/use-screen-query';

/** Returns undefined while the entitlement loads. */
export function useProAccess(): boolean | undefined {
  return useScreenQuery(['proAccess'], ({ database }) => hasProAccess(database)).data;
}
