import sql from 'sql-template-tag';

import { selectValues } from '@/lib/database/select-values';
import type { SqlReader, Transaction } from '@/types/database';
import type { SyncChange } from '@/types/sync';

/** Identifies one version of a record by every field that a merge compares. */
const CHANGE_KEY = sql`json_extract(change,
  '$.type', '$.target', '$.id', '$.revision', '$.updatedAt', '$.name', '$.color')`;

/** The current version of every synced record on this device, whichever device made it. */
const LOCAL_CHANGES = sql`(
  SELECT change FROM SubjectChange
  UNION ALL SELECT change FROM TombstoneChange
  UNION ALL SELECT change FROM AttemptChange
  UNION ALL SELECT json_object('type', 'attempt', 'id', id, 'questionHash', questionHash,
    'subjectId', subjectId, 'correct', json(IIF(correct, 'true', 'false')),
    'answeredAt', answeredAt, 'durationMs', durationMs, 'revision', revision)
  FROM SyncUnmatchedAttempt
)`;

export async function listChangeKeys(
  reader: SqlReader,
  changes: readonly SyncChange[],
): Promise<string[]> {
  const rows = await reader.getAll<{ changeKey: string }>(sql`
    SELECT ${CHANGE_KEY} AS changeKey
    FROM (SELECT value AS change FROM json_each(${JSON.stringify(changes)}))`);
  return rows.map((row) => row.changeKey);
}

/**
 * Queues each local record that is neither among `cloudKeys` nor in the queue already. A question's
 * attempts stay together, because a push recomputes the schedule of each question in its batch.
 */
export async function queueMissingChanges(
  transaction: Transaction,
  cloudKeys: readonly string[],
): Promise<void> {
  await transaction.run(sql`
    INSERT INTO SyncQueue (change)
    SELECT change FROM ${LOCAL_CHANGES}
    WHERE ${CHANGE_KEY} NOT IN ${selectValues(cloudKeys)}
      AND ${CHANGE_KEY} NOT IN (SELECT ${CHANGE_KEY} FROM SyncQueue)
    ORDER BY change ->> 'questionHash'`);
}
