import sql, { type Sql } from 'sql-template-tag';

import { selectValues } from '@/lib/database/select-values';
import type { SqlReader, SqlRow, Transaction } from '@/types/database';
import type { Question } from '@/types/question';

function mapQuestionRow(row: SqlRow<Question>): Question {
  return {
    ...row,
    options: JSON.parse(row.options),
    acceptedAnswers: JSON.parse(row.acceptedAnswers),
    optionExplanations: JSON.parse(row.optionExplanations),
    flagged: row.flagged === 1,
    editedByUser: row.editedByUser === 1,
  };
}

async function queryQuestions(reader: SqlReader, condition: Sql): Promise<Question[]> {
  const rows = await reader.getAll<SqlRow<Question>>(
    sql`SELECT * FROM Question WHERE ${condition} ORDER BY pageIndex, spanStart`,
  );
  return rows.map(mapQuestionRow);
}

export async function getQuestion(reader: SqlReader, questionId: string): Promise<Question> {
  return mapQuestionRow(await reader.getOne(sql`SELECT * FROM Question WHERE id = ${questionId}`));
}

/** Returns those of `questionIds` that still exist, in page order. */
export function listQuestions(
  reader: SqlReader,
  questionIds: readonly string[],
): Promise<Question[]> {
  return queryQuestions(reader, sql`id IN ${selectValues(questionIds)}`);
}

/** Includes flagged questions. */
export function listSourceQuestions(reader: SqlReader, sourceId: string): Promise<Question[]> {
  return queryQuestions(reader, sql`sourceId = ${sourceId}`);
}

export async function insertQuestion(transaction: Transaction, question: Question): Promise<void> {
  await transaction.run(sql`
    INSERT INTO Question (
      id, sourceId, hash, type, topic, prompt, options, answer, acceptedAnswers, explanation,
      optionExplanations, pageIndex, spanStart, spanEnd, generator, flagged, editedByUser
    ) VALUES (
      ${question.id}, ${question.sourceId}, ${question.hash}, ${question.type}, ${question.topic},
      ${question.prompt}, ${JSON.stringify(question.options)}, ${question.answer},
      ${JSON.stringify(question.acceptedAnswers)}, ${question.explanation},
      ${JSON.stringify(question.optionExplanations)}, ${question.pageIndex}, ${question.spanStart},
      ${question.spanEnd}, ${question.generator}, ${question.flagged}, ${question.editedByUser}
    )`);
}

export async function updateQuestionFlag(
  transaction: Transaction,
  questionId: string,
  flagged: boolean,
): Promise<void> {
  await transaction.run(sql`UPDATE Question SET flagged = ${flagged} WHERE id = ${questionId}`);
}

/** Stores what a learner can edit. The hash and the span stay, so progress stays attached. */
export async function updateQuestionText(
  transaction: Transaction,
  question: Question,
): Promise<void> {
  await transaction.run(sql`
    UPDATE Question
    SET prompt = ${question.prompt}, options = ${JSON.stringify(question.options)},
      answer = ${question.answer}, acceptedAnswers = ${JSON.stringify(question.acceptedAnswers)},
      explanation = ${question.explanation},
      optionExplanations = ${JSON.stringify(question.optionExplanations)},
      editedByUser = ${question.editedByUser}
    WHERE id = ${question.id}`);
}

/** Cascades to the questions' attempts and review items. */
export async function deleteQuestionRows(
  transaction: Transaction,
  questionIds: readonly string[],
): Promise<void> {
  await transaction.run(sql`DELETE FROM Question WHERE id IN ${selectValues(questionIds)}`);
}

export async function updateQuestionSpan(
  transaction: Transaction,
  questionId: string,
  { spanStart, spanEnd }: Pick<Question, 'spanStart' | 'spanEnd'>,
): Promise<void> {
  await transaction.run(
    sql`UPDATE Question SET spanStart = ${spanStart}, spanEnd = ${spanEnd} WHERE id = ${questionId}`,
  );
}
