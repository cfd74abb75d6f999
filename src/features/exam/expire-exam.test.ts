import { addQuestions, addSavedQuestion } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { setTier } from '@test/set-tier';

import { FREE_LIMITS } from '@/features/billing/tier-rules';
import { endExpiredExams } from '@/features/exam/expire-exam';
import { startExam } from '@/features/exam/start-exam';
import { listResumePoints } from '@/features/quiz/resume-points';
import { countSuspendedReviewItems } from '@/features/review/review-queue-repository';

const TIME_LIMIT_MINUTES = 5;

async function setUpExam({ elapsedMinutes, questionCount = 10 }) {
  const services = createTestServices();
  await setTier(services, 'pro');
  const { subject, source } = await addSavedQuestion(services);
  await addQuestions(services, source.id, questionCount);
  await startExam(services, {
    subjectIds: [subject.id],
    questionCount,
    timeLimitMinutes: TIME_LIMIT_MINUTES,
  });
  services.clock.advanceMinutes(elapsedMinutes);
  return services;
}

describe('endExpiredExams', () => {
  it('leaves an exam open before its deadline', async () => {
    const services = await setUpExam({ elapsedMinutes: TIME_LIMIT_MINUTES - 1 });
    await endExpiredExams(services);
    expect(await listResumePoints(services.database)).toMatchObject([{ kind: 'unfinishedQuiz' }]);
  });

  it('offers the results once, however often it runs', async () => {
    const services = await setUpExam({ elapsedMinutes: TIME_LIMIT_MINUTES });
    await endExpiredExams(services);
    await endExpiredExams(services);
    expect(await listResumePoints(services.database)).toMatchObject([{ kind: 'unseenResults' }]);
  });
});

it('keeps every miss of an exam that expired before a downgrade', async () => {
  const services = await setUpExam({
    elapsedMinutes: TIME_LIMIT_MINUTES,
    questionCount: FREE_LIMITS.reviewItems + 2,
  });
  await setTier(services, 'free');
  expect(await countSuspendedReviewItems(services.database)).toBe(2);
});
