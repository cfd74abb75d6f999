import { readFileSync } from 'node:fs';

import { answerQuestion, PAGE_TEXT, SPAN_TEXT } from '@test/builders';
import { createTestServices } from '@test/create-test-services';
import { getFixturePath, hashMigrations } from '@test/durability/database-fixture';
import { listDatabaseFaults } from '@test/durability/inspect-storage';
import { openSqliteConnection } from '@test/fakes/sqlite-connection';
import { range } from 'es-toolkit';
import sql from 'sql-template-tag';

import { getEntitlement } from '@/features/billing/entitlement/entitlement-repository';
import { getExamPlan } from '@/features/exam/exam-repository';
import { findPendingPdf } from '@/features/extraction/extraction-repository';
import { getLibrary } from '@/features/library/library-repository';
import { getQuestion } from '@/features/questions/question-repository';
import { getSourcePassage } from '@/features/questions/source-passage';
import { listQuestionAttempts } from '@/features/quiz/attempt-repository';
import { listResumePoints } from '@/features/quiz/resume-points';
import { listUnfinishedSessions } from '@/features/quiz/session-repository';
import { findReviewItem } from '@/features/review/review-repository';
import { listEditablePages } from '@/features/sources/page-draft-repository';
import { getPasteDraft } from '@/features/sources/paste-draft';
import { listSavedSources } from '@/features/sources/source-repository';
import { listSubjects } from '@/features/subjects/subject-repository';
import { countUnmatchedQuestions } from '@/features/sync/merge/unmatched-repository';
import { findUnpushedBatch } from '@/features/sync/sync-queue-repository';
import { getSyncState } from '@/features/sync/sync-state-repository';
import { createDatabase } from '@/lib/database/create-database';
import { MIGRATIONS } from '@/lib/database/migrations';

function openFixture(version: number) {
  return createDatabase(async () => {
    const connection = await openSqliteConnection();
    await connection.execAsync(readFileSync(getFixturePath(version), 'utf8'));
    return connection;
  });
}

describe.each(range(1, MIGRATIONS.length + 1))('Version %i', (version) => {
  it('has migrations that were not edited after its fixture was written', () => {
    const [, storedHash] = /^-- Migrations: (\w+)/m.exec(
      readFileSync(getFixturePath(version), 'utf8'),
    );
    expect(hashMigrations(version)).toBe(storedHash);
  });

  it('migrates to the schema of a fresh installation', async () => {
    const query = sql`SELECT name, sql FROM sqlite_schema ORDER BY name`;
    const expectedSchema = await createDatabase(openSqliteConnection).getAll(query);
    expect(await openFixture(version).getAll(query)).toEqual(expectedSchema);
  });

  it('migrates to consistent rows', async () => {
    expect(await listDatabaseFaults(openFixture(version))).toEqual([]);
  });
});

describe('A database of version 1', () => {
  const PHOTO_SOURCE_ID = 'id-0003';
  const QUESTION_ID = 'id-0008';
  const database = openFixture(1);

  it('keeps its subjects', async () => {
    expect(await listSubjects(database)).toMatchObject([
      { name: 'Cell Biology' },
      { name: 'Biochemistry' },
    ]);
  });

  it('keeps its sources', async () => {
    expect(await listSavedSources(database)).toMatchObject([
      { title: 'Organelles', questionCount: 2 },
      { title: 'Lecture 4', errorCode: 'INTERRUPTED' },
      { title: 'A tour of the solar system', kind: 'paste' },
      { title: 'Whiteboard', pageCount: 2 },
    ]);
  });

  it('keeps its pages and their drafts', async () => {
    expect(await listEditablePages(database, PHOTO_SOURCE_ID)).toMatchObject([
      { text: PAGE_TEXT, draftText: `Organelles\n${PAGE_TEXT}` },
      { imageUri: `${PHOTO_SOURCE_ID}-1`, draftText: null },
    ]);
  });

  it('keeps its paste draft', async () => {
    expect(await getPasteDraft(database)).toBe('Half-typed notes');
  });

  it('keeps the PDF of its interrupted import', async () => {
    const { id } = (await listSavedSources(database)).find(({ kind }) => kind === 'pdf');
    expect(await findPendingPdf(database, id)).toMatchObject({
      lastPageIndex: 1,
    });
  });

  it('keeps the passage of every question', async () => {
    const { questions } = await getLibrary(database);
    const passages = await Promise.all(questions.map(({ id }) => getSourcePassage(database, id)));
    expect(passages.map(({ excerpt }) => excerpt.highlight)).toEqual(Array(4).fill(SPAN_TEXT));
  });

  it('keeps its attempts', async () => {
    expect(await listQuestionAttempts(database, QUESTION_ID)).toMatchObject([{ correct: false }]);
  });

  it('continues its review schedule', async () => {
    const services = createTestServices({ database: openFixture(1) });
    await answerQuestion(services, await getQuestion(services.database, QUESTION_ID), {
      correct: false,
    });
    expect(await findReviewItem(services.database, QUESTION_ID)).toMatchObject({ lapses: 2 });
  });

  it('keeps its unfinished work', async () => {
    expect(await listResumePoints(database)).toMatchObject([
      { kind: 'unfinishedQuiz' },
      { kind: 'unfinishedQuiz' },
      { kind: 'unseenResults', session: { score: 0, questionCount: 2 } },
      { kind: 'unsavedResults', sourceTitle: 'Quick notes' },
    ]);
  });

  it('keeps the plan of its running exam', async () => {
    const { id } = (await listUnfinishedSessions(database)).find(({ mode }) => mode === 'exam');
    expect((await getExamPlan(database, id)).poolSequence).toHaveLength(2);
  });

  it('keeps its purchase', async () => {
    expect(await getEntitlement(database)).toMatchObject({ tier: 'pro', product: 'lifetime' });
  });

  it('keeps sync switched on', async () => {
    expect(await getSyncState(database)).toMatchObject({ enabled: true, status: 'idle' });
  });

  it('keeps its unpushed changes', async () => {
    expect((await findUnpushedBatch(database)).unpushedChanges).toHaveLength(3);
  });

  it('keeps the progress that waits for a question', async () => {
    expect(await countUnmatchedQuestions(database)).toBe(1);
  });
});
