import { addQuestion, addSource, addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { setTier } from '@test/set-tier';
import sql from 'sql-template-tag';

import { createProgressSync } from '@/features/sync/cloud/create-progress-sync';
import { runSync } from '@/features/sync/run-sync';
import { enableSync } from '@/features/sync/sync-actions';

import { createFakeCloudFileStore, createMemoryJsonFile } from '../dev/sync/fake-cloud-file-store';

export type Device = ReturnType<typeof createDevice>;

/** A fresh installation on Free. Devices that share `cloudFile` share a cloud account. */
export function createDevice(cloudFile = createMemoryJsonFile()) {
  const fileStore = createFakeCloudFileStore(cloudFile);
  const services = createTestServices({ progressSync: createProgressSync(fileStore) });
  return { ...services, fileStore, cloudFile };
}

export async function createSyncingDevice(cloudFile = createMemoryJsonFile()) {
  const device = createDevice(cloudFile);
  await setTier(device, 'pro');
  await enableSync(device);
  return device;
}

export async function createDevicePair() {
  const phone = await createSyncingDevice();
  return { phone, tablet: await createSyncingDevice(phone.cloudFile) };
}

/** Returns `device` signed in to the account of `cloudFile`. Both objects share one database. */
export function switchAccount(device: Device, cloudFile = createMemoryJsonFile()): Device {
  const fileStore = createFakeCloudFileStore(cloudFile);
  return { ...device, progressSync: createProgressSync(fileStore), fileStore, cloudFile };
}

/** Runs sync on each device in turn. */
export async function syncDevices(...devices: Device[]) {
  for (const device of devices) {
    await runSync(device, { isConnected: true, signal: new AbortController().signal });
  }
}

/** Adds correct attempts in one statement. Their ids are the same in every call. */
export function addAttempts({ database }: Device, questionId: string, attemptCount: number) {
  return database.runTransaction((transaction) =>
    transaction.run(sql`
      INSERT INTO Attempt (id, questionId, response, correct, answeredAt, durationMs)
      SELECT 'attempt-' || key, ${questionId}, '', 1, key, 1000
      FROM json_each(${JSON.stringify(Array(attemptCount).fill(0))})`),
  );
}

/** Adds a source with a question whose hash is the same on every device. */
export async function addSharedQuestion(device: Device, subjectId?: string | null) {
  const source = await addSource(device, {
    subjectId: subjectId === undefined ? (await addSubject(device)).id : subjectId,
  });
  const hash = await device.crypto.hashText('shared');
  return {
    ...(await addQuestion(device, { sourceId: source.id, hash })),
    subjectId: source.subjectId,
  };
}
