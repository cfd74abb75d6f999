import { getQuestionIdentity } from '@/features/generation/question-identity';
import type { Question, QuestionDraft } from '@/types/question';
import type { Crypto } from '@/types/services';
import type { SourcePage } from '@/types/source';

/** Gives a draft its id and hash. `pages` are the pages of the draft's source. */
export async function createQuestion(
  crypto: Crypto,
  draft: QuestionDraft,
  pages: readonly SourcePage[],
): Promise<Question> {
  const page = pages.find(({ pageIndex }) => pageIndex === draft.pageIndex);
  if (page === undefined) throw new RangeError(`pages has no pageIndex ${draft.pageIndex}`);

  return {
    ...draft,
    id: crypto.createId(),
    sourceId: page.sourceId,
    hash: await crypto.hashText(getQuestionIdentity(draft, page.text)),
    flagged: false,
    editedByUser: false,
  };
}
