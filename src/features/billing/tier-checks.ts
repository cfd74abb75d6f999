import sql, { type Sql } from 'sql-template-tag';

import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import {
  fitsFreeLimit,
  type ProFeature,
  type Quota,
  TierLimitError,
} from '@/features/billing/tier-rules';
import type { SqlReader } from '@/types/database';

const QUOTA_ROWS: Record<Quota, Sql> = {
  subjects: sql`Subject WHERE NOT isLocked`,
  sources: sql`Source WHERE isSaved AND status != 'failed' AND NOT isLocked`,
  reviewItems: sql`ActiveReviewItem`,
};

export async function countQuotaUsage(reader: SqlReader, quota: Quota): Promise<number> {
  const { usedCount } = await reader.getOne<{ usedCount: number }>(
    sql`SELECT COUNT(*) AS usedCount FROM ${QUOTA_ROWS[quota]}`,
  );
  return usedCount;
}

export async function hasProAccess(reader: SqlReader): Promise<boolean> {
  const { tier } = await getEntitlement(reader);
  return tier === 'pro';
}

export async function hasQuota(
  reader: SqlReader,
  quota: Quota,
  addedCount: number,
): Promise<boolean> {
  if (await hasProAccess(reader)) return true;
  return fitsFreeLimit(quota, await countQuotaUsage(reader, quota), addedCount);
}

export async function assertQuota(
  reader: SqlReader,
  quota: Quota,
  addedCount: number,
): Promise<void> {
  if (!(await hasQuota(reader, quota, addedCount))) throw new TierLimitError(quota);
}

export async function assertProAccess(reader: SqlReader, feature: ProFeature): Promise<void> {
  if (!(await hasProAccess(reader))) throw new TierLimitError(feature);
}

export function assertUnlocked({ isLocked }: { isLocked: boolean }): void {
  if (isLocked) throw new TierLimitError('locked');
}
