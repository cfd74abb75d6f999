import { listSourceScores, type SourceScore } from '@/features/exam/exam-repository';
import { getSourcePassage, type SourcePassage } from '@/features/questions/source-passage';
import { isPastDeadline } from '@/features/quiz/session-deadline';
import type { SessionResults } from '@/features/quiz/session-results';
import type { SqlReader } from '@/types/database';
import type { Attempt } from '@/types/quiz';

export type ExamReportEntry = { questionNumber: number; attempt: Attempt; passage: SourcePassage };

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
  const entries = await Promise.all(
    answers.map(async ({ question, attempt }) => ({
      questionNumber: session.questionIds.indexOf(question.id) + 1,
      attempt,
      passage: await getSourcePassage(reader, question.id),
    })),
  );
  return {
    entries,
    sourceScores: await listSourceScores(reader, session.id),
    expiredCount: answers.filter(({ attempt }) => isPastDeadline(session, attempt.answeredAt))
      .length,
  };
}
