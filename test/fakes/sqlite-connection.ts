import { zipObject } from 'es-toolkit';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { SqliteConnection, SqlValue } from '@/types/database';

/** Real SQLite in memory, behind expo-sqlite's async API. */
export async function openSqliteConnection(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  return wrapSqlJsDatabase(new Database());
}

export function wrapSqlJsDatabase(database: SqlJsDatabase): SqliteConnection {
  function convertBooleans(parameters: SqlValue[]) {
    return parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  }

  return {
    execAsync: async (script) => {
      database.exec(script);
    },
    runAsync: async (statement, parameters) => {
      database.run(statement, convertBooleans(parameters));
      return { changes: database.getRowsModified() };
    },
    getAllAsync: async <Row>(statement: string, parameters: SqlValue[]) => {
      const preparedStatement = database.prepare(statement, convertBooleans(parameters));
      const columnNames = preparedStatement.getColumnNames();
      const rows: Row[] = [];
      while (preparedStatement.step()) {
        rows.push(zipObject(columnNames, preparedStatement.get()) as Row);
      }
      preparedStatement.free();
      return rows;
    },
  };
}
