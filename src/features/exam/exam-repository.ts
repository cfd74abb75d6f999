import sql from 'sql-template-tag';

import type { ExamAnswer, ExamCandidate } from '@/features/exam/draw-question';
import type { ExamPlan, ExamSource } from '@/features/exam/plan-exam';
import { selectValues } from '@/lib/database/select-values';
import type { SqlReader, SqlRow, Transaction } from '@/types/database';

export type SourceScore = { sourceId: string; title: string; score: number; questionCount: number };

/** Returns the number of unflagged questions of each subject that has any. */
export async function countQuestionsBySubject(reader: SqlReader): Promise<Map<string, number>> {
  const rows = await reader.getAll<{ subjectId: string; questionCount: number }>(sql`
    SELECT subjectId, COUNT(*) AS questionCount
    FROM Source JOIN Question ON Question.sourceId = Source.id
    WHERE isSaved AND NOT flagged
    GROUP BY subjectId`);
  return new Map(rows.map((row) => [row.subjectId, row.questionCount]));
}

/** Returns the sources of `subjectIds` that have an unflagged question. */
export async function listExamSources(
  reader: SqlReader,
  subjectIds: readonly string[],
  now: number,
): Promise<ExamSource[]> {
  const rows = await reader.getAll<SqlRow<ExamSource>>(sql`
    SELECT
      json_group_array(Question.id) AS questionIds,
      json_group_array(Question.id) FILTER (WHERE dueAt <= ${now}) AS dueQuestionIds,
      SUM((SELECT COUNT(*) FROM Attempt WHERE questionId = Question.id)) AS attemptCount,
      SUM((SELECT TOTAL(correct) FROM Attempt WHERE questionId = Question.id)) AS correctCount
    FROM Source
    JOIN Question ON Question.sourceId = Source.id
    LEFT JOIN ReviewItem ON ReviewItem.questionId = Question.id
    WHERE subjectId IN ${selectValues(subjectIds)} AND NOT flagged
    GROUP BY Source.id`);
  return rows.map((row) => ({
    ...row,
    questionIds: JSON.parse(row.questionIds),
    dueQuestionIds: JSON.parse(row.dueQuestionIds),
  }));
}

/** Returns those of `questionIds` that have been neither deleted nor flagged. */
export function listExamCandidates(
  reader: SqlReader,
  questionIds: readonly string[],
): Promise<ExamCandidate[]> {
  return reader.getAll(sql`
    SELECT id AS questionId, sourceId FROM Question
    WHERE id IN ${selectValues(questionIds)} AND NOT flagged
    ORDER BY id`);
}

/** Returns the oldest answer first. */
export async function listExamAnswers(reader: SqlReader, sessionId: string): Promise<ExamAnswer[]> {
  const rows = await reader.getAll<SqlRow<ExamAnswer>>(sql`
    SELECT sourceId, correct FROM Attempt JOIN Question ON Question.id = questionId
    WHERE sessionId = ${sessionId}
    ORDER BY Attempt.rowid`);
  return rows.map((row) => ({ ...row, correct: row.correct === 1 }));
}

/** Returns the lowest share of correct answers first. */
export function listSourceScores(reader: SqlReader, sessionId: string): Promise<SourceScore[]> {
  return reader.getAll(sql`
    SELECT sourceId, title, SUM(correct) AS score, COUNT(*) AS questionCount
    FROM Attempt
    JOIN Question ON Question.id = questionId
    JOIN Source ON Source.id = sourceId
    WHERE sessionId = ${sessionId}
    GROUP BY sourceId
    ORDER BY AVG(correct), questionCount DESC, title`);
}

export async function getExamPlan(reader: SqlReader, sessionId: string): Promise<ExamPlan> {
  const { planJson } = await reader.getOne<{ planJson: string }>(
    sql`SELECT planJson FROM ExamPlan WHERE sessionId = ${sessionId}`,
  );
  return JSON.parse(planJson);
}

export async function insertExamPlan(
  transaction: Transaction,
  sessionId: string,
  plan: ExamPlan,
): Promise<void> {
  await transaction.run(
    sql`INSERT INTO ExamPlan (sessionId, planJson) VALUES (${sessionId}, ${JSON.stringify(plan)})`,
  );
}

export async function deleteEndedExamPlans(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    DELETE FROM ExamPlan WHERE sessionId NOT IN (SELECT id FROM QuizSession WHERE endedAt IS NULL)`);
}
