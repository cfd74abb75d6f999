import sql from 'sql-template-tag';

import type { SqlReader, Transaction } from '@/types/database';

export type StudyDataCounts = { subjectCount: number; sourceCount: number };

export function countStudyData(reader: SqlReader): Promise<StudyDataCounts> {
  return reader.getOne(sql`
    SELECT (SELECT COUNT(*) FROM Subject) AS subjectCount,
      (SELECT COUNT(*) FROM Source) AS sourceCount`);
}

/** Pages, questions, attempts and review items follow by cascade. */
export async function deleteStudyData(transaction: Transaction): Promise<void> {
  await transaction.run(sql`DELETE FROM Source`);
  await transaction.run(sql`DELETE FROM Subject`);
  await transaction.run(sql`DELETE FROM QuizSession`);
}
