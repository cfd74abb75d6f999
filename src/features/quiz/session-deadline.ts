import { millisecondsInSecond } from 'date-fns/constants';

import type { QuizSession } from '@/types/quiz';

/** Returns null for a session without a timer. */
export function getDeadline({ startedAt, timeLimitSec }: QuizSession): number | null {
  return timeLimitSec === null ? null : startedAt + timeLimitSec * millisecondsInSecond;
}

export function isPastDeadline(session: QuizSession, time: number): boolean {
  const deadline = getDeadline(session);
  return deadline !== null && time >= deadline;
}

export class SessionEndedError extends Error {
  override name = 'SessionEndedError';

  constructor(sessionId: string) {
    super(`Session ${sessionId} has ended or passed its deadline, and accepts no answer`);
  }
}
