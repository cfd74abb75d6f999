import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { assertUnlocked } from '@/features/billing/tier-checks';
import { applyQuestionEdit } from '@/features/library/apply-question-edit';
import type { QuestionForm } from '@/features/library/question-form';
import { deleteQuestionRows, updateQuestionText } from '@/features/questions/question-repository';
import { getSourcePassage } from '@/features/questions/source-passage';
import type { StorageServices } from '@/types/services';

export function editQuestion(
  { database }: StorageServices,
  { questionId, form }: { questionId: string; form: QuestionForm },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { question, source, excerpt } = await getSourcePassage(transaction, questionId);
    assertUnlocked(source);
    await updateQuestionText(transaction, applyQuestionEdit(question, form, excerpt.highlight));
  });
}

export function deleteQuestion({ database }: StorageServices, questionId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteQuestionRows(transaction, [questionId]);
    await applyTierLimits(transaction);
  });
}
