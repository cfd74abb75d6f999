import { chunk, range } from 'es-toolkit';
import sql, { bulk, raw } from 'sql-template-tag';

import type { NewSource } from '@/features/sources/source-repository';
import { createRandomSource } from '@/lib/random';
import { subjectColors } from '@/theme/tokens';
import type { Transaction } from '@/types/database';
import type { Question } from '@/types/question';
import type { StorageServices } from '@/types/services';
import type { SourcePage } from '@/types/source';

import { buildHistory, HISTORY_DURATION_MS, type SyntheticContext } from './synthetic-history';
import { buildPage, buildTitle, pickItem } from './synthetic-notes';

/** Each source comes with 20 questions and, on average, 200 attempts. */
const SOURCE_COUNTS = { usual: 100, large: 1000 };
const PAGES_PER_SOURCE = 4;
const ROWS_PER_INSERT = 250;
const SUBJECT_NAMES = [
  'Anatomy',
  'Biochemistry',
  'Cloud Networking',
  'Contract Law',
  'Economics',
  'European History',
  'Genetics',
  'Geology',
  'Pharmacology',
  'Physics',
  'Psychology',
  'Statistics',
];

export type LibrarySize = keyof typeof SOURCE_COUNTS;

type SourceRows = {
  source: NewSource & { subjectId: string };
  pages: SourcePage[];
  questions: Question[];
};

/** Adds twelve subjects of made-up notes with a study history. It ignores the Free limits. */
export async function loadSyntheticLibrary(
  { database, clock, crypto }: StorageServices,
  size: LibrarySize,
): Promise<void> {
  const context = { now: clock.getNow(), random: createRandomSource(1), createId: crypto.createId };
  const createdAt = context.now - HISTORY_DURATION_MS;
  const colors = Object.values(subjectColors);
  const subjects = SUBJECT_NAMES.map((name, index) => ({
    id: crypto.createId(),
    name,
    color: colors[index % colors.length],
    createdAt,
    updatedAt: createdAt,
  }));
  const sources = subjects.flatMap((subject, index) =>
    range(index, SOURCE_COUNTS[size], subjects.length).map(() =>
      buildSourceRows(subject.id, context),
    ),
  );
  const history = buildHistory(
    sources.map(({ source, questions }) => ({
      sourceId: source.id,
      subjectId: source.subjectId,
      questionIds: questions.map((question) => question.id),
      initialAccuracy: pickItem([0.35, 0.5, 0.55, 0.6, 0.65], context.random),
    })),
    context,
  );

  await database.runTransaction(async (transaction) => {
    await insertRows(transaction, 'Subject', subjects);
    await insertRows(
      transaction,
      'Source',
      sources.map((rows) => rows.source),
    );
    await insertRows(
      transaction,
      'SourcePage',
      sources.flatMap((rows) => rows.pages),
    );
    await insertRows(
      transaction,
      'Question',
      sources.flatMap((rows) => rows.questions),
    );
    await insertRows(transaction, 'QuizSession', history.sessions);
    await insertRows(transaction, 'Attempt', history.attempts);
    await insertRows(transaction, 'ReviewItem', history.reviewItems);
  });
}

function buildSourceRows(
  subjectId: string,
  { now, random, createId }: SyntheticContext,
): SourceRows {
  const sourceId = createId();
  const pages = range(PAGES_PER_SOURCE).map((pageIndex) => buildPage(pageIndex, random));
  return {
    source: {
      id: sourceId,
      subjectId,
      title: buildTitle(random),
      kind: pickItem(['pdf', 'paste'] as const, random),
      pageCount: PAGES_PER_SOURCE,
      status: 'ready',
      errorCode: null,
      createdAt: now - HISTORY_DURATION_MS,
    },
    pages: pages.map(({ text }, pageIndex) => ({
      id: createId(),
      sourceId,
      pageIndex,
      text,
      imageUri: null,
      ocrConfidence: 1,
    })),
    questions: pages
      .flatMap((page) => page.drafts)
      .map((draft) => ({
        ...draft,
        id: createId(),
        sourceId,
        hash: createId(),
        flagged: false,
        editedByUser: false,
      })),
  };
}

/** Inserts in batches, because one statement for each row would take minutes. */
async function insertRows(
  transaction: Transaction,
  table: string,
  rows: readonly object[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    const values = batch.map((row) =>
      Object.values(row).map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)),
    );
    await transaction.run(
      sql`INSERT INTO ${raw(table)} (${raw(columns.join())}) VALUES ${bulk(values)}`,
    );
  }
}
