import { createFakeClock } from '@test/fakes/fake-clock';
import { nodeCrypto } from '@test/fakes/node-crypto';
import { openSqliteConnection } from '@test/fakes/sqlite-connection';

import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { createDatabase } from '@/lib/database/create-database';
import type { Services } from '@/types/services';

import { createFakeBilling } from '../dev/billing/fake-billing';

function createDefaultServices() {
  const clock = createFakeClock();
  return {
    database: createDatabase(openSqliteConnection),
    clock,
    crypto: nodeCrypto,
    billing: createFakeBilling(clock),
    questionGenerator: ruleBasedGenerator,
  };
}

export type TestServices = ReturnType<typeof createDefaultServices>;

/** Returns the services of a fresh installation: an empty database on the Free tier. */
export function createTestServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  return Object.assign(createDefaultServices(), overrides);
}
