import { memoize } from 'es-toolkit';

import { listSourceScores, type SourceScore } from '@/features/exam/exam-repository';
import { isPastDeadline } from '@/features/quiz/session-deadline';
import type { AnsweredQuestion, SessionResults } from '@/features/quiz/session-results';
import { getPage } from '@/features/sources/page-repository';
import { getSource } from '@/features/sources/source-repository';
import type { SqlReader } from '@/types/database';
import type { Source, SourcePage } from '@/types/source';

export type ExamReportEntry = AnsweredQuestion & {
  questionNumber: number;
  source: Source;
  page: SourcePage;
};

/** What an exam withholds until it ends. */
export type ExamReport = {
  entries: ExamReportEntry[];
  sourceScores: SourceScore[];
  /** The questions that were still unanswered at the deadline. */
  expiredCount: number;
};

export async function getExamReport(
  reader: SqlReader,
  { session, answers }: SessionResults,
): Promise<ExamReport> {
  const getCachedSource = memoize((sourceId: string) => getSource(reader, sourceId));
  const entries = await Promise.all(
    answers.map(async ({ question, attempt }) => ({
      question,
      attempt,
      questionNumber: session.questionIds.indexOf(question.id) + 1,
      source: await getCachedSource(question.sourceId),
      page: await getPage(reader, question),
    })),
  );
  const expiredAnswers = answers.filter(({ attempt }) =>
    isPastDeadline(session, attempt.answeredAt),
  );
  return {
    entries,
    sourceScores: await listSourceScores(reader, session.id),
    expiredCount: expiredAnswers.length,
  };
}
