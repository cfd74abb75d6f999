import { addSubject, answerQuestion } from '@test/builders';
import {
  addAttempts,
  addSharedQuestion,
  createDevicePair,
  createSyncingDevice,
  type Device,
  switchAccount,
  syncDevices,
} from '@test/sync-devices';
import { sumBy } from 'es-toolkit';

import { overrideGrade } from '@/features/quiz/answer-actions';
import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { removeFromReview } from '@/features/review/review-actions';
import { findReviewItem } from '@/features/review/review-repository';
import { listSubjects } from '@/features/subjects/subject-repository';
import { parseFileName } from '@/features/sync/cloud/sync-file';
import { MAX_BATCH_SIZE } from '@/features/sync/sync-queue-repository';
import { getSyncState } from '@/features/sync/sync-state-repository';

/** A full batch leaves the queue, so only the database still holds its changes. */
const LONG_HISTORY_LENGTH = MAX_BATCH_SIZE * 2.5;

async function createDeviceWithLongHistory() {
  const device = await createSyncingDevice();
  await addAttempts(device, (await addSharedQuestion(device)).id, LONG_HISTORY_LENGTH);
  await syncDevices(device);
  return device;
}

/** The tablet has pulled a miss that the phone made. */
async function createPairWithMiss() {
  const { phone, tablet } = await createDevicePair();
  const question = await addSharedQuestion(phone);
  await addSharedQuestion(tablet);
  const attempt = await answerQuestion(phone, question, { correct: false });
  await syncDevices(phone, tablet);
  return { phone, tablet, question, attempt };
}

function emptyCloud({ cloudFile }: Device) {
  return cloudFile.writeText('');
}

async function countCloudChanges({ fileStore }: Device) {
  return sumBy(await fileStore.listFiles(), (name) => parseFileName(name)!.changeCount);
}

/** Returns what a replacement phone gets from the cloud of `device`. */
async function restoreFromCloud({ cloudFile }: Device) {
  const replacement = await createSyncingDevice(cloudFile);
  const question = await addSharedQuestion(replacement);
  await syncDevices(replacement);
  return {
    subjects: await listSubjects(replacement.database),
    attempts: await listQuestionAttempts(replacement.database, question.id),
    reviewItem: await findReviewItem(replacement.database, question.id),
  };
}

describe('after a change of account', () => {
  it('uploads the whole history in one run', async () => {
    const device = switchAccount(await createDeviceWithLongHistory());

    await syncDevices(device);

    expect((await restoreFromCloud(device)).attempts).toHaveLength(LONG_HISTORY_LENGTH);
  });

  it('uploads to an account that already holds other progress', async () => {
    const otherDevice = await createSyncingDevice();
    await answerQuestion(otherDevice, await addSharedQuestion(otherDevice), { correct: true });
    const device = switchAccount(await createDeviceWithLongHistory(), otherDevice.cloudFile);

    await syncDevices(otherDevice, device);

    expect((await restoreFromCloud(device)).attempts).toHaveLength(LONG_HISTORY_LENGTH + 1);
  });

  it('brings the first account up to date on a return to it', async () => {
    const device = await createSyncingDevice();
    const question = await addSharedQuestion(device);
    await syncDevices(device);
    // The subject and these attempts fill the batch of which the first account has the start.
    await addAttempts(device, question.id, MAX_BATCH_SIZE - 1);
    await syncDevices(switchAccount(device));

    await syncDevices(device);

    expect((await restoreFromCloud(device)).attempts).toHaveLength(MAX_BATCH_SIZE - 1);
  });
});

describe('after the cloud is emptied', () => {
  it('uploads the attempts of another device', async () => {
    const { tablet, attempt } = await createPairWithMiss();
    await emptyCloud(tablet);

    await syncDevices(tablet);

    expect((await restoreFromCloud(tablet)).attempts).toMatchObject([{ id: attempt.id }]);
  });

  it('uploads attempts that have no question on this device', async () => {
    const { phone, tablet } = await createDevicePair();
    const { id, answeredAt, durationMs } = await answerQuestion(
      phone,
      await addSharedQuestion(phone),
      { correct: true },
    );
    await syncDevices(phone, tablet);
    await emptyCloud(tablet);

    await syncDevices(tablet);

    expect((await restoreFromCloud(tablet)).attempts).toMatchObject([
      { id, answeredAt, durationMs, correct: true },
    ]);
  });

  it('uploads the subjects of another device', async () => {
    const { phone, tablet } = await createDevicePair();
    const subject = await addSubject(phone, { name: 'Latin' });
    await syncDevices(phone, tablet);
    await emptyCloud(tablet);

    await syncDevices(tablet);

    expect((await restoreFromCloud(tablet)).subjects).toContainEqual(
      expect.objectContaining(subject),
    );
  });

  it('uploads tombstones', async () => {
    const { phone, tablet, question } = await createPairWithMiss();
    await removeFromReview(phone, question.id);
    await syncDevices(phone, tablet);
    await emptyCloud(tablet);

    await syncDevices(tablet);

    expect(await restoreFromCloud(tablet)).toMatchObject({
      attempts: [{ correct: false }],
      reviewItem: null,
    });
  });

  it('uploads nothing that another device has uploaded again', async () => {
    const phone = await createDeviceWithLongHistory();
    await addSubject(phone, { name: '生物 "é" \\ 🧬' });
    const tablet = await createSyncingDevice(phone.cloudFile);
    await syncDevices(phone, tablet);
    const expectedCount = await countCloudChanges(phone);
    await emptyCloud(phone);

    await syncDevices(phone, tablet);

    expect(await countCloudChanges(phone)).toBe(expectedCount);
  });

  it('reports an error while the upload fails', async () => {
    const device = await createDeviceWithLongHistory();
    await emptyCloud(device);
    jest.spyOn(device.fileStore, 'writeFile').mockRejectedValue(new Error('Timeout'));

    await syncDevices(device);

    expect(await getSyncState(device.database)).toMatchObject({ status: 'error' });
  });

  it('completes a failed upload in the next run', async () => {
    const device = await createDeviceWithLongHistory();
    await emptyCloud(device);
    jest.spyOn(device.fileStore, 'writeFile').mockRejectedValueOnce(new Error('Timeout'));

    await syncDevices(device, device);

    expect((await restoreFromCloud(device)).attempts).toHaveLength(LONG_HISTORY_LENGTH);
  });

  it('is back to one directory listing in the following run', async () => {
    const device = await createDeviceWithLongHistory();
    await emptyCloud(device);
    await syncDevices(device);
    const listFiles = jest.spyOn(device.fileStore, 'listFiles');

    await syncDevices(device);

    expect(listFiles).toHaveBeenCalledTimes(1);
  });
});

describe('after a partial loss', () => {
  it('uploads only the changes of the deleted file', async () => {
    const device = await createDeviceWithLongHistory();
    const expectedCount = await countCloudChanges(device);
    const [firstFileName] = await device.fileStore.listFiles();
    await device.fileStore.deleteFile(firstFileName);

    await syncDevices(device);

    expect(await countCloudChanges(device)).toBe(expectedCount);
  });

  it('uploads a revision that is newer than the one in the cloud', async () => {
    const { phone, tablet, attempt } = await createPairWithMiss();
    const earlierCloudText = await phone.cloudFile.readText();
    await overrideGrade(phone, { attemptId: attempt.id, correct: true });
    await syncDevices(phone, tablet);
    await phone.cloudFile.writeText(earlierCloudText);

    await syncDevices(tablet);

    expect((await restoreFromCloud(tablet)).attempts).toMatchObject([{ correct: true }]);
  });
});
