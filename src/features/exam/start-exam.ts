import { secondsInMinute } from 'date-fns/constants';

import { assertProAccess } from '@/features/billing/tier-checks';
import { EXAM_QUESTION_COUNT, EXAM_TIME_LIMIT_MINUTES } from '@/features/exam/exam-limits';
import {
  deleteEndedExamPlans,
  insertExamPlan,
  listExamSources,
} from '@/features/exam/exam-repository';
import { extendExam } from '@/features/exam/extend-exam';
import { planExam } from '@/features/exam/plan-exam';
import { insertSession } from '@/features/quiz/session-repository';
import { createRandomSource, deriveSeed } from '@/lib/random';
import type { QuizSession } from '@/types/quiz';
import type { StorageServices } from '@/types/services';

export type ExamSettings = {
  subjectIds: string[];
  questionCount: number;
  timeLimitMinutes: number | null;
};

/** Returns the session's id, or null if the subjects have no question. */
export function startExam(
  { database, clock, crypto }: StorageServices,
  { subjectIds, questionCount, timeLimitMinutes }: ExamSettings,
): Promise<string | null> {
  return database.runTransaction(async (transaction) => {
    assertInRange('questionCount', questionCount, EXAM_QUESTION_COUNT);
    if (timeLimitMinutes !== null) {
      assertInRange('timeLimitMinutes', timeLimitMinutes, EXAM_TIME_LIMIT_MINUTES);
    }
    await assertProAccess(transaction, 'exam');

    const sources = await listExamSources(transaction, subjectIds, clock.getNow());
    if (sources.length === 0) return null;

    const id = crypto.createId();
    const plan = planExam(sources, questionCount, createRandomSource(deriveSeed(id)));
    const session: QuizSession = {
      id,
      mode: 'exam',
      subjectIds,
      sourceIds: [],
      questionIds: [],
      questionCount: plan.poolSequence.length,
      score: 0,
      startedAt: clock.getNow(),
      endedAt: null,
      timeLimitSec: timeLimitMinutes === null ? null : timeLimitMinutes * secondsInMinute,
    };
    await insertSession(transaction, session);
    await deleteEndedExamPlans(transaction);
    await insertExamPlan(transaction, id, plan);
    await extendExam(transaction, session, 1);
    return id;
  });
}

function assertInRange(
  name: string,
  value: number,
  { min, max }: { min: number; max: number },
): void {
  if (value < min || value > max) {
    throw new RangeError(`${name} ${value} is outside [${min}, ${max}]`);
  }
}
