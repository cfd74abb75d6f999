import { createHash } from 'node:crypto';
import path from 'node:path';

import { MIGRATIONS } from '@/lib/database/migrations';

export function getFixturePath(version: number) {
  return path.join(__dirname, `../fixtures/database-version-${version}.sql`);
}

/** Returns the SHA-256 digest of the scripts that lead to `version`. */
export function hashMigrations(version: number) {
  return createHash('sha256').update(MIGRATIONS.slice(0, version).join('')).digest('hex');
}
