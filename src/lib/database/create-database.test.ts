import { openSqliteConnection } from '@test/fakes/sqlite-connection';
import sql from 'sql-template-tag';

import { createDatabase } from '@/lib/database/create-database';
import { DatabaseVersionError, RowNotFoundError } from '@/lib/database/errors';

const CREATE_TABLE = 'CREATE TABLE Note (text TEXT)';
const ADD_COLUMN = 'ALTER TABLE Note ADD COLUMN rank INTEGER DEFAULT 7';
const SELECT_NOTES = sql`SELECT * FROM Note`;

function insertNote(database, text: string) {
  return database.runTransaction((transaction) =>
    transaction.run(sql`INSERT INTO Note (text) VALUES (${text})`),
  );
}

function failAfterInsert(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.run(sql`INSERT INTO Note VALUES ('uncommitted')`);
    throw new Error('injected failure');
  });
}

describe('createDatabase', () => {
  it('stores SQL syntax in a parameter as text', async () => {
    const database = createDatabase(openSqliteConnection, [CREATE_TABLE]);
    const text = `'); DROP TABLE Note; -- 100% "quoted" ?`;
    await insertNote(database, text);
    expect(await database.getAll(SELECT_NOTES)).toEqual([{ text }]);
  });

  it('rolls back a transaction that rejects', async () => {
    const database = createDatabase(openSqliteConnection, [CREATE_TABLE]);
    await expect(failAfterInsert(database)).rejects.toThrow('injected failure');
    expect(await database.getAll(SELECT_NOTES)).toEqual([]);
  });

  it('hides an open transaction from a concurrent read', async () => {
    const database = createDatabase(openSqliteConnection, [CREATE_TABLE]);
    const [, read] = await Promise.allSettled([
      failAfterInsert(database),
      database.getAll(SELECT_NOTES),
    ]);
    expect(read).toEqual({ status: 'fulfilled', value: [] });
  });

  it('runs concurrent transactions in call order', async () => {
    const database = createDatabase(openSqliteConnection, [CREATE_TABLE]);
    await Promise.all([insertNote(database, 'first'), insertNote(database, 'second')]);
    expect(await database.getAll(SELECT_NOTES)).toEqual([{ text: 'first' }, { text: 'second' }]);
  });

  it('rejects getOne when no row matches', async () => {
    const database = createDatabase(openSqliteConnection, [CREATE_TABLE]);
    await expect(database.getOne(SELECT_NOTES)).rejects.toThrow(RowNotFoundError);
  });

  it('tries to open again after a failure', async () => {
    const openConnection = jest.fn(openSqliteConnection).mockRejectedValueOnce(new Error('locked'));
    const database = createDatabase(openConnection, [CREATE_TABLE]);
    await expect(database.getAll(SELECT_NOTES)).rejects.toThrow('locked');
    expect(await database.getAll(SELECT_NOTES)).toEqual([]);
  });
});

describe('migrations', () => {
  async function createFileWithNote(migrations: string[]) {
    const connection = await openSqliteConnection();
    await insertNote(
      createDatabase(async () => connection, migrations),
      'kept',
    );
    return async () => connection;
  }

  it('applies only the steps that the file lacks', async () => {
    const openFile = await createFileWithNote([CREATE_TABLE]);
    const database = createDatabase(openFile, [CREATE_TABLE, ADD_COLUMN]);
    expect(await database.getAll(SELECT_NOTES)).toEqual([{ text: 'kept', rank: 7 }]);
  });

  it('leaves the file unchanged when a step fails', async () => {
    const openFile = await createFileWithNote([CREATE_TABLE]);
    const database = createDatabase(openFile, [CREATE_TABLE, 'DELETE FROM Note; INVALID']);
    await expect(database.getAll(SELECT_NOTES)).rejects.toThrow('syntax error');
    expect(await createDatabase(openFile, [CREATE_TABLE]).getAll(SELECT_NOTES)).toHaveLength(1);
  });

  it('refuses a file from a newer version', async () => {
    const openFile = await createFileWithNote([CREATE_TABLE, ADD_COLUMN]);
    const database = createDatabase(openFile, [CREATE_TABLE]);
    await expect(database.getAll(SELECT_NOTES)).rejects.toThrow(DatabaseVersionError);
  });
});
