import sql from 'sql-template-tag';

import { selectValues } from '@/lib/database/select-values';
import type { SqlReader, Transaction } from '@/types/database';

/** Counts the questions that have progress from another device but do not exist here. */
export async function countUnmatchedQuestions(reader: SqlReader): Promise<number> {
  const { questionCount } = await reader.getOne<{ questionCount: number }>(
    sql`SELECT COUNT(DISTINCT questionHash) AS questionCount FROM SyncUnmatchedAttempt`,
  );
  return questionCount;
}

/** Returns the hashes that have both unmatched attempts and a saved question. */
export async function listAttachableHashes(reader: SqlReader): Promise<string[]> {
  const rows = await reader.getAll<{ questionHash: string }>(sql`
    SELECT questionHash FROM (SELECT DISTINCT questionHash FROM SyncUnmatchedAttempt)
    WHERE EXISTS (SELECT 1 FROM SavedQuestion WHERE hash = questionHash)`);
  return rows.map((row) => row.questionHash);
}

/** Returns those of `hashes` that have unmatched attempts but no saved question. */
export async function listMissingHashes(
  reader: SqlReader,
  hashes: readonly string[],
): Promise<string[]> {
  const rows = await reader.getAll<{ questionHash: string }>(sql`
    SELECT DISTINCT questionHash FROM SyncUnmatchedAttempt
    WHERE questionHash IN ${selectValues(hashes)}
      AND NOT EXISTS (SELECT 1 FROM SavedQuestion WHERE hash = questionHash)`);
  return rows.map((row) => row.questionHash);
}

/**
 * Moves the unmatched attempts with `hashes` to their saved questions. If several sources hold a
 * hash, the first imported gets the attempts, so that none is counted twice.
 */
export async function attachAttempts(
  transaction: Transaction,
  hashes: readonly string[],
): Promise<void> {
  const isAttachable = sql`
    questionHash IN (SELECT hash FROM SavedQuestion WHERE hash IN ${selectValues(hashes)})`;
  await transaction.run(sql`
    INSERT INTO Attempt (id, questionId, response, correct, answeredAt, durationMs, revision)
    SELECT id,
      (SELECT id FROM SavedQuestion WHERE hash = questionHash ORDER BY importedAt, id LIMIT 1),
      '', correct, answeredAt, durationMs, revision
    FROM SyncUnmatchedAttempt WHERE ${isAttachable}
    ON CONFLICT (id) DO UPDATE SET correct = excluded.correct, revision = excluded.revision
    WHERE excluded.revision > revision`);
  await transaction.run(sql`DELETE FROM SyncUnmatchedAttempt WHERE ${isAttachable}`);
}

/**
 * Returns the newest saved source that may yield a question for an unmatched attempt: one that was
 * never scanned, or whose scan found such a hash. Returns null if there is none.
 */
export async function findSourceIdToScan(reader: SqlReader): Promise<string | null> {
  const source = await reader.getFirst<{ id: string }>(sql`
    SELECT Source.id FROM Source LEFT JOIN SyncSourceScan ON sourceId = Source.id
    WHERE EXISTS (SELECT 1 FROM SyncUnmatchedAttempt) AND isSaved AND status = 'ready' AND (
      hashes IS NULL
      OR EXISTS (SELECT 1 FROM json_each(hashes) JOIN SyncUnmatchedAttempt ON questionHash = value)
    )
    ORDER BY createdAt DESC LIMIT 1`);
  return source?.id ?? null;
}

export async function upsertSourceScan(
  transaction: Transaction,
  sourceId: string,
  hashes: readonly string[],
): Promise<void> {
  await transaction.run(
    sql`REPLACE INTO SyncSourceScan (sourceId, hashes) VALUES (${sourceId}, ${JSON.stringify(hashes)})`,
  );
}
