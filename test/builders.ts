import { insertQuestion } from '@/features/questions/question-repository';
import { advanceSession } from '@/features/quiz/advance-session';
import { submitAnswer } from '@/features/quiz/answer-actions';
import { startRound } from '@/features/quiz/start-session';
import { insertPage } from '@/features/sources/page-repository';
import { insertSource, type NewSource } from '@/features/sources/source-repository';
import { upsertSubject } from '@/features/subjects/subject-repository';
import { subjectColors } from '@/theme/tokens';
import type { Question } from '@/types/question';
import type { StorageServices } from '@/types/services';
import type { SourcePage } from '@/types/source';
import type { Subject } from '@/types/subject';

// The add… builders write rows directly, so they ignore the Free limits.

export const SPAN_TEXT = 'Mitochondria make most of the cell’s ATP.';

export const PAGE_TEXT = `Ribosomes assemble proteins. ${SPAN_TEXT} Lysosomes digest waste.`;

export async function addSubject(
  { database, clock, crypto }: StorageServices,
  overrides: Partial<Subject> = {},
) {
  const subject = {
    id: crypto.createId(),
    name: 'Cell Biology',
    color: subjectColors.Green,
    createdAt: clock.getNow(),
    updatedAt: clock.getNow(),
    ...overrides,
  };
  await database.runTransaction((transaction) => upsertSubject(transaction, subject));
  return subject;
}

/** Without a `subjectId`, the source is an unsaved quick quiz. */
export async function addSource(
  { database, clock, crypto }: StorageServices,
  { pages = [{}], ...overrides }: Partial<NewSource> & { pages?: Partial<SourcePage>[] } = {},
) {
  const source: NewSource = {
    id: crypto.createId(),
    subjectId: null,
    title: 'Organelles',
    kind: 'paste',
    pageCount: pages.length,
    status: 'ready',
    errorCode: null,
    createdAt: clock.getNow(),
    ...overrides,
  };
  await database.runTransaction(async (transaction) => {
    await insertSource(transaction, source);
    for (const [pageIndex, page] of pages.entries()) {
      await insertPage(transaction, {
        id: crypto.createId(),
        sourceId: source.id,
        pageIndex,
        text: PAGE_TEXT,
        imageUri: null,
        ocrConfidence: 1,
        ...page,
      });
    }
  });
  return source;
}

export async function addQuestion(
  { database, crypto }: StorageServices,
  overrides: Partial<Question> & { sourceId: string },
) {
  const id = crypto.createId();
  const spanStart = PAGE_TEXT.indexOf(SPAN_TEXT);
  const question: Question = {
    id,
    hash: await crypto.hashText(id),
    type: 'mcq',
    topic: null,
    prompt: '_____ make most of the cell’s ATP.',
    options: ['Mitochondria', 'Ribosomes', 'Lysosomes', 'Vacuoles'],
    answer: 'Mitochondria',
    acceptedAnswers: [overrides.answer ?? 'Mitochondria'],
    explanation: `Your notes say: “${SPAN_TEXT}”`,
    optionExplanations: [],
    pageIndex: 0,
    spanStart,
    spanEnd: spanStart + SPAN_TEXT.length,
    generator: 'ruleBased',
    flagged: false,
    editedByUser: false,
    ...overrides,
  };
  await database.runTransaction((transaction) => insertQuestion(transaction, question));
  return question;
}

export async function addQuestions(services: StorageServices, sourceId: string, count: number) {
  const questions: Question[] = [];
  for (let index = 0; index < count; index += 1) {
    questions.push(await addQuestion(services, { sourceId, prompt: `Prompt ${index + 1}` }));
  }
  return questions;
}

/** Adds a subject that has one source with one question. */
export async function addSavedQuestion(
  services: StorageServices,
  overrides: Partial<Question> = {},
) {
  const subject = await addSubject(services);
  const source = await addSource(services, { subjectId: subject.id });
  const question = await addQuestion(services, { sourceId: source.id, ...overrides });
  return { subject, source, question };
}

/** Answers `question` in a round of its own, through the app's real actions. */
export async function answerQuestion(
  services: StorageServices,
  question: Question,
  { correct }: { correct: boolean },
) {
  const sessionId = await startRound(services, { questionIds: [question.id] });
  const response = correct ? question.answer : '';
  const { attempt } = await submitAnswer(services, {
    sessionId,
    question,
    response,
    durationMs: 1000,
  });
  await advanceSession(services, sessionId);
  return attempt;
}

export async function missQuestions(services: StorageServices, questions: Question[]) {
  for (const question of questions) await answerQuestion(services, question, { correct: false });
}
