import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { assertQuota } from '@/features/billing/tier-checks';
import { listImagePaths } from '@/features/sources/page-repository';
import { listSubjectSources } from '@/features/sources/source-repository';
import {
  DuplicateSubjectNameError,
  getSubjectNameKey,
  type SubjectForm,
  subjectFormSchema,
} from '@/features/subjects/subject-form';
import {
  deleteSubjectRow,
  listSubjects,
  upsertSubject,
} from '@/features/subjects/subject-repository';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import type { Transaction } from '@/types/database';
import type { Services, StorageServices } from '@/types/services';

/** Updates the subject `id`, or creates a subject if `id` is omitted. Returns its id. */
export async function saveSubject(
  { database, clock, crypto }: StorageServices,
  { id = crypto.createId(), ...form }: SubjectForm & { id?: string },
): Promise<string> {
  await database.runTransaction((transaction) =>
    writeSubject(transaction, { id, ...form }, clock.getNow()),
  );
  return id;
}

/** Creates the subject `id` or updates it, after checking its name and the tier's limit. */
export async function writeSubject(
  transaction: Transaction,
  { id, ...form }: SubjectForm & { id: string },
  now: number,
): Promise<void> {
  const { name, color } = subjectFormSchema.parse(form);
  const subjects = await listSubjects(transaction);

  const duplicate = subjects.find(
    (subject) => subject.id !== id && getSubjectNameKey(subject.name) === getSubjectNameKey(name),
  );
  if (duplicate) throw new DuplicateSubjectNameError(duplicate.id);

  const isNew = subjects.every((subject) => subject.id !== id);
  if (isNew) await assertQuota(transaction, 'subjects', 1);

  await upsertSubject(transaction, { id, name, color, createdAt: now, updatedAt: now });
}

export async function deleteSubject(
  { database, imageStore }: Pick<Services, 'database' | 'imageStore'>,
  subjectId: string,
): Promise<void> {
  const imagePaths = await database.runTransaction(async (transaction) => {
    const sources = await listSubjectSources(transaction, subjectId);
    const paths = await listImagePaths(
      transaction,
      sources.map((source) => source.id),
    );
    await deleteSubjectRow(transaction, subjectId);
    await applyTierLimits(transaction);
    return paths;
  });
  await imageStore.deleteImages(imagePaths).catch(ignoreCleanupError);
}
