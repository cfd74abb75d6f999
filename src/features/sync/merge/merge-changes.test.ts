import { answerQuestion } from '@test/builders';
import { setTier } from '@test/set-tier';
import { addSharedQuestion, createDevice, createDevicePair, syncDevices } from '@test/sync-devices';

import { overrideGrade } from '@/features/quiz/answer-actions';
import { getAttempt, listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { removeFromReview } from '@/features/review/review-actions';
import { findReviewItem } from '@/features/review/review-repository';
import { deleteSources } from '@/features/sources/delete-sources';
import { getSource } from '@/features/sources/source-repository';
import { enableSync } from '@/features/sync/sync-actions';

/** Both devices hold the question and have synced the phone's miss on it. */
async function setUpSyncedMiss() {
  const { phone, tablet } = await createDevicePair();
  const phoneQuestion = await addSharedQuestion(phone);
  const tabletQuestion = await addSharedQuestion(tablet);
  const miss = await answerQuestion(phone, phoneQuestion, { correct: false });
  await syncDevices(phone, tablet, phone);
  return { phone, tablet, phoneQuestion, tabletQuestion, miss };
}

describe('attempts', () => {
  it('schedules a question from the attempts of both devices', async () => {
    const { phone, tablet, phoneQuestion, tabletQuestion } = await setUpSyncedMiss();

    tablet.clock.advanceMinutes(10);
    await answerQuestion(tablet, tabletQuestion, { correct: true });
    await syncDevices(tablet, phone);

    expect(await findReviewItem(phone.database, phoneQuestion.id)).toMatchObject({
      lapses: 1,
      repetitions: 1,
    });
  });

  it('applies an overridden grade to the attempt and its schedule', async () => {
    const { phone, tablet, tabletQuestion, miss } = await setUpSyncedMiss();

    await overrideGrade(phone, { attemptId: miss.id, correct: true });
    await syncDevices(phone, tablet);

    expect(await getAttempt(tablet.database, miss.id)).toMatchObject({
      correct: true,
      revision: 1,
    });
    expect(await findReviewItem(tablet.database, tabletQuestion.id)).toBeNull();
  });
});

describe('Remove from review', () => {
  it('removes the item from the other device', async () => {
    const { phone, tablet, phoneQuestion, tabletQuestion } = await setUpSyncedMiss();

    await removeFromReview(tablet, tabletQuestion.id);
    await syncDevices(tablet, phone);

    expect(await findReviewItem(phone.database, phoneQuestion.id)).toBeNull();
  });

  it('is overridden by a miss that the removing device had not seen', async () => {
    const { phone, tablet, phoneQuestion, tabletQuestion } = await setUpSyncedMiss();

    await answerQuestion(phone, phoneQuestion, { correct: false });
    await removeFromReview(tablet, tabletQuestion.id);
    await syncDevices(phone, tablet);

    expect(await findReviewItem(tablet.database, tabletQuestion.id)).toMatchObject({ lapses: 2 });
  });

  it('still applies when sync is switched on afterwards', async () => {
    const device = createDevice();
    const question = await addSharedQuestion(device);
    await answerQuestion(device, question, { correct: false });
    await removeFromReview(device, question.id);

    await setTier(device, 'pro');
    await enableSync(device);
    await syncDevices(device);

    expect(await findReviewItem(device.database, question.id)).toBeNull();
  });
});

describe('a deleted source', () => {
  it('loses its progress on the other device, but not the notes or questions', async () => {
    const { phone, tablet, phoneQuestion, tabletQuestion } = await setUpSyncedMiss();

    await deleteSources(tablet, [tabletQuestion.sourceId]);
    await syncDevices(tablet, phone);

    expect(await listQuestionAttempts(phone.database, phoneQuestion.id)).toEqual([]);
    expect(await findReviewItem(phone.database, phoneQuestion.id)).toBeNull();
    expect(await getSource(phone.database, phoneQuestion.sourceId)).toMatchObject({
      questionCount: 1,
    });
  });

  it('syncs only new progress once it is imported again', async () => {
    const { phone, tablet, phoneQuestion, tabletQuestion } = await setUpSyncedMiss();
    await deleteSources(phone, [phoneQuestion.sourceId]);

    const question = await addSharedQuestion(phone, phoneQuestion.subjectId);
    const { id } = await answerQuestion(phone, question, { correct: false });
    await syncDevices(phone, tablet);

    expect(await listQuestionAttempts(tablet.database, tabletQuestion.id)).toMatchObject([{ id }]);
  });
});
