import sql from 'sql-template-tag';

import type { SqlReader, Transaction } from '@/types/database';
import type { StorageServices } from '@/types/services';

/** Returns the text that was left on the paste screen, or an empty string. */
export async function getPasteDraft(reader: SqlReader): Promise<string> {
  const draft = await reader.getFirst<{ text: string }>(sql`SELECT text FROM PasteDraft`);
  return draft?.text ?? '';
}

export async function savePasteDraft({ database }: StorageServices, text: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.run(sql`REPLACE INTO PasteDraft (id, text) VALUES (1, ${text})`),
  );
}

export async function deletePasteDraft(transaction: Transaction): Promise<void> {
  await transaction.run(sql`DELETE FROM PasteDraft`);
}
