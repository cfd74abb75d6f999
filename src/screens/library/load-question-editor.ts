import { getSourcePassage, type SourcePassage } from '@/features/questions/source-passage';
import { findReviewItem } from '@/features/review/review-repository';
import type { ReviewItem } from '@/types/review';
import type { StorageServices } from '@/types/services';

export type QuestionEditorData = {
  now: number;
  passage: SourcePassage;
  reviewItem: ReviewItem | null;
};

export async function loadQuestionEditor(
  { database, clock }: StorageServices,
  questionId: string,
): Promise<QuestionEditorData> {
  return {
    now: clock.getNow(),
    passage: await getSourcePassage(database, questionId),
    reviewItem: await findReviewItem(database, questionId),
  };
}
