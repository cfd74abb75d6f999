import { subDays } from 'date-fns/subDays';

import { hasQuota } from '@/features/billing/tier-checks';
import { generateRound } from '@/features/questions/generate-round';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { advanceSession } from '@/features/quiz/advance-session';
import { submitAnswer } from '@/features/quiz/answer-actions';
import { startPractice } from '@/features/quiz/start-session';
import { createPastedSource } from '@/features/sources/create-pasted-source';
import { saveSubject } from '@/features/subjects/subject-actions';
import { createRandomSource } from '@/lib/random';
import type { Services } from '@/types/services';

import { SAMPLE_SUBJECTS } from './sample-subjects';

const HISTORY_DAY_COUNT = 7;
const DAILY_ACCURACY_GAIN = 0.03;

/** Adds as many sample subjects as the tier allows, each with a week of study history. */
export async function loadSampleLibrary(services: Services): Promise<void> {
  const random = createRandomSource(1);

  for (const { name, color, accuracy, notes } of SAMPLE_SUBJECTS) {
    if (!(await hasQuota(services.database, 'subjects', 1))) return;
    const subjectId = await saveSubject(services, { name, color });

    for (const text of notes) {
      const pastServices = shiftClock(services, HISTORY_DAY_COUNT);
      const sessionId = await generateRound(pastServices, {
        sourceIds: [await createPastedSource(pastServices, { text, subjectId })],
        count: 10,
        types: QUESTION_TYPES,
        signal: new AbortController().signal,
        onProgress: () => undefined,
      });
      await answerSession(pastServices, sessionId, () => random() < accuracy);
    }

    for (let dayIndex = 1; dayIndex < HISTORY_DAY_COUNT; dayIndex += 1) {
      const pastServices = shiftClock(services, HISTORY_DAY_COUNT - dayIndex);
      const sessionId = await startPractice(pastServices, { subjectId });
      await answerSession(
        pastServices,
        sessionId,
        () => random() < accuracy + dayIndex * DAILY_ACCURACY_GAIN,
      );
    }
  }
}

function shiftClock(services: Services, daysAgo: number): Services {
  const time = subDays(services.clock.getNow(), daysAgo).getTime();
  return { ...services, clock: { ...services.clock, getNow: () => time } };
}

async function answerSession(
  services: Services,
  sessionId: string | null,
  isCorrect: () => boolean,
): Promise<void> {
  if (sessionId === null) return;
  let step = await advanceSession(services, sessionId);
  while (step !== null) {
    const { question } = step;
    const response = isCorrect() ? question.answer : '';
    await submitAnswer(services, { sessionId, question, response, durationMs: 12_000 });
    step = await advanceSession(services, sessionId);
  }
}
