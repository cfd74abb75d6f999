import { addSubject, answerQuestion } from '@test/builders';
import { readTables } from '@test/durability/inspect-storage';
import versionOneFile from '@test/fixtures/sync-file-version-1.json';
import {
  addSharedQuestion,
  createDevicePair,
  createSyncingDevice,
  type Device,
  syncDevices,
} from '@test/sync-devices';
import { omit } from 'es-toolkit';

import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { findReviewItem } from '@/features/review/review-repository';
import { listSubjects } from '@/features/subjects/subject-repository';
import { countUnmatchedQuestions } from '@/features/sync/merge/unmatched-repository';
import { getSyncState } from '@/features/sync/sync-state-repository';
import type { Question } from '@/types/question';

const FILE_NAME = `progress.other_1.${versionOneFile.changes.length}.json`;
const VALID_CONTENT = JSON.stringify(versionOneFile);

async function readTablesExceptSyncState({ database }: Device) {
  return omit(await readTables(database), ['SyncState']);
}

describe('a version 1 file', () => {
  let device: Device;
  let question: Question;

  beforeEach(async () => {
    device = await createSyncingDevice();
    question = await addSharedQuestion(device);
    await device.fileStore.writeFile(FILE_NAME, VALID_CONTENT);
    await syncDevices(device);
  });

  it('adds its subjects', async () => {
    expect(await listSubjects(device.database)).toMatchObject([
      { name: 'Biologie générale' },
      { name: 'Cell Biology' },
    ]);
  });

  it('adds its attempts to the question with their hash', async () => {
    expect(await listQuestionAttempts(device.database, question.id)).toMatchObject([
      { correct: false, answeredAt: 1799000060000, durationMs: 8200, revision: 0 },
    ]);
  });

  it('creates no review item for a miss that has a tombstone', async () => {
    expect(await findReviewItem(device.database, question.id)).toBeNull();
  });

  it('keeps an attempt with an unknown hash as unmatched', async () => {
    expect(await countUnmatchedQuestions(device.database)).toBe(1);
  });
});

describe('pull', () => {
  it.each([
    ['an empty file', '', 'UNREADABLE_FILE'],
    ['a truncated file', VALID_CONTENT.slice(0, -20), 'UNREADABLE_FILE'],
    ['JSON of another shape', '[1, 2]', 'UNREADABLE_FILE'],
    ['a file with one invalid change', VALID_CONTENT.replace('true', '"yes"'), 'UNREADABLE_FILE'],
    [
      'a time that no date can hold',
      VALID_CONTENT.replace('1799000060000', '9e15'),
      'UNREADABLE_FILE',
    ],
    ['a newer version', JSON.stringify({ ...versionOneFile, version: 2 }), 'NEWER_VERSION'],
  ])('only records an error for %s', async (_description, content, errorCode) => {
    const device = await createSyncingDevice();
    await answerQuestion(device, await addSharedQuestion(device), { correct: false });
    await syncDevices(device);
    const expectedTables = await readTablesExceptSyncState(device);
    await device.fileStore.writeFile(FILE_NAME, content);

    await syncDevices(device);

    expect(await readTablesExceptSyncState(device)).toEqual(expectedTables);
    expect(await getSyncState(device.database)).toMatchObject({ status: 'error', errorCode });
  });

  it('merges the other files when one is unreadable', async () => {
    const { phone, tablet } = await createDevicePair();
    await addSubject(phone);
    await phone.fileStore.writeFile(FILE_NAME, '');

    await syncDevices(phone, tablet);

    expect(await listSubjects(tablet.database)).toHaveLength(1);
  });

  it('merges a skipped file once it is readable', async () => {
    const device = await createSyncingDevice();
    await device.fileStore.writeFile(FILE_NAME, '');
    await syncDevices(device);

    await device.fileStore.writeFile(FILE_NAME, VALID_CONTENT);
    await syncDevices(device);

    expect(await listSubjects(device.database)).toHaveLength(1);
  });

  it('ignores directory entries that are not sync files', async () => {
    const device = await createSyncingDevice();
    await device.fileStore.writeFile('Documents', '');

    expect(await device.progressSync.pull({})).toMatchObject({ changes: [], errorCode: null });
  });
});

describe('push', () => {
  it('replaces the earlier version of its batch', async () => {
    const device = await createSyncingDevice();

    for (const name of ['Latin', 'Greek']) {
      await addSubject(device, { name });
      await syncDevices(device);
    }

    expect(await device.fileStore.listFiles()).toEqual([expect.stringMatching(/\.2\.json$/)]);
  });

  it('encodes any subject name in ASCII', async () => {
    const { phone, tablet } = await createDevicePair();
    const { name } = await addSubject(phone, { name: '生物 "é" \\ 🧬' });

    await syncDevices(phone, tablet);

    expect(await phone.cloudFile.readText()).toMatch(/^[ -~]+$/);
    expect(await listSubjects(tablet.database)).toMatchObject([{ name }]);
  });
});
