import { addQuestions, addSavedQuestion, missQuestions } from '@test/builders';
import { createTestServices } from '@test/create-test-services';

import { listResumePoints } from '@/features/quiz/resume-points';
import { startReview, startRound } from '@/features/quiz/start-session';
import { RELEARN_DELAY_MINUTES } from '@/features/review/scheduler';

describe('an unfinished review', () => {
  async function setUpUnfinishedReview() {
    const services = createTestServices();
    const { source } = await addSavedQuestion(services);
    const questions = await addQuestions(services, source.id, 2);
    await missQuestions(services, questions);
    services.clock.advanceMinutes(RELEARN_DELAY_MINUTES);
    await startReview(services);
    return { services, questions };
  }

  it('is replaced by a new review of its questions', async () => {
    const { services } = await setUpUnfinishedReview();
    const sessionId = await startReview(services);
    expect(await listResumePoints(services.database)).toMatchObject([{ id: sessionId }]);
  });

  it('is still offered after a practice round starts', async () => {
    const { services, questions } = await setUpUnfinishedReview();
    await startRound(services, { questionIds: [questions[0].id] });
    expect(await listResumePoints(services.database)).toHaveLength(2);
  });
});
