import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';

import { listSavedSources, type SourceSummary } from '@/features/sources/source-repository';
import type { SqlReader, SqlRow } from '@/types/database';
import type { Question } from '@/types/question';

type QuestionSummary = Pick<
  Question,
  'id' | 'sourceId' | 'type' | 'prompt' | 'answer' | 'pageIndex' | 'flagged'
> & {
  /** True if the question has a review item that can fall due. */
  isInReview: boolean;
};

export type LibraryQuestion = QuestionSummary & { source: SourceSummary };

export type Library = { sources: SourceSummary[]; questions: LibraryQuestion[] };

/** Returns the saved sources, the newest first, and their questions in the same order. */
export async function getLibrary(reader: SqlReader): Promise<Library> {
  const sources = await listSavedSources(reader);
  const rows = await reader.getAll<SqlRow<QuestionSummary>>(sql`
    SELECT Question.id, sourceId, type, prompt, answer, pageIndex, flagged,
      isSuspended IS 0 AND NOT flagged AS isInReview
    FROM Question LEFT JOIN ReviewItem ON questionId = Question.id
    ORDER BY sourceId, pageIndex, spanStart`);
  const rowsBySourceId = groupBy(rows, (row) => row.sourceId);

  const questions = sources.flatMap((source) =>
    (rowsBySourceId[source.id] ?? []).map((row) => ({
      ...row,
      source,
      flagged: row.flagged === 1,
      isInReview: row.isInReview === 1,
    })),
  );
  return { sources, questions };
}
