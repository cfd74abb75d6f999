import sql from 'sql-template-tag';

import { reconcileReviewItems } from '@/features/sync/merge/reconcile-review-items';
import { reconcileSubjects } from '@/features/sync/merge/reconcile-subjects';
import { selectValues } from '@/lib/database/select-values';
import type { Transaction } from '@/types/database';
import type { Crypto } from '@/types/services';
import type { AttemptChange, SubjectChange, SyncChange, Tombstone } from '@/types/sync';

/**
 * Merges pulled changes. A tombstone overrides any record, and a higher revision a lower one, so
 * neither order nor repetition matters. Attempts are stored as unmatched; `matchProgress` follows.
 */
export async function mergeChanges(
  transaction: Transaction,
  crypto: Crypto,
  changes: readonly SyncChange[],
): Promise<void> {
  const tombstones = changes.filter((change) => change.type === 'tombstone');
  const attempts = changes.filter((change) => change.type === 'attempt');
  const subjects = changes.filter((change) => change.type === 'subject');

  await mergeTombstones(transaction, crypto, tombstones);
  await mergeAttempts(transaction, attempts);
  await mergeSubjects(transaction, subjects);
  if (subjects.length > 0 || tombstones.some(({ target }) => target === 'subject')) {
    await reconcileSubjects(transaction);
  }
}

async function mergeTombstones(
  transaction: Transaction,
  crypto: Crypto,
  tombstones: readonly Tombstone[],
): Promise<void> {
  await transaction.run(sql`
    INSERT OR IGNORE INTO SyncTombstone (target, id)
    SELECT value ->> 'target', value ->> 'id' FROM json_each(${JSON.stringify(tombstones)})`);

  const deletedAttemptIds = tombstones
    .filter(({ target }) => target === 'attempt')
    .map(({ id }) => id);
  const missedAttemptIds = tombstones
    .filter(({ target }) => target === 'miss')
    .map(getMissAttemptId);
  const questions = await transaction.getAll<{ hash: string }>(sql`
    SELECT DISTINCT hash FROM Attempt JOIN Question ON Question.id = questionId
    WHERE Attempt.id IN ${selectValues([...deletedAttemptIds, ...missedAttemptIds])}`);

  await transaction.run(sql`DELETE FROM Attempt WHERE id IN ${selectValues(deletedAttemptIds)}`);
  await reconcileReviewItems(
    transaction,
    crypto,
    questions.map(({ hash }) => hash),
  );
}

/** The id of a miss is `<attempt id>:<revision>`. */
function getMissAttemptId({ id }: Tombstone): string {
  return id.replace(/:\d+$/, '');
}

async function mergeAttempts(
  transaction: Transaction,
  attempts: readonly AttemptChange[],
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO SyncUnmatchedAttempt
      (id, questionHash, subjectId, correct, answeredAt, durationMs, revision)
    SELECT value ->> 'id', value ->> 'questionHash', value ->> 'subjectId', value ->> 'correct',
      value ->> 'answeredAt', value ->> 'durationMs', value ->> 'revision'
    FROM json_each(${JSON.stringify(attempts)})
    WHERE NOT EXISTS (SELECT 1 FROM SyncTombstone WHERE target = 'attempt' AND id = value ->> 'id')
    ON CONFLICT (id) DO UPDATE SET correct = excluded.correct, revision = excluded.revision
    WHERE excluded.revision > revision`);
}

/** Concurrent edits have the same revision, so the other columns break the tie on every device. */
async function mergeSubjects(
  transaction: Transaction,
  subjects: readonly SubjectChange[],
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO SyncSubject (id, name, color, createdAt, updatedAt, revision)
    SELECT value ->> 'id', value ->> 'name', value ->> 'color', value ->> 'createdAt',
      value ->> 'updatedAt', value ->> 'revision'
    FROM json_each(${JSON.stringify(subjects)})
    WHERE NOT EXISTS (SELECT 1 FROM SyncTombstone WHERE target = 'subject' AND id = value ->> 'id')
    ON CONFLICT (id) DO UPDATE
    SET name = excluded.name, color = excluded.color, updatedAt = excluded.updatedAt,
      revision = excluded.revision
    WHERE (excluded.revision, excluded.updatedAt, excluded.name, excluded.color)
      > (revision, updatedAt, name, color)`);
}
