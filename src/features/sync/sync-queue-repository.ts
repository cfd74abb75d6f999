import sql from 'sql-template-tag';

import { advanceCursor, getCursor } from '@/features/sync/sync-state-repository';
import type { SqlReader, Transaction } from '@/types/database';
import type { ChangeBatch, SyncChange } from '@/types/sync';

/** Bounds the size of an upload, because each push rewrites its whole batch. */
export const MAX_BATCH_SIZE = 1000;

const HEAD_BATCH = sql`(SELECT * FROM SyncQueue ORDER BY sequence LIMIT ${MAX_BATCH_SIZE})`;

type QueuedBatch = ChangeBatch & { unpushedChanges: SyncChange[] };

/** Queues the progress from before sync was first switched on. Triggers queue all that follows. */
export async function queueExistingProgress(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    INSERT INTO SyncSubject (id, name, color, createdAt, updatedAt, localSubjectId)
    SELECT id, name, color, createdAt, updatedAt, id FROM Subject`);
  await transaction.run(sql`
    INSERT INTO SyncTombstone
    SELECT 'miss', Miss.id FROM Miss JOIN SavedQuestion ON SavedQuestion.id = questionId
    WHERE questionId NOT IN (SELECT questionId FROM ReviewItem)`);
  await transaction.run(
    sql`INSERT INTO SyncQueue (change) SELECT change FROM AttemptChange ORDER BY questionId`,
  );
}

/** Returns the sequence number of the latest change, or 0 if the queue is empty. */
export async function getLastSequence(reader: SqlReader): Promise<number> {
  const { sequence } = await reader.getOne<{ sequence: number }>(
    sql`SELECT IFNULL(MAX(sequence), 0) AS sequence FROM SyncQueue`,
  );
  return sequence;
}

/** Returns the batch at the head of the queue, or null if all its changes have been pushed. */
export async function findUnpushedBatch(reader: SqlReader): Promise<QueuedBatch | null> {
  const head = await reader.getFirst<{ id: string; changeCount: number }>(sql`
    SELECT installationId || '_' || MIN(sequence) AS id, COUNT(*) AS changeCount
    FROM SyncState, ${HEAD_BATCH} GROUP BY installationId`);
  if (head === null) return null;
  const pushedCount = (await getCursor(reader))[head.id] ?? 0;
  if (pushedCount === head.changeCount) return null;

  const rows = await reader.getAll<{ change: string }>(
    sql`SELECT change FROM ${HEAD_BATCH} ORDER BY sequence`,
  );
  const changes = rows.map((row): SyncChange => JSON.parse(row.change));
  return { id: head.id, changes, unpushedChanges: changes.slice(pushedCount) };
}

/** A batch stays queued until it is full, because the next push extends it. */
export async function markBatchPushed(
  transaction: Transaction,
  { id, changes }: ChangeBatch,
): Promise<void> {
  await advanceCursor(transaction, { [id]: changes.length });
  if (changes.length < MAX_BATCH_SIZE) return;
  await transaction.run(
    sql`DELETE FROM SyncQueue WHERE sequence IN (SELECT sequence FROM ${HEAD_BATCH})`,
  );
}
