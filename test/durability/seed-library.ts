import {
  addQuestion,
  addQuestions,
  addSource,
  addSubject,
  answerQuestion,
  missQuestions,
  PAGE_TEXT,
} from '@test/builders';
import { EMPTY_STATE, type ProcessServices, startProcess } from '@test/durability/app-process';
import { buildImageFile, buildPdfFile } from '@test/fakes/fake-files';
import { runImport } from '@test/run-import';

import { saveEntitlement } from '@/features/billing/entitlement/save-entitlement';
import { endExpiredExams } from '@/features/exam/expire-exam';
import { startExam } from '@/features/exam/start-exam';
import { markInterruptedSources } from '@/features/extraction/extraction-repository';
import { stageSource } from '@/features/extraction/pipeline/stage-source';
import { startRound } from '@/features/quiz/start-session';
import { removeFromReview } from '@/features/review/review-actions';
import { createPastedSource } from '@/features/sources/create-pasted-source';
import { savePageText } from '@/features/sources/edit-source';
import { savePasteDraft } from '@/features/sources/paste-draft';
import { runSync } from '@/features/sync/run-sync';
import { enableSync } from '@/features/sync/sync-actions';
import { SAMPLE_NOTES } from '@/screens/import/sample-notes';

export const EXAM_MINUTES = 5;

const TABLET_ID_OFFSET = 5000;

export type SeededRows = Awaited<ReturnType<typeof seedLibrary>>['rows'];

export function syncProgress(services: ProcessServices) {
  return runSync(services, { isConnected: true, signal: new AbortController().signal });
}

/**
 * Returns a Pro learner's stored state with rows in every table. It has an open round, a running
 * exam, an unsaved quick quiz, an interrupted import, and progress both to push and to pull.
 */
export async function seedLibrary() {
  const tabletCloudTexts = await studyOnTablet();
  const { services, killProcess } = await startProcess({
    ...EMPTY_STATE,
    cloudText: tabletCloudTexts.earlier,
  });
  await enableProSync(services);

  const subject = await addSubject(services);
  const photoRows = await addStudiedPhotos(services, subject.id);
  const notesSourceId = await createPastedSource(services, {
    text: SAMPLE_NOTES,
    subjectId: subject.id,
  });
  await syncProgress(services);
  const rows = {
    subject,
    ...photoRows,
    notesSourceId,
    interruptedSourceId: await addInterruptedImport(services, subject.id),
    quickQuizSourceId: await addQuickQuiz(services),
    examId: await addExams(services),
    roundId: await startRound(services, { questionIds: [photoRows.question.id] }),
  };
  await savePasteDraft(services, 'Half-typed notes');

  const state = await killProcess();
  const cloudFiles = { ...JSON.parse(state.cloudText), ...JSON.parse(tabletCloudTexts.later) };
  return { rows, state: { ...state, cloudText: JSON.stringify(cloudFiles) } };
}

async function enableProSync(services: ProcessServices) {
  await saveEntitlement(services, { tier: 'pro', product: 'lifetime', expiresAt: null });
  await enableSync(services);
}

async function addSharedQuestion(services: ProcessServices, sourceId: string) {
  const hash = await services.crypto.hashText('shared');
  return addQuestion(services, { sourceId, hash, type: 'short', options: [] });
}

/** Returns the cloud after a miss on a question that only the tablet has, then on a shared one. */
async function studyOnTablet() {
  const earlier = await startProcess({ ...EMPTY_STATE, idCount: TABLET_ID_OFFSET });
  await enableProSync(earlier.services);
  const subject = await addSubject(earlier.services);
  const source = await addSource(earlier.services, { subjectId: subject.id });
  await missQuestions(earlier.services, await addQuestions(earlier.services, source.id, 1));
  await syncProgress(earlier.services);
  const earlierState = await earlier.killProcess();

  const later = await startProcess(earlierState);
  await missQuestions(later.services, [await addSharedQuestion(later.services, source.id)]);
  await syncProgress(later.services);
  return { earlier: earlierState.cloudText, later: (await later.killProcess()).cloudText };
}

async function addStudiedPhotos(services: ProcessServices, subjectId: string) {
  const files = [buildImageFile({ text: PAGE_TEXT }), buildImageFile()];
  const [source] = await runImport(services, files, { subjectId });
  const [studiedPage, unstudiedPage] = source.pages;

  const question = await addSharedQuestion(services, source.id);
  const missedAttempt = await answerQuestion(services, question, { correct: false });
  const removedQuestion = await addQuestion(services, { sourceId: source.id });
  const unscheduledAttempt = await answerQuestion(services, removedQuestion, { correct: false });
  await removeFromReview(services, removedQuestion.id);
  await answerQuestion(services, removedQuestion, { correct: true });
  await savePageText(services, { pageId: studiedPage.id, text: `Organelles\n${PAGE_TEXT}` });
  return { source, studiedPage, unstudiedPage, question, missedAttempt, unscheduledAttempt };
}

async function addInterruptedImport(services: ProcessServices, subjectId: string) {
  const id = services.crypto.createId();
  const pageRange = { firstPageIndex: 0, lastPageIndex: 1 };
  const content = { type: 'pdf', file: buildPdfFile(), pageRange } as const;
  await stageSource(services, { id, title: 'Lecture 4', kind: 'pdf', content }, subjectId);
  await services.database.runTransaction(markInterruptedSources);
  return id;
}

async function addQuickQuiz(services: ProcessServices) {
  const source = await addSource(services, { title: 'Quick notes' });
  await missQuestions(services, await addQuestions(services, source.id, 2));
  return source.id;
}

/** Lets one exam expire, and returns the id of a second that is still running. */
async function addExams(services: ProcessServices) {
  const subject = await addSubject(services, { name: 'Biochemistry' });
  const source = await addSource(services, { subjectId: subject.id });
  await addQuestions(services, source.id, 2);

  const settings = { subjectIds: [subject.id], questionCount: 10, timeLimitMinutes: EXAM_MINUTES };
  await startExam(services, settings);
  services.clock.advanceMinutes(EXAM_MINUTES);
  await endExpiredExams(services);
  return startExam(services, settings);
}
