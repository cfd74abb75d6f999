import { millisecondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { advanceSession } from '@/features/quiz/advance-session';
import { type GradeOverride, overrideGrade, submitAnswer } from '@/features/quiz/answer-actions';
import { SessionEndedError } from '@/features/quiz/session-deadline';
import { useServices } from '@/lib/use-services';
import { showBackgroundWriteError, showWriteError, useWrite } from '@/lib/use-write';
import { createQuizStore, type QuizState } from '@/screens/quiz/quiz-store';

/** A question that stayed open for longer was interrupted. */
const MAX_ANSWER_DURATION_MS = 5 * millisecondsInMinute;

export type Quiz = {
  state: QuizState;
  hasLoadError: boolean;
  setResponse: (response: string) => void;
  submitResponse: () => void;
  skipQuestion: () => void;
  overrideGrade: (override: GradeOverride) => void;
  showNextQuestion: () => void;
};

export function useQuiz(sessionId: string, onFinished: () => void): Quiz {
  const { clock } = useServices();
  const [store] = useState(createQuizStore);
  const {
    state,
    showQuestion,
    clearQuestion,
    setResponse,
    beginSubmission,
    cancelSubmission,
    showVerdict,
  } = useStore(store);
  const isExam = state.phase !== 'loading' && state.step.session.mode === 'exam';

  const { mutate: showNextQuestion, isError: hasLoadError } = useWrite(
    (services) => advanceSession(services, sessionId),
    {
      onSuccess: (step) => (step === null ? onFinished() : showQuestion(step, clock.getNow())),
      // The previous answer is already stored, so its question must not open again.
      onError: () => {
        clearQuestion();
        showBackgroundWriteError();
      },
    },
  );
  const submission = useWrite(submitAnswer, {
    // An exam never enters the feedback phase, so nothing on screen depends on the grade.
    onSuccess: (verdict) => (isExam ? showNextQuestion() : showVerdict(verdict)),
    onError: (error) =>
      error instanceof SessionEndedError ? showNextQuestion() : reopenQuestion(error),
  });
  const override = useWrite(overrideGrade, {
    onSuccess: (attempt) => showVerdict({ attempt, hasTypo: false }),
  });

  useEffect(() => showNextQuestion(), [showNextQuestion]);

  function reopenQuestion(error: Error): void {
    cancelSubmission();
    showWriteError(error);
  }

  function submitResponse(): void {
    const activeQuestion = beginSubmission();
    if (activeQuestion === null) return;

    Keyboard.dismiss();
    const { step, response, shownAt } = activeQuestion;
    submission.mutate({
      sessionId,
      question: step.question,
      response,
      durationMs: clamp(clock.getNow() - shownAt, 0, MAX_ANSWER_DURATION_MS),
    });
  }

  function skipQuestion(): void {
    setResponse('');
    submitResponse();
  }

  return {
    state,
    hasLoadError,
    setResponse,
    submitResponse,
    skipQuestion,
    overrideGrade: override.mutate,
    showNextQuestion,
  };
}
