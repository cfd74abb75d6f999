import { uniq } from 'es-toolkit';

import { drawQuestion } from '@/features/exam/draw-question';
import { getExamPlan, listExamAnswers, listExamCandidates } from '@/features/exam/exam-repository';
import { updateSessionQuestions } from '@/features/quiz/session-repository';
import { createRandomSource, deriveSeed } from '@/lib/random';
import type { Transaction } from '@/types/database';
import type { QuizSession } from '@/types/quiz';

/** Draws the exam's next `drawCount` questions, as far as its plan goes, and stores them. */
export async function extendExam(
  transaction: Transaction,
  session: QuizSession,
  drawCount: number,
): Promise<QuizSession> {
  const { poolSequence, questionIdsByPool } = await getExamPlan(transaction, session.id);
  const answers = await listExamAnswers(transaction, session.id);
  const candidatesByPool = {
    weak: await listExamCandidates(transaction, questionIdsByPool.weak),
    due: await listExamCandidates(transaction, questionIdsByPool.due),
    random: await listExamCandidates(transaction, questionIdsByPool.random),
  };

  const questionIds = [...session.questionIds];
  const sourceIds = [...session.sourceIds];
  const firstIndex = questionIds.length;
  const random = createRandomSource(deriveSeed(`${session.id}:${firstIndex}`));
  for (const pool of poolSequence.slice(firstIndex, firstIndex + drawCount)) {
    const candidate = drawQuestion(
      { pool, candidatesByPool, drawnQuestionIds: questionIds, answers },
      random,
    );
    if (candidate === undefined) break;
    questionIds.push(candidate.questionId);
    sourceIds.push(candidate.sourceId);
  }

  const extendedSession = { ...session, questionIds, sourceIds: uniq(sourceIds) };
  await updateSessionQuestions(transaction, extendedSession);
  return extendedSession;
}
