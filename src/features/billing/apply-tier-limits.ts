import sql from 'sql-template-tag';

import { hasProAccess } from '@/features/billing/tier-checks';
import { FREE_LIMITS } from '@/features/billing/tier-rules';
import type { Transaction } from '@/types/database';

/**
 * Locks and suspends what exceeds the current tier, and restores what fits. It deletes nothing and
 * changes no schedule. Call it after a tier change, a deletion and a merge.
 */
export async function applyTierLimits(transaction: Transaction): Promise<void> {
  if (await hasProAccess(transaction)) {
    await removeLimits(transaction);
  } else {
    await applyFreeLimits(transaction);
  }
}

async function removeLimits(transaction: Transaction): Promise<void> {
  await transaction.run(sql`UPDATE Subject SET isLocked = 0 WHERE isLocked = 1`);
  await transaction.run(sql`UPDATE Source SET isLocked = 0 WHERE isLocked = 1`);
  await transaction.run(sql`UPDATE ReviewItem SET isSuspended = 0 WHERE isSuspended = 1`);
}

// Each ranking prefers rows that are already active, so a repeated run only fills free quota.
async function applyFreeLimits(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    UPDATE Subject SET isLocked = id NOT IN (
      SELECT id FROM Subject
      ORDER BY isLocked,
        EXISTS (SELECT 1 FROM Source WHERE subjectId = Subject.id AND status != 'failed') DESC,
        (SELECT MAX(lastAnsweredAt) FROM QuestionProgress WHERE subjectId = Subject.id) DESC,
        createdAt DESC, rowid DESC
      LIMIT ${FREE_LIMITS.subjects})`);

  await transaction.run(sql`
    UPDATE Source SET isLocked = isSaved AND status != 'failed' AND id NOT IN (
      SELECT Source.id FROM Source JOIN Subject ON Subject.id = Source.subjectId
      WHERE NOT Subject.isLocked AND Source.status != 'failed'
      ORDER BY Source.isLocked, Source.createdAt DESC, Source.rowid DESC
      LIMIT ${FREE_LIMITS.sources})`);

  const exceedsLimit = sql`id NOT IN (
    SELECT ReviewItem.id FROM ReviewItem JOIN Question ON Question.id = questionId
    WHERE sourceId IN (SELECT id FROM Source WHERE NOT isLocked) AND NOT flagged
    ORDER BY isSuspended, dueAt, questionId
    LIMIT ${FREE_LIMITS.reviewItems})`;
  // Without WHERE, each run would rewrite the thousands of items of a downgraded library.
  await transaction.run(sql`
    UPDATE ReviewItem SET isSuspended = NOT isSuspended WHERE isSuspended != (${exceedsLimit})`);
}
