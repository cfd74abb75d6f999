import { addQuestion, addSource, addSubject, answerQuestion } from '@test/builders';
import { setTier } from '@test/set-tier';
import {
  addAttempts,
  addSharedQuestion,
  createDevice,
  createDevicePair,
  createSyncingDevice,
  syncDevices,
} from '@test/sync-devices';

import { TierLimitError } from '@/features/billing/tier-rules';
import { submitAnswer } from '@/features/quiz/answer-actions';
import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { startRound } from '@/features/quiz/start-session';
import { deleteAllData } from '@/features/settings/delete-all-data';
import { deleteSources } from '@/features/sources/delete-sources';
import { listSubjects } from '@/features/subjects/subject-repository';
import { disableSync, enableSync } from '@/features/sync/sync-actions';
import { getLastSequence, MAX_BATCH_SIZE } from '@/features/sync/sync-queue-repository';
import { getSyncState } from '@/features/sync/sync-state-repository';

describe('privacy', () => {
  it('pushes no text from notes, source titles, questions or typed answers', async () => {
    const device = await createSyncingDevice();
    const writeFile = jest.spyOn(device.fileStore, 'writeFile');
    const source = await addSource(device, {
      subjectId: (await addSubject(device)).id,
      title: 'Sentinel title',
      pages: [{ text: 'Sentinel notes', imageUri: 'sentinel.jpg' }],
    });
    const question = await addQuestion(device, {
      sourceId: source.id,
      topic: 'Sentinel topic',
      prompt: 'Sentinel prompt',
      options: ['Sentinel option'],
      answer: 'Sentinel answer',
      explanation: 'Sentinel explanation',
    });
    const sessionId = await startRound(device, { questionIds: [question.id] });
    await submitAnswer(device, { sessionId, question, response: 'Sentinel guess', durationMs: 1 });

    await syncDevices(device);
    await deleteSources(device, [source.id]);
    await syncDevices(device);

    const pushedText = JSON.stringify(writeFile.mock.calls);
    expect(pushedText).toContain(question.hash);
    expect(pushedText).not.toMatch(/sentinel/i);
  });
});

describe('Pro access', () => {
  it('refuses to switch sync on for Free', async () => {
    await expect(enableSync(createDevice())).rejects.toThrow(TierLimitError);
  });

  it('pushes nothing after a downgrade', async () => {
    const device = await createSyncingDevice();
    await addSubject(device);
    await setTier(device, 'free');

    await syncDevices(device);

    expect(await device.fileStore.listFiles()).toEqual([]);
  });
});

describe('the queue', () => {
  it('stays empty until sync is first switched on', async () => {
    const device = createDevice();

    await answerQuestion(device, await addSharedQuestion(device), { correct: false });

    expect(await getLastSequence(device.database)).toBe(0);
  });

  it('includes the progress from before sync was switched on', async () => {
    const phone = createDevice();
    await answerQuestion(phone, await addSharedQuestion(phone), { correct: false });
    const tablet = await createSyncingDevice(phone.cloudFile);
    const question = await addSharedQuestion(tablet);

    await setTier(phone, 'pro');
    await enableSync(phone);
    await syncDevices(phone, tablet);

    expect(await listQuestionAttempts(tablet.database, question.id)).toHaveLength(1);
  });

  it('includes a change made while sync was off again', async () => {
    const { phone, tablet } = await createDevicePair();
    await disableSync(phone);
    await addSubject(phone);

    await enableSync(phone);
    await syncDevices(phone, tablet);

    expect(await listSubjects(tablet.database)).toHaveLength(1);
  });

  it.each([
    ['failing', 'error'],
    ['unavailable', 'unavailable'],
  ] as const)('keeps its changes through a %s cloud, with status %s', async (mode, status) => {
    const { phone, tablet } = await createDevicePair();
    await addSubject(phone);

    phone.fileStore.setMode(mode);
    await syncDevices(phone);
    expect(await getSyncState(phone.database)).toMatchObject({ status, lastSyncAt: null });

    phone.fileStore.setMode('working');
    await syncDevices(phone, tablet);
    expect(await listSubjects(tablet.database)).toHaveLength(1);
  });

  it('does not record pulled changes', async () => {
    const { phone, tablet } = await createDevicePair();
    await answerQuestion(phone, await addSharedQuestion(phone), { correct: false });
    await addSharedQuestion(tablet);
    const sequence = await getLastSequence(tablet.database);

    await syncDevices(phone, tablet);

    expect(await getLastSequence(tablet.database)).toBe(sequence);
  });

  it('delivers a history that takes several batches and pulls', async () => {
    const { phone, tablet } = await createDevicePair();
    const attemptCount = MAX_BATCH_SIZE * 6.5;
    const [phoneQuestion, tabletQuestion] = [
      await addSharedQuestion(phone),
      await addSharedQuestion(tablet),
    ];
    await addAttempts(phone, phoneQuestion.id, attemptCount);

    await syncDevices(phone, tablet);

    expect(await listQuestionAttempts(tablet.database, tabletQuestion.id)).toHaveLength(
      attemptCount,
    );
  });
});

describe('a sync with nothing new', () => {
  it('lists the directory once, and reads and writes no file', async () => {
    const { phone, tablet } = await createDevicePair();
    await answerQuestion(phone, await addSharedQuestion(phone), { correct: false });
    await answerQuestion(tablet, await addSharedQuestion(tablet), { correct: true });
    await syncDevices(phone, tablet);
    const methodNames = ['listFiles', 'readFile', 'writeFile'] as const;
    const spies = methodNames.map((name) => jest.spyOn(tablet.fileStore, name));

    await syncDevices(tablet);

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 0, 0]);
  });
});

describe('Delete all data', () => {
  it('leaves the progress in the cloud, from where it can return', async () => {
    const device = await createSyncingDevice();
    await answerQuestion(device, await addSharedQuestion(device), { correct: false });
    await syncDevices(device);

    await deleteAllData(device);
    const question = await addSharedQuestion(device);
    await enableSync(device);
    await syncDevices(device);

    expect(await listQuestionAttempts(device.database, question.id)).toHaveLength(1);
  });

  it('leads to a new installation id', async () => {
    const device = await createSyncingDevice();
    const { installationId } = await getSyncState(device.database);

    await deleteAllData(device);
    await enableSync(device);

    expect((await getSyncState(device.database)).installationId).not.toBe(installationId);
  });

  it('discards a pull that was in progress', async () => {
    const { phone, tablet } = await createDevicePair();
    await addSubject(phone);
    await syncDevices(phone);
    jest.spyOn(tablet.fileStore, 'readFile').mockImplementation(async (fileName) => {
      await deleteAllData(tablet);
      return phone.fileStore.readFile(fileName);
    });

    await syncDevices(tablet);

    expect(await listSubjects(tablet.database)).toEqual([]);
  });
});
