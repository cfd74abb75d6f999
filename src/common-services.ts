import { openDatabaseAsync } from 'expo-sqlite';

import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { createDatabase } from '@/lib/database/create-database';
import { deviceCrypto } from '@/lib/device-crypto';
import type { Services } from '@/types/services';

/** The services that both entry points use unchanged. */
export const commonServices = {
  database: createDatabase(() => openDatabaseAsync('dogear.db')),
  crypto: deviceCrypto,
  questionGenerator: ruleBasedGenerator,
} satisfies Partial<Services>;
