import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import type { Span } from '@/features/notes/note-structure';
import { relocateSpan } from '@/features/notes/relocate-span';
import {
  deleteQuestionRows,
  listSourceQuestions,
  updateQuestionSpan,
} from '@/features/questions/question-repository';
import { replacePageText } from '@/features/sources/edit-source';
import { deleteSourceDrafts, listEditablePages } from '@/features/sources/page-draft-repository';
import type { SqlReader } from '@/types/database';
import type { Question } from '@/types/question';
import type { StorageServices } from '@/types/services';

/** `span` is null if the draft no longer contains the question's passage. */
type Relocation = { questionId: string; span: Span | null };

/** Returns the number of questions that `applyPageDrafts` would delete. */
export async function countUngroundedQuestions(
  reader: SqlReader,
  sourceId: string,
): Promise<number> {
  const relocations = await listRelocations(reader, sourceId);
  return relocations.filter(({ span }) => span === null).length;
}

/** Applies the source's drafts, moves each span, and deletes questions whose passage is gone. */
export function applyPageDrafts({ database }: StorageServices, sourceId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { questionId, span } of await listRelocations(transaction, sourceId)) {
      if (span === null) await deleteQuestionRows(transaction, [questionId]);
      else await updateQuestionSpan(transaction, questionId, span);
    }
    for (const page of await listEditablePages(transaction, sourceId)) {
      if (page.draftText !== null) await replacePageText(transaction, page, page.draftText);
    }
    await applyTierLimits(transaction);
  });
}

export function discardPageDrafts({ database }: StorageServices, sourceId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteSourceDrafts(transaction, sourceId));
}

async function listRelocations(reader: SqlReader, sourceId: string): Promise<Relocation[]> {
  const pages = await listEditablePages(reader, sourceId);
  const questions = await listSourceQuestions(reader, sourceId);
  return pages.flatMap(({ pageIndex, text, draftText }) => {
    if (draftText === null) return [];
    return questions
      .filter((question) => question.pageIndex === pageIndex)
      .map((question) => ({
        questionId: question.id,
        span: relocateQuestion(question, text, draftText),
      }));
  });
}

function relocateQuestion(question: Question, text: string, draftText: string): Span | null {
  const span = relocateSpan(text, draftText, question);
  if (span === null) return null;

  // `relocateSpan` ignores punctuation, so it also matches an answer corrected from "-5" to "5".
  const answer = question.answer.toLowerCase();
  const hadAnswer = text.slice(question.spanStart, question.spanEnd).toLowerCase().includes(answer);
  return hadAnswer && !draftText.toLowerCase().includes(answer) ? null : span;
}
