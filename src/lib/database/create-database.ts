import { Mutex } from 'es-toolkit';
import type { Sql } from 'sql-template-tag';

import { DatabaseVersionError, RowNotFoundError } from '@/lib/database/errors';
import { MIGRATIONS } from '@/lib/database/migrations';
import { replaceUnstorableCharacters } from '@/lib/storable-text';
import type { Database, SqliteConnection, SqlValue, Transaction } from '@/types/database';

/** The default of 2 MB does not hold the indexes of a large library. */
const MAX_PAGE_CACHE_KIB = 32 * 1024;

/**
 * Creates the app's database. The first query opens and migrates the connection; if that fails,
 * the next query tries again. Queries and transactions run one at a time, in call order.
 */
export function createDatabase(
  openConnection: () => Promise<SqliteConnection>,
  migrations: readonly string[] = MIGRATIONS,
): Database {
  const mutex = new Mutex();
  let connection: SqliteConnection | undefined;

  async function runExclusively<Result>(
    work: (connection: SqliteConnection) => Promise<Result>,
  ): Promise<Result> {
    await mutex.acquire();
    try {
      connection ??= await prepareConnection(await openConnection(), migrations);
      return await work(connection);
    } finally {
      mutex.release();
    }
  }

  return {
    getAll: (query) => runExclusively((connection) => bindQueries(connection).getAll(query)),
    getFirst: (query) => runExclusively((connection) => bindQueries(connection).getFirst(query)),
    getOne: (query) => runExclusively((connection) => bindQueries(connection).getOne(query)),
    runTransaction: (work) =>
      runExclusively((connection) =>
        runAtomically(connection, () => work(bindQueries(connection))),
      ),
  };
}

async function prepareConnection(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<SqliteConnection> {
  // secure_delete overwrites deleted rows, so deleted notes do not remain in the file.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  await connection.execAsync(`PRAGMA cache_size = -${MAX_PAGE_CACHE_KIB}`);

  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new DatabaseVersionError(storedVersion, migrations.length);
  }

  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runAtomically(connection, () =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
  return connection;
}

async function runAtomically<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not mask `error`.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function bindQueries(connection: SqliteConnection): Transaction {
  function getAll<Row>(query: Sql): Promise<Row[]> {
    return connection.getAllAsync<Row>(query.sql, getParameters(query));
  }

  async function getFirst<Row>(query: Sql): Promise<Row | null> {
    const [row] = await getAll<Row>(query);
    return row ?? null;
  }

  async function getOne<Row>(query: Sql): Promise<Row> {
    const row = await getFirst<Row>(query);
    if (row === null) throw new RowNotFoundError(query.sql);
    return row;
  }

  async function run(statement: Sql): Promise<number> {
    const { changes } = await connection.runAsync(statement.sql, getParameters(statement));
    return changes;
  }

  return { getAll, getFirst, getOne, run };
}

function getParameters(query: Sql): SqlValue[] {
  // sql-template-tag types every interpolated value as `unknown`.
  const values = query.values as SqlValue[];
  return values.map((value) =>
    typeof value === 'string' ? replaceUnstorableCharacters(value) : value,
  );
}
