import type { ProcessServices } from '@test/durability/app-process';
import { EXAM_MINUTES, type SeededRows } from '@test/durability/seed-library';
import { buildImageFile, buildPdfFile } from '@test/fakes/fake-files';
import { runImport } from '@test/run-import';

import { saveEntitlement } from '@/features/billing/entitlement/save-entitlement';
import { endExpiredExams } from '@/features/exam/expire-exam';
import { startExam } from '@/features/exam/start-exam';
import { retryImport } from '@/features/extraction/retry-import';
import { deleteQuestion, editQuestion } from '@/features/library/question-actions';
import { createQuestionForm } from '@/features/library/question-form';
import { generateRound } from '@/features/questions/generate-round';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { setQuestionFlag } from '@/features/questions/set-question-flag';
import { advanceSession, endSession } from '@/features/quiz/advance-session';
import { overrideGrade, submitAnswer } from '@/features/quiz/answer-actions';
import { removeFromReview } from '@/features/review/review-actions';
import { saveQuickQuiz, saveRemainingMisses } from '@/features/review/save-to-study-loop';
import { applyPageDrafts } from '@/features/sources/apply-page-drafts';
import { createPastedSource } from '@/features/sources/create-pasted-source';
import { deleteSources } from '@/features/sources/delete-sources';
import { deletePage, ensureEditablePage, savePageText } from '@/features/sources/edit-source';
import { deleteSubject } from '@/features/subjects/subject-actions';
import { SAMPLE_NOTES } from '@/screens/import/sample-notes';

export type SeededAction = (services: ProcessServices, rows: SeededRows) => Promise<unknown>;

export const TASK_OPTIONS = { signal: new AbortController().signal, onProgress: () => {} };

/** Actions that store everything or nothing. */
export const ATOMIC_ACTIONS: Record<string, SeededAction> = {
  'pasting notes': (services, { subject }) =>
    createPastedSource(services, { text: SAMPLE_NOTES.repeat(5), subjectId: subject.id }),
  'erasing a page': (services, { unstudiedPage }) =>
    savePageText(services, { pageId: unstudiedPage.id, text: '' }),
  'typing on a page that has questions': (services, { studiedPage }) =>
    savePageText(services, { pageId: studiedPage.id, text: SAMPLE_NOTES }),
  'applying page edits': (services, { source }) => applyPageDrafts(services, source.id),
  'opening a failed source for typing': (services, { interruptedSourceId }) =>
    ensureEditablePage(services, interruptedSourceId),
  'generating questions': (services, { notesSourceId }) =>
    generateRound(services, {
      ...TASK_OPTIONS,
      sourceIds: [notesSourceId],
      count: 5,
      types: QUESTION_TYPES,
    }),
  'answering correctly': (services, { roundId, question }) =>
    submitAnswer(services, {
      sessionId: roundId,
      question,
      response: question.answer,
      durationMs: 1,
    }),
  'answering incorrectly': (services, { roundId, question }) =>
    submitAnswer(services, { sessionId: roundId, question, response: '', durationMs: 1 }),
  'overriding a grade': (services, { missedAttempt }) =>
    overrideGrade(services, { attemptId: missedAttempt.id, correct: true }),
  'ending a round': (services, { roundId }) => endSession(services, roundId),
  'saving a quick quiz': (services, { quickQuizSourceId, subject }) =>
    saveQuickQuiz(services, { sourceIds: [quickQuizSourceId], subjectId: subject.id }),
  'saving the remaining misses': (services, { unscheduledAttempt }) =>
    saveRemainingMisses(services, unscheduledAttempt.sessionId),
  'starting an exam': (services, { subject }) =>
    startExam(services, { subjectIds: [subject.id], questionCount: 10, timeLimitMinutes: null }),
  'expiring the open exam': (services, { examId }) => {
    services.clock.advanceMinutes(EXAM_MINUTES);
    return advanceSession(services, examId);
  },
  'expiring an exam at launch': (services) => {
    services.clock.advanceMinutes(EXAM_MINUTES);
    return endExpiredExams(services);
  },
  'editing a question': (services, { question }) =>
    editQuestion(services, {
      questionId: question.id,
      form: { ...createQuestionForm(question), prompt: 'What makes ATP?' },
    }),
  'reporting a question': (services, { question }) =>
    setQuestionFlag(services, { questionId: question.id, flagged: true }),
  'removing a question from review': (services, { question }) =>
    removeFromReview(services, question.id),
  'downgrading to Free': (services) =>
    saveEntitlement(services, { tier: 'free', product: null, expiresAt: null }),
  'deleting a question': (services, { question }) => deleteQuestion(services, question.id),
  'deleting a page': (services, { studiedPage }) => deletePage(services, studiedPage),
  'deleting a source': (services, { source }) => deleteSources(services, [source.id]),
  'deleting a subject': (services, { subject }) => deleteSubject(services, subject.id),
};

/** Actions that store each source in two steps: its files, then its text. */
export const IMPORT_ACTIONS: Record<string, SeededAction> = {
  'importing photos': (services, { subject }) =>
    runImport(services, [buildImageFile(), buildImageFile()], { subjectId: subject.id }),
  'importing a batch of PDFs': (services, { subject }) =>
    runImport(services, [buildPdfFile(), buildPdfFile({ pages: [{}] })], { subjectId: subject.id }),
  'retrying an import': (services, { interruptedSourceId }) =>
    retryImport(services, { ...TASK_OPTIONS, sourceId: interruptedSourceId }),
};
