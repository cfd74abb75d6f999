import { endOfDay } from 'date-fns/endOfDay';
import sql from 'sql-template-tag';

import type { SqlReader } from '@/types/database';
import type { Subject } from '@/types/subject';

type SubjectStats = {
  sourceCount: number;
  questionCount: number;
  dueTodayCount: number;
  /** The share of unflagged questions whose latest attempt was correct, from 0 to 1. */
  mastery: number;
};

export type SubjectSummary = Subject & SubjectStats;

export async function summarizeSubject(
  reader: SqlReader,
  subject: Subject,
  now: number,
): Promise<SubjectSummary> {
  const stats = await reader.getOne<SubjectStats>(sql`
    SELECT
      (SELECT COUNT(*) FROM Source WHERE subjectId = ${subject.id}) AS sourceCount,
      COUNT(*) AS questionCount,
      COUNT(*) FILTER (WHERE NOT isSuspended AND dueAt <= ${endOfDay(now).getTime()})
        AS dueTodayCount,
      IFNULL(AVG(lastCorrect IS 1), 0) AS mastery
    FROM QuestionProgress LEFT JOIN ReviewItem USING (questionId)
    WHERE subjectId = ${subject.id}`);
  return { ...subject, ...stats };
}
