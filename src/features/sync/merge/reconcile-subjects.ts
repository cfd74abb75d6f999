import { uniq } from 'es-toolkit';
import sql from 'sql-template-tag';

import { getSubjectNameKey } from '@/features/subjects/subject-form';
import {
  deleteSubjectRow,
  listSubjects,
  upsertSubject,
} from '@/features/subjects/subject-repository';
import { selectValues } from '@/lib/database/select-values';
import type { Transaction } from '@/types/database';
import type { Subject } from '@/types/subject';
import type { SubjectChange } from '@/types/sync';

type SyncSubject = Omit<SubjectChange, 'type'> & { localSubjectId: string | null };

/** The synced records that share a name, and the local subjects that are to have that name. */
type NameGroup = { records: SyncSubject[]; localSubjects: Subject[] };

/** Gives this device exactly one subject for each name among the synced subjects. */
export async function reconcileSubjects(transaction: Transaction): Promise<void> {
  const records = await transaction.getAll<SyncSubject>(
    sql`SELECT * FROM SyncSubject ORDER BY revision DESC, updatedAt DESC, id`,
  );
  for (const group of groupByName(records, await listSubjects(transaction))) {
    await reconcileGroup(transaction, group);
  }
}

function groupByName(records: SyncSubject[], localSubjects: Subject[]): NameGroup[] {
  function getRecordKey(record: SyncSubject): string {
    return getSubjectNameKey(record.name);
  }

  // A local subject follows a rename of its record. With no record left, it keeps its name.
  function getLocalKey(subject: Subject): string {
    const record =
      records.find(({ id }) => id === subject.id) ??
      records.find(({ localSubjectId }) => localSubjectId === subject.id);
    return getSubjectNameKey((record ?? subject).name);
  }

  const recordKeys = records.map(getRecordKey);
  const localKeys = localSubjects.map(getLocalKey);
  return uniq([...localKeys, ...recordKeys]).map((key) => ({
    records: records.filter((_, index) => recordKeys[index] === key),
    localSubjects: localSubjects.filter((_, index) => localKeys[index] === key),
  }));
}

async function reconcileGroup(
  transaction: Transaction,
  { records, localSubjects }: NameGroup,
): Promise<void> {
  const [latestRecord] = records;
  const [keptSubject, ...duplicates] = localSubjects;
  // An existing subject keeps its id, because open screens and sessions refer to it.
  const subjectId = keptSubject?.id ?? latestRecord?.id;
  if (subjectId === undefined) return;

  for (const { id } of duplicates) {
    await transaction.run(sql`UPDATE Source SET subjectId = ${subjectId} WHERE subjectId = ${id}`);
    await deleteSubjectRow(transaction, id);
  }

  if (latestRecord === undefined) {
    // Another device deleted the subject. It stays here if it holds notes.
    await transaction.run(sql`
      DELETE FROM Subject
      WHERE id = ${subjectId} AND NOT EXISTS (SELECT 1 FROM Source WHERE subjectId = Subject.id)`);
    return;
  }

  await upsertSubject(transaction, { ...latestRecord, id: subjectId });
  await transaction.run(sql`
    UPDATE SyncSubject SET localSubjectId = ${subjectId}
    WHERE id IN ${selectValues(records.map(({ id }) => id))}`);
}
