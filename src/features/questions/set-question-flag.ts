import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { updateQuestionFlag } from '@/features/questions/question-repository';
import type { StorageServices } from '@/types/services';

export function setQuestionFlag(
  { database }: StorageServices,
  { questionId, flagged }: { questionId: string; flagged: boolean },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateQuestionFlag(transaction, questionId, flagged);
    // A flagged question's review item uses no quota, so restoring it can exceed the limit.
    await applyTierLimits(transaction);
  });
}
