import { addSubject, answerQuestion, missQuestions } from '@test/builders';
import { addSharedQuestion, createDevicePair, type Device, syncDevices } from '@test/sync-devices';

import * as generator from '@/features/generation/rule-based-generator';
import { generateRound } from '@/features/questions/generate-round';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { listSourceQuestions } from '@/features/questions/question-repository';
import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { countReviewItemsDueBy } from '@/features/review/review-queue-repository';
import { saveQuickQuiz } from '@/features/review/save-to-study-loop';
import { createPastedSource } from '@/features/sources/create-pasted-source';
import { deleteSources } from '@/features/sources/delete-sources';
import { savePageText } from '@/features/sources/edit-source';
import { listPages } from '@/features/sources/page-repository';
import { countUnmatchedQuestions } from '@/features/sync/merge/unmatched-repository';
import { runSync } from '@/features/sync/run-sync';

const NOTES = `# Rocks

Basalt: a dark rock that forms when lava cools quickly
Granite: a coarse rock that forms when magma cools underground
Marble: a rock that forms when limestone is heated and compressed
Shale: a soft rock made of compacted mud
Pumice: a light rock full of trapped gas bubbles`;

const QUESTION_COUNT = 3;

/** The phone has pushed a miss on each of three generated questions. */
async function setUpPushedMisses() {
  const { phone, tablet } = await createDevicePair();
  const sourceId = await createPastedSource(phone, {
    text: NOTES,
    subjectId: (await addSubject(phone)).id,
  });
  await generateRound(phone, {
    sourceIds: [sourceId],
    count: QUESTION_COUNT,
    types: QUESTION_TYPES,
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  await missQuestions(phone, await listSourceQuestions(phone.database, sourceId));
  await syncDevices(phone);
  return {
    tablet,
    subjectId: (await addSubject(tablet)).id,
    hashes: await listHashes(phone, sourceId),
  };
}

async function listHashes({ database }: Device, sourceId: string) {
  return (await listSourceQuestions(database, sourceId)).map(({ hash }) => hash).sort();
}

function countReviewItems({ database }: Device) {
  return countReviewItemsDueBy(database, Number.MAX_SAFE_INTEGER);
}

afterEach(() => jest.restoreAllMocks());

describe('progress for a hash that the device lacks', () => {
  it('is kept outside the due counts', async () => {
    const { tablet } = await setUpPushedMisses();

    await syncDevices(tablet);

    expect(await countUnmatchedQuestions(tablet.database)).toBe(QUESTION_COUNT);
    expect(await countReviewItems(tablet)).toBe(0);
  });

  it('gets its questions from notes imported before the pull', async () => {
    const { tablet, subjectId, hashes } = await setUpPushedMisses();
    const sourceId = await createPastedSource(tablet, { text: NOTES, subjectId });

    await syncDevices(tablet);

    expect(await listHashes(tablet, sourceId)).toEqual(hashes);
    expect(await countReviewItems(tablet)).toBe(QUESTION_COUNT);
  });

  it('gets its questions from notes imported after the pull, even offline', async () => {
    const { tablet, subjectId, hashes } = await setUpPushedMisses();
    await syncDevices(tablet);
    const sourceId = await createPastedSource(tablet, { text: NOTES, subjectId });

    await runSync(tablet, { isConnected: false, signal: new AbortController().signal });

    expect(await listHashes(tablet, sourceId)).toEqual(hashes);
    expect(await countReviewItems(tablet)).toBe(QUESTION_COUNT);
  });

  it('gets its questions once an edit makes the notes the same', async () => {
    const { tablet, subjectId } = await setUpPushedMisses();
    const sourceId = await createPastedSource(tablet, {
      text: 'These notes are not typed up yet.',
      subjectId,
    });
    await syncDevices(tablet);
    const [page] = await listPages(tablet.database, sourceId);

    await savePageText(tablet, { pageId: page.id, text: NOTES });
    await syncDevices(tablet);

    expect(await countReviewItems(tablet)).toBe(QUESTION_COUNT);
  });

  it('is found by the run after an aborted one', async () => {
    const { tablet, subjectId } = await setUpPushedMisses();
    await createPastedSource(tablet, { text: NOTES, subjectId });
    const controller = new AbortController();
    controller.abort();

    await runSync(tablet, { isConnected: true, signal: controller.signal });
    expect(await countReviewItems(tablet)).toBe(0);

    await syncDevices(tablet);
    expect(await countReviewItems(tablet)).toBe(QUESTION_COUNT);
  });
});

describe('the language analysis', () => {
  it('does not run when all progress has its question', async () => {
    const { phone, tablet } = await createDevicePair();
    await answerQuestion(phone, await addSharedQuestion(phone), { correct: false });
    await addSharedQuestion(tablet);
    const listCandidates = jest.spyOn(generator, 'listCandidateQuestions');

    await syncDevices(phone, tablet);

    expect(listCandidates).not.toHaveBeenCalled();
  });

  it('runs once for a source while progress stays unmatched', async () => {
    const { tablet, subjectId } = await setUpPushedMisses();
    await addSharedQuestion(tablet, subjectId);
    const listCandidates = jest.spyOn(generator, 'listCandidateQuestions');

    await syncDevices(tablet, tablet, tablet);

    expect(listCandidates).toHaveBeenCalledTimes(1);
  });
});

describe('two sources with the same hash', () => {
  it('count a pulled attempt once, on the first imported', async () => {
    const { phone, tablet } = await createDevicePair();
    await answerQuestion(phone, await addSharedQuestion(phone), { correct: false });
    const firstQuestion = await addSharedQuestion(tablet);
    tablet.clock.advanceMinutes(1);
    await addSharedQuestion(tablet, firstQuestion.subjectId);

    await syncDevices(phone, tablet);

    expect(await listQuestionAttempts(tablet.database, firstQuestion.id)).toHaveLength(1);
    expect(await countReviewItems(tablet)).toBe(1);
  });
});

describe('a quick quiz', () => {
  it('deletes no progress elsewhere when it is discarded', async () => {
    const { phone, tablet } = await createDevicePair();
    const phoneQuestion = await addSharedQuestion(phone);
    await answerQuestion(phone, phoneQuestion, { correct: false });
    const { sourceId } = await addSharedQuestion(tablet, null);
    await syncDevices(phone, tablet);

    await deleteSources(tablet, [sourceId]);
    await syncDevices(tablet, phone);

    expect(await listQuestionAttempts(phone.database, phoneQuestion.id)).toHaveLength(1);
  });

  it('syncs its attempts only once it is saved', async () => {
    const { phone, tablet } = await createDevicePair();
    const question = await addSharedQuestion(phone, null);
    await answerQuestion(phone, question, { correct: false });
    const { id: subjectId } = await addSubject(phone);

    await syncDevices(phone, tablet);
    expect(await countUnmatchedQuestions(tablet.database)).toBe(0);

    await saveQuickQuiz(phone, { sourceIds: [question.sourceId], subjectId });
    await syncDevices(phone, tablet);
    expect(await countUnmatchedQuestions(tablet.database)).toBe(1);
  });
});
