import { millisecondsInDay } from 'date-fns/constants';
import { groupBy, range } from 'es-toolkit';

import { computeSchedule } from '@/features/review/scheduler';
import { type RandomSource, shuffleItems } from '@/lib/random';
import type { Attempt, QuizSession } from '@/types/quiz';
import type { ReviewItem } from '@/types/review';

import { pickItem } from './synthetic-notes';

export const HISTORY_DURATION_MS = 180 * millisecondsInDay;

const SESSIONS_PER_SOURCE = 20;
const QUESTIONS_PER_SESSION = 10;
const ANSWER_DURATION_MS = 12_000;
const TOTAL_ACCURACY_GAIN = 0.3;

export type SyntheticContext = { now: number; random: RandomSource; createId: () => string };

export type StudiedSource = {
  sourceId: string;
  subjectId: string;
  questionIds: string[];
  /** The chance of a correct answer at the start of the history. */
  initialAccuracy: number;
};

type History = {
  sessions: QuizSession[];
  attempts: Attempt[];
  reviewItems: Omit<ReviewItem, 'state'>[];
};

/** Returns half a year of practice rounds, and the review items that their misses leave. */
export function buildHistory(
  sources: readonly StudiedSource[],
  context: SyntheticContext,
): History {
  const sessionCount = sources.length * SESSIONS_PER_SOURCE;
  const rounds = range(sessionCount).map((index) =>
    buildRound(pickItem(sources, context.random), index / sessionCount, context),
  );
  const attempts = rounds.flatMap((round) => round.attempts);
  const reviewItems = Object.entries(groupBy(attempts, (attempt) => attempt.questionId)).flatMap(
    ([questionId, questionAttempts]) => {
      const schedule = computeSchedule(questionAttempts);
      return schedule ? [{ id: context.createId(), questionId, ...schedule }] : [];
    },
  );
  return { sessions: rounds.map((round) => round.session), attempts, reviewItems };
}

/** `elapsedFraction` is the round's position in the history, from 0 to 1. */
function buildRound(
  source: StudiedSource,
  elapsedFraction: number,
  { now, random, createId }: SyntheticContext,
): { session: QuizSession; attempts: Attempt[] } {
  const sessionId = createId();
  const endedAt = Math.round(now - HISTORY_DURATION_MS * (1 - elapsedFraction));
  const startedAt = endedAt - QUESTIONS_PER_SESSION * ANSWER_DURATION_MS;
  const questionIds = shuffleItems(source.questionIds, random).slice(0, QUESTIONS_PER_SESSION);
  const attempts = questionIds.map((questionId, index) => ({
    id: createId(),
    sessionId,
    questionId,
    response: '',
    correct: random() < source.initialAccuracy + TOTAL_ACCURACY_GAIN * elapsedFraction,
    answeredAt: startedAt + (index + 1) * ANSWER_DURATION_MS,
    durationMs: ANSWER_DURATION_MS,
    revision: 0,
  }));
  const session: QuizSession = {
    id: sessionId,
    mode: 'practice',
    subjectIds: [source.subjectId],
    sourceIds: [source.sourceId],
    questionIds,
    questionCount: questionIds.length,
    score: attempts.filter((attempt) => attempt.correct).length,
    startedAt,
    endedAt,
    timeLimitSec: null,
  };
  return { session, attempts };
}
