import sql from 'sql-template-tag';

import type { Entitlement } from '@/types/billing';
import type { SqlReader, Transaction } from '@/types/database';

export function getEntitlement(reader: SqlReader): Promise<Entitlement> {
  return reader.getOne(sql`SELECT tier, product, expiresAt, lastVerifiedAt FROM Entitlement`);
}

export async function updateEntitlement(
  transaction: Transaction,
  { tier, product, expiresAt, lastVerifiedAt }: Entitlement,
): Promise<void> {
  await transaction.run(sql`
    UPDATE Entitlement
    SET tier = ${tier}, product = ${product}, expiresAt = ${expiresAt},
      lastVerifiedAt = ${lastVerifiedAt}`);
}
