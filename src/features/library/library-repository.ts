import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';

import { listSavedSources, type SourceSummary } from '@/features/sources/source-repository';
import type { SqlReader, SqlRow } from '@/types/database';
import type { Question } from '@/types/question';

type QuestionSummary = Pick<
  Question,
  'id' | 'sourceId' | 'type' | 'prompt' | 'answer' | 'pageIndex' | 'flagged'
>;

export type LibraryQuestion = Omit<QuestionSummary, 'sourceId'> & {
  source: SourceSummary;
  /** True if the question has a review item that can fall due. */
  isInReview: boolean;
};

export type Library = { sources: SourceSummary[]; questions: LibraryQuestion[] };

/** Returns the saved sources, the newest first, and their questions in the same order. */
export async function getLibrary(reader: SqlReader): Promise<Library> {
  const sources = await listSavedSources(reader);
  const rows = await reader.getAll<SqlRow<QuestionSummary>>(sql`
    SELECT id, sourceId, type, prompt, answer, pageIndex, flagged FROM Question
    ORDER BY sourceId, pageIndex, spanStart`);
  const reviewQuestionIds = new Set(await listReviewQuestionIds(reader));
  const rowsBySourceId = groupBy(rows, (row) => row.sourceId);

  // The fields are listed because spreading thousands of rows is slow without a JIT.
  const questions = sources.flatMap((source) =>
    (rowsBySourceId[source.id] ?? []).map((row) => ({
      id: row.id,
      type: row.type,
      prompt: row.prompt,
      answer: row.answer,
      pageIndex: row.pageIndex,
      source,
      flagged: row.flagged === 1,
      isInReview: reviewQuestionIds.has(row.id),
    })),
  );
  return { sources, questions };
}

async function listReviewQuestionIds(reader: SqlReader): Promise<string[]> {
  const { idsJson } = await reader.getOne<{ idsJson: string }>(
    sql`SELECT json_group_array(questionId) AS idsJson FROM ActiveReviewItem`,
  );
  return JSON.parse(idsJson);
}
