import type { Sql } from 'sql-template-tag';

export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's async API that the app uses. */
export type SqliteConnection = {
  execAsync: (script: string) => Promise<void>;
  runAsync: (statement: string, parameters: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(statement: string, parameters: SqlValue[]) => Promise<Row[]>;
};

/** Either the database or an open transaction. */
export type SqlReader = {
  getAll: <Row>(query: Sql) => Promise<Row[]>;
  getFirst: <Row>(query: Sql) => Promise<Row | null>;
  /** Like `getFirst`, but rejects with `RowNotFoundError` if the query returns no row. */
  getOne: <Row>(query: Sql) => Promise<Row>;
};

export type Transaction = SqlReader & {
  /** Resolves to the number of changed rows. */
  run: (statement: Sql) => Promise<number>;
};

export type Database = SqlReader & {
  /**
   * Commits if `work` resolves and rolls back if it rejects. Other queries wait until it ends, so
   * `work` must query through its `transaction` parameter; using the database there deadlocks.
   */
  runTransaction: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
};

/** `Entity` as SQLite returns it: booleans as 0 or 1, and arrays as JSON text. */
export type SqlRow<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean
    ? number
    : Entity[Key] extends readonly unknown[]
      ? string
      : Entity[Key];
};
