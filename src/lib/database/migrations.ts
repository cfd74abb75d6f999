import { INITIAL_SCHEMA } from '@/lib/database/initial-schema';
import { SYNC_SCHEMA } from '@/lib/database/sync-schema';

/**
 * The script at index N upgrades `PRAGMA user_version` from N to N + 1. A released script is never
 * edited; a schema change appends a new one.
 */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA + SYNC_SCHEMA];
