import { addQuestions, addSource, addSubject, answerQuestion, missQuestions } from '@test/builders';
import { createTestServices, type TestServices } from '@test/create-test-services';
import { setTier } from '@test/set-tier';
import sql from 'sql-template-tag';

import { applyTierLimits } from '@/features/billing/apply-tier-limits';
import { countQuotaUsage } from '@/features/billing/tier-checks';
import { setQuestionFlag } from '@/features/questions/set-question-flag';
import { submitAnswer } from '@/features/quiz/answer-actions';
import { startRound } from '@/features/quiz/start-session';
import { removeFromReview } from '@/features/review/review-actions';
import { saveRemainingMisses } from '@/features/review/save-to-study-loop';
import { deleteSources } from '@/features/sources/delete-sources';
import { deleteSubject } from '@/features/subjects/subject-actions';
import type { Question } from '@/types/question';

let services: TestServices;

beforeEach(async () => {
  services = createTestServices();
  await setTier(services, 'pro');
});

/** Adds a subject and a source, both called `name`, and misses its questions a minute apart. */
async function addStudiedSubject(name: string, missCount = 1) {
  const subject = await addSubject(services, { name });
  const source = await addSource(services, { subjectId: subject.id, title: name });
  const questions = await addQuestions(services, source.id, missCount);
  for (const question of questions) {
    await missQuestions(services, [question]);
    services.clock.advanceMinutes(1);
  }
  return { subject, source, questions };
}

async function addSources(subjectId: string, titles: string[]) {
  const sources = [];
  for (const title of titles) {
    sources.push(await addSource(services, { subjectId, title }));
    services.clock.advanceMinutes(1);
  }
  return sources;
}

/** Starts a round on Pro and misses its question on Free. Returns the session's id. */
async function missAcrossDowngrade(question: Question) {
  const sessionId = await startRound(services, { questionIds: [question.id] });
  await setTier(services, 'free');
  await submitAnswer(services, { sessionId, question, response: '', durationMs: 1000 });
  return sessionId;
}

async function listLockedSubjectNames() {
  const rows = await services.database.getAll<{ name: string }>(
    sql`SELECT name FROM Subject WHERE isLocked`,
  );
  return rows.map(({ name }) => name);
}

async function listLockedSourceTitles() {
  const rows = await services.database.getAll<{ title: string }>(
    sql`SELECT title FROM Source WHERE isLocked`,
  );
  return rows.map(({ title }) => title);
}

async function listSuspendedQuestionIds() {
  const rows = await services.database.getAll<{ questionId: string }>(
    sql`SELECT questionId FROM ReviewItem WHERE state = 'suspended' ORDER BY dueAt`,
  );
  return rows.map(({ questionId }) => questionId);
}

describe('a downgrade', () => {
  it('keeps the most recently studied subject active', async () => {
    const { questions } = await addStudiedSubject('Biology');
    await addStudiedSubject('History');
    await answerQuestion(services, questions[0], { correct: true });
    await setTier(services, 'free');
    expect(await listLockedSubjectNames()).toEqual(['History']);
  });

  it('prefers a subject with sources to a newer empty one', async () => {
    await addStudiedSubject('Biology', 0);
    await addSubject(services, { name: 'Empty' });
    await setTier(services, 'free');
    expect(await listLockedSubjectNames()).toEqual(['Empty']);
  });

  it('treats a subject with only a failed source as empty', async () => {
    await addStudiedSubject('Biology', 0);
    const { id: subjectId } = await addSubject(services, { name: 'Failed' });
    await addSource(services, { subjectId, status: 'failed', errorCode: 'NO_TEXT' });
    await setTier(services, 'free');
    expect(await listLockedSubjectNames()).toEqual(['Failed']);
  });

  it('locks the sources of a locked subject', async () => {
    await addStudiedSubject('Biology');
    await addStudiedSubject('History');
    await setTier(services, 'free');
    expect(await listLockedSourceTitles()).toEqual(['Biology']);
  });

  it('keeps the 3 newest sources active', async () => {
    await addSources((await addSubject(services)).id, ['A', 'B', 'C', 'D', 'E']);
    await setTier(services, 'free');
    expect(await listLockedSourceTitles()).toEqual(['A', 'B']);
  });

  it('gives no quota to failed or unsaved sources', async () => {
    const { id: subjectId } = await addSubject(services);
    await addSources(subjectId, ['A', 'B', 'C']);
    await addSource(services, { subjectId, status: 'failed', errorCode: 'NO_TEXT' });
    await addSource(services, { subjectId: null });
    await setTier(services, 'free');
    expect(await listLockedSourceTitles()).toEqual([]);
  });

  it('suspends the items of a locked source', async () => {
    const { subject, questions } = await addStudiedSubject('Biology');
    await addSources(subject.id, ['A', 'B', 'C']);
    await setTier(services, 'free');
    expect(await listSuspendedQuestionIds()).toEqual([questions[0].id]);
  });

  it('keeps the 30 soonest items active', async () => {
    const { questions } = await addStudiedSubject('Biology', 32);
    await setTier(services, 'free');
    expect(await listSuspendedQuestionIds()).toEqual(questions.slice(30).map(({ id }) => id));
  });

  it('is undone by an upgrade, with every schedule as it was', async () => {
    await addStudiedSubject('Biology', 2);
    await addStudiedSubject('History', 32);
    const readRows = () =>
      Promise.all(
        [sql`Subject`, sql`Source`, sql`ReviewItem`].map((table) =>
          services.database.getAll(sql`SELECT * FROM ${table}`),
        ),
      );
    const expectedRows = await readRows();

    await setTier(services, 'free');
    await setTier(services, 'pro');

    expect(await readRows()).toEqual(expectedRows);
  });
});

describe('after a downgrade', () => {
  it('counts no suspended item towards the quota', async () => {
    await addStudiedSubject('Biology', 5);
    await addStudiedSubject('History', 2);
    await setTier(services, 'free');
    expect(await countQuotaUsage(services.database, 'reviewItems')).toBe(2);
  });

  it('keeps an item suspended when its question is answered', async () => {
    const { questions } = await addStudiedSubject('Biology');
    await addStudiedSubject('History');
    await missAcrossDowngrade(questions[0]);
    await services.database.runTransaction(applyTierLimits);
    expect(await listSuspendedQuestionIds()).toEqual([questions[0].id]);
  });

  it('unlocks the next subject when the active one is deleted', async () => {
    await addStudiedSubject('Biology');
    await addStudiedSubject('Chemistry');
    const { subject } = await addStudiedSubject('History');
    await setTier(services, 'free');
    await deleteSubject(services, subject.id);
    expect(await listLockedSubjectNames()).toEqual(['Biology']);
  });

  it('unlocks the next newest source when an active one is deleted', async () => {
    const sources = await addSources((await addSubject(services)).id, ['A', 'B', 'C', 'D', 'E']);
    await setTier(services, 'free');
    await deleteSources(services, [sources[4].id]);
    expect(await listLockedSourceTitles()).toEqual(['A']);
  });

  it('resumes the next item when an active one is removed from review', async () => {
    const { questions } = await addStudiedSubject('Biology', 32);
    await setTier(services, 'free');
    await removeFromReview(services, questions[0].id);
    expect(await listSuspendedQuestionIds()).toEqual([questions[31].id]);
  });

  it('stays within the item limit when a reported question is restored', async () => {
    const { questions } = await addStudiedSubject('Biology', 31);
    await setTier(services, 'free');
    await setQuestionFlag(services, { questionId: questions[0].id, flagged: true });
    await setQuestionFlag(services, { questionId: questions[0].id, flagged: false });
    expect(await countQuotaUsage(services.database, 'reviewItems')).toBe(30);
  });

  it('refuses to schedule a miss on a locked source', async () => {
    const { source } = await addStudiedSubject('Biology', 0);
    const [question] = await addQuestions(services, source.id, 1);
    await addStudiedSubject('History');
    const sessionId = await missAcrossDowngrade(question);

    const save = saveRemainingMisses(services, sessionId);

    await expect(save).rejects.toMatchObject({ reason: 'locked' });
  });
});
