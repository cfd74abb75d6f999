import { addQuestion, addSource, addSubject, answerQuestion } from '@test/builders';
import { type Device, syncDevices } from '@test/sync-devices';
import { difference } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';

import { deleteQuestion } from '@/features/library/question-actions';
import { getQuestion } from '@/features/questions/question-repository';
import { overrideGrade } from '@/features/quiz/answer-actions';
import { removeFromReview } from '@/features/review/review-actions';
import { deleteSources } from '@/features/sources/delete-sources';
import { deleteSubject } from '@/features/subjects/subject-actions';
import { listSubjects } from '@/features/subjects/subject-repository';
import { createProgressSync } from '@/features/sync/cloud/create-progress-sync';

/** What the learner did on all devices, recorded without the help of sync. */
export type Model = { gradesByAttemptId: Map<string, boolean>; deletedAttemptIds: Set<string> };

/** `index` selects the step's target among those that exist; `flag` is its one other choice. */
type StepInput = { device: Device; model: Model; index: number; flag: boolean };

const SUBJECT_NAMES = ['Latin', 'Greek', 'Physics'];

export const MATERIAL_COUNT = 2;

export const STEPS = {
  importMaterial: ({ device, index }) => importMaterial(device, index),
  async answer({ device, model, index, flag }) {
    const questionId = await pickId(device, sql`SELECT id FROM Question`, index);
    if (questionId === undefined) return;
    device.clock.advanceMinutes(index * 30);
    const question = await getQuestion(device.database, questionId);
    const attempt = await answerQuestion(device, question, { correct: flag });
    model.gradesByAttemptId.set(attempt.id, flag);
  },
  async override({ device, model, index, flag }) {
    const attemptId = await pickId(
      device,
      sql`SELECT id FROM Attempt WHERE sessionId NOT NULL`,
      index,
    );
    if (attemptId === undefined) return;
    await overrideGrade(device, { attemptId, correct: flag });
    model.gradesByAttemptId.set(attemptId, flag);
  },
  async removeFromReview({ device, index }) {
    const questionId = await pickId(device, sql`SELECT questionId AS id FROM ReviewItem`, index);
    if (questionId !== undefined) await removeFromReview(device, questionId);
  },
  async renameSubject({ device, index }) {
    const subjects = await listSubjects(device.database);
    const [name] = difference(
      SUBJECT_NAMES,
      subjects.map((subject) => subject.name),
    );
    const subject = subjects[index % subjects.length];
    if (subject && name) await addSubject(device, { id: subject.id, name });
  },
  deleteQuestion: (input) => deleteRow(input, sql`SELECT id FROM Question`, deleteQuestion),
  deleteSource: (input) =>
    deleteRow(input, sql`SELECT id FROM Source`, (device, id) => deleteSources(device, [id])),
  deleteSubject: (input) => deleteRow(input, sql`SELECT id FROM Subject`, deleteSubject),
  emptyCloud: ({ device }) => device.cloudFile.writeText(''),
  async deleteCloudFile({ device, index }) {
    const fileNames = await device.fileStore.listFiles();
    if (fileNames.length > 0)
      await device.fileStore.deleteFile(fileNames[index % fileNames.length]);
  },
  sync: ({ device }) => syncDevices(device),
  /** One cloud call fails: after it took effect if `flag` is set, and otherwise before. */
  syncWithFailure({ device, index, flag }) {
    let remainingCallCount = index % 6;
    function injectFailure<Arguments extends unknown[], Result>(
      call: (...callArguments: Arguments) => Promise<Result>,
    ) {
      return async (...callArguments: Arguments) => {
        remainingCallCount -= 1;
        if (remainingCallCount >= 0) return call(...callArguments);
        if (flag) await call(...callArguments);
        throw new Error('Injected cloud failure');
      };
    }
    const { requestAccess, listFiles, readFile, writeFile, deleteFile } = device.fileStore;
    const progressSync = createProgressSync({
      requestAccess,
      listFiles: injectFailure(listFiles),
      readFile: injectFailure(readFile),
      writeFile: injectFailure(writeFile),
      deleteFile: injectFailure(deleteFile),
    });
    return syncDevices({ ...device, progressSync });
  },
} satisfies Record<string, (input: StepInput) => Promise<void>>;

/** Adds a source with those of a material's two questions that the device does not have yet. */
export async function importMaterial(device: Device, index: number) {
  const name = SUBJECT_NAMES[index % SUBJECT_NAMES.length];
  const subjects = await listSubjects(device.database);
  const subject =
    subjects.find((other) => other.name === name) ?? (await addSubject(device, { name }));
  const source = await addSource(device, { subjectId: subject.id });
  for (const questionName of ['first', 'second']) {
    const hash = await device.crypto.hashText(`${index % MATERIAL_COUNT} ${questionName}`);
    const existingIds = await listIds(device, sql`SELECT id FROM Question WHERE hash = ${hash}`);
    if (existingIds.length === 0) await addQuestion(device, { sourceId: source.id, hash });
  }
}

/** Includes the attempts that have no question on the device. */
export function listAttemptIds(device: Device) {
  return listIds(device, sql`SELECT id FROM Attempt UNION SELECT id FROM SyncUnmatchedAttempt`);
}

async function deleteRow(
  { device, model, index }: StepInput,
  candidates: Sql,
  runDeletion: (device: Device, id: string) => Promise<void>,
) {
  const id = await pickId(device, candidates, index);
  if (id === undefined) return;
  const previousIds = await listAttemptIds(device);
  await runDeletion(device, id);
  for (const attemptId of difference(previousIds, await listAttemptIds(device))) {
    model.deletedAttemptIds.add(attemptId);
  }
}

async function pickId(device: Device, query: Sql, index: number) {
  const ids = await listIds(device, query);
  return ids[index % ids.length];
}

async function listIds({ database }: Device, query: Sql) {
  const rows = await database.getAll<{ id: string }>(sql`${query} ORDER BY id`);
  return rows.map(({ id }) => id);
}
