import sql, { type Sql } from 'sql-template-tag';

/** Builds the right side of `IN` with one parameter, for any number of values including none. */
export function selectValues(values: readonly (string | number)[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
