import sql from 'sql-template-tag';

import { hasProAccess } from '@/features/billing/tier-checks';
import type { SqlReader, SqlRow, Transaction } from '@/types/database';
import type { SyncCursor, SyncErrorCode, SyncState } from '@/types/sync';

type StoredSyncState = SyncState & { installationId: string | null };

export async function getSyncState(reader: SqlReader): Promise<StoredSyncState> {
  const row = await reader.getOne<SqlRow<StoredSyncState>>(
    sql`SELECT enabled, lastSyncAt, status, errorCode, installationId FROM SyncState`,
  );
  return { ...row, enabled: row.enabled === 1 };
}

/** A downgrade pauses sync without changing `enabled`, so an upgrade resumes it. */
export async function isSyncActive(reader: SqlReader): Promise<boolean> {
  const { enabled } = await getSyncState(reader);
  return enabled && hasProAccess(reader);
}

/** True once sync has been on. Changes made while it is off or paused are sent when it resumes. */
export async function isRecordingChanges(reader: SqlReader): Promise<boolean> {
  const { installationId } = await getSyncState(reader);
  return installationId !== null;
}

export async function updateSyncEnabled(transaction: Transaction, enabled: boolean): Promise<void> {
  await transaction.run(sql`UPDATE SyncState SET enabled = ${enabled}, errorCode = NULL`);
}

export async function updateInstallationId(
  transaction: Transaction,
  installationId: string,
): Promise<void> {
  await transaction.run(sql`UPDATE SyncState SET installationId = ${installationId}`);
}

export async function updateSyncOutcome(
  transaction: Transaction,
  errorCode: SyncErrorCode | null,
  now: number,
): Promise<void> {
  await transaction.run(sql`UPDATE SyncState SET errorCode = ${errorCode}`);
  if (errorCode === null) await transaction.run(sql`UPDATE SyncState SET lastSyncAt = ${now}`);
}

export async function getCursor(reader: SqlReader): Promise<SyncCursor> {
  const { cursor } = await reader.getOne<{ cursor: string }>(sql`SELECT cursor FROM SyncState`);
  return JSON.parse(cursor);
}

/** Stores the entries of `cursor` and keeps those of other batches. */
export async function advanceCursor(transaction: Transaction, cursor: SyncCursor): Promise<void> {
  await transaction.run(
    sql`UPDATE SyncState SET cursor = json_patch(cursor, ${JSON.stringify(cursor)})`,
  );
}

export async function replaceCursor(transaction: Transaction, cursor: SyncCursor): Promise<void> {
  await transaction.run(sql`UPDATE SyncState SET cursor = ${JSON.stringify(cursor)}`);
}

/** Returns sync to the state of a fresh installation, in which deletions record no tombstones. */
export async function resetSync(transaction: Transaction): Promise<void> {
  await transaction.run(sql`REPLACE INTO SyncState (id) VALUES (1)`);
  await transaction.run(sql`DELETE FROM SyncQueue`);
  await transaction.run(sql`DELETE FROM SyncSubject`);
  await transaction.run(sql`DELETE FROM SyncUnmatchedAttempt`);
  await transaction.run(sql`DELETE FROM SyncTombstone`);
  await transaction.run(sql`DELETE FROM SyncSourceScan`);
}
