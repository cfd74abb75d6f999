import { createSyncingDevice, type Device, syncDevices } from '@test/sync-devices';
import {
  importMaterial,
  listAttemptIds,
  MATERIAL_COUNT,
  type Model,
  STEPS,
} from '@test/sync-simulation';
import { difference, intersection, range } from 'es-toolkit';
import fc from 'fast-check';
import sql from 'sql-template-tag';

type StepName = keyof typeof STEPS;

type Step = { name: StepName; deviceIndex: number; index: number; flag: boolean };

const DEVICE_COUNT = 3;
const MAX_SKEW_MINUTES = 3 * 24 * 60;

const STEP_WEIGHTS: Record<StepName, number> = {
  importMaterial: 3,
  answer: 10,
  override: 3,
  removeFromReview: 4,
  renameSubject: 2,
  deleteQuestion: 1,
  deleteSource: 1,
  deleteSubject: 1,
  emptyCloud: 1,
  deleteCloudFile: 1,
  sync: 6,
  syncWithFailure: 4,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  index: fc.nat(59),
  flag: fc.boolean(),
});

const skewsArbitrary = fc.array(fc.integer({ min: -MAX_SKEW_MINUTES, max: MAX_SKEW_MINUTES }), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

async function createSkewedDevices(skewsMinutes: number[]) {
  const devices: Device[] = [];
  for (const [index, skewMinutes] of skewsMinutes.entries()) {
    const device = await createSyncingDevice(devices[0]?.cloudFile);
    device.clock.advanceMinutes(skewMinutes);
    await importMaterial(device, index);
    devices.push(device);
  }
  return devices;
}

function readNotes({ database }: Device) {
  return database.getAll(sql`
    SELECT Source.id, isSaved, title, text, Question.id AS questionId
    FROM Source JOIN SourcePage ON SourcePage.sourceId = Source.id
    LEFT JOIN Question ON Question.sourceId = Source.id
    ORDER BY Source.id, Question.id`);
}

async function readProgress({ database }: Device) {
  return {
    attempts: await database.getAll<{ id: string; correct: number }>(sql`
      SELECT Attempt.id, hash, correct, answeredAt, durationMs, revision
      FROM Attempt JOIN Question ON Question.id = questionId ORDER BY Attempt.id`),
    reviewItems: await database.getAll(sql`
      SELECT hash, ease, intervalDays, dueAt, lapses, repetitions, state
      FROM ReviewItem JOIN Question ON Question.id = questionId ORDER BY hash`),
    // A subject that another device deleted stays with its notes, but is no longer synced.
    subjects: await database.getAll(sql`
      SELECT name, color FROM Subject
      WHERE id IN (SELECT localSubjectId FROM SyncSubject) ORDER BY name`),
  };
}

/** Also asserts that no sync changes a device's notes or brings back an attempt that it dropped. */
async function runSteps(devices: Device[], steps: Step[]) {
  const model: Model = { gradesByAttemptId: new Map(), deletedAttemptIds: new Set() };
  const droppedIdsByDevice = devices.map((): string[] => []);

  for (const { name, deviceIndex, index, flag } of steps) {
    const device = devices[deviceIndex];
    const droppedIds = droppedIdsByDevice[deviceIndex];
    const previousNotes = await readNotes(device);
    const previousIds = await listAttemptIds(device);

    await STEPS[name]({ device, model, index, flag });

    const attemptIds = await listAttemptIds(device);
    if (name === 'sync' || name === 'syncWithFailure') await expectNotes(device, previousNotes);
    expect(intersection(attemptIds, droppedIds)).toEqual([]);
    droppedIds.push(...difference(previousIds, attemptIds));
  }
  return model;
}

async function expectNotes(device: Device, expectedNotes: unknown[]) {
  expect(await readNotes(device)).toEqual(expectedNotes);
}

it('converges on exactly the undeleted attempts, whatever three devices do and whatever fails', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(skewsArbitrary, stepsArbitrary, async (skewsMinutes, steps) => {
    const devices = await createSkewedDevices(skewsMinutes);
    const model = await runSteps(devices, steps);

    // With all material on every device, all progress has a question and can be compared.
    for (const device of devices) {
      for (const index of range(MATERIAL_COUNT)) await importMaterial(device, index);
    }
    const notes = await Promise.all(devices.map(readNotes));
    await syncDevices(...devices, ...devices);

    const [progress, ...otherProgress] = await Promise.all(devices.map(readProgress));
    const expectedGrades = [...model.gradesByAttemptId].filter(
      ([id]) => !model.deletedAttemptIds.has(id),
    );
    expect(otherProgress).toEqual([progress, progress]);
    expect(progress.attempts.map(({ id, correct }) => [id, correct === 1])).toEqual(expectedGrades);
    expect(await Promise.all(devices.map(readNotes))).toEqual(notes);
  });

  await fc.assert(property, { seed: 20270108, numRuns: 25 });
});
