import { writeFileSync } from 'node:fs';

import { startProcess } from '@test/durability/app-process';
import { getFixturePath, hashMigrations } from '@test/durability/database-fixture';
import { seedLibrary } from '@test/durability/seed-library';
import { partition } from 'es-toolkit';
import sql, { raw } from 'sql-template-tag';

import { MIGRATIONS } from '@/lib/database/migrations';
import type { SqlReader } from '@/types/database';

type SchemaEntry = { type: string; name: string; sql: string };

/** Dumps the seeded library at the current schema version. */
async function writeDatabaseFixture() {
  const version = MIGRATIONS.length;
  const { services } = await startProcess((await seedLibrary()).state);
  const entries = await services.database.getAll<SchemaEntry>(
    sql`SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite%'`,
  );
  const [tables, otherEntries] = partition(entries, (entry) => entry.type === 'table');

  const sections = [
    `-- Written by \`npm run database-fixture\`. It is never changed once its version is released.\n` +
      `-- Migrations: ${hashMigrations(version)}`,
    `PRAGMA user_version = ${version};`,
  ];
  for (const table of tables) {
    sections.push(`${table.sql};`, await formatInsert(services.database, table.name));
  }
  // Triggers follow the rows, so that loading the rows does not fire them.
  sections.push(...otherEntries.map((entry) => `${entry.sql};`));
  writeFileSync(getFixturePath(version), `${sections.join('\n\n')}\n`);
}

async function formatInsert(reader: SqlReader, tableName: string) {
  // Unlike `SELECT *`, table_info leaves out generated columns.
  const columns = await reader.getAll<{ name: string }>(
    sql`SELECT name FROM pragma_table_info(${tableName})`,
  );
  const columnNames = columns.map((column) => column.name);
  const literals = raw(columnNames.map((name) => `quote(${name})`).join(', '));
  const rows = await reader.getAll<object>(sql`SELECT ${literals} FROM ${raw(tableName)}`);
  if (rows.length === 0) throw new Error(`seedLibrary adds no row to tableName ${tableName}`);

  const tuples = rows.map((row) => `  (${Object.values(row).join(', ')})`);
  return `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES\n${tuples.join(',\n')};`;
}

void writeDatabaseFixture();
