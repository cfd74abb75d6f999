import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { advanceSession } from '@/features/quiz/advance-session';
import { overrideGrade, submitAnswer } from '@/features/quiz/answer-actions';
import { useServices } from '@/lib/use-services';
import { useWrite } from '@/lib/use-write';
import { createQuizStore, type QuizState } from '@/screens/quiz/quiz-store';

export type Quiz = {
  state: QuizState;
  hasLoadError: boolean;
  setResponse: (response: string) => void;
  submitResponse: () => void;
  skipQuestion: () => void;
  reverseGrade: () => void;
  showNextQuestion: () => void;
};

export function useQuiz(sessionId: string, onFinished: () => void): Quiz {
  const { clock } = useServices();
  const [store] = useState(createQuizStore);
  const { state, showQuestion, setResponse, beginSubmission, cancelSubmission, showVerdict } =
    useStore(store);

  const { mutate: showNextQuestion, isError: hasLoadError } = useWrite(
    (services) => advanceSession(services, sessionId),
    { onSuccess: (step) => (step === null ? onFinished() : showQuestion(step, clock.getNow())) },
  );
  const submission = useWrite(submitAnswer, { onSuccess: showVerdict });
  const override = useWrite(overrideGrade, {
    onSuccess: (attempt) => showVerdict({ attempt, hasTypo: false }),
  });

  useEffect(() => showNextQuestion(), [showNextQuestion]);

  function submitResponse(): void {
    const activeQuestion = beginSubmission();
    if (activeQuestion === null) return;

    Keyboard.dismiss();
    const { step, response, shownAt } = activeQuestion;
    submission.mutate(
      { sessionId, question: step.question, response, durationMs: clock.getNow() - shownAt },
      { onError: cancelSubmission },
    );
  }

  function skipQuestion(): void {
    setResponse('');
    submitResponse();
  }

  function reverseGrade(): void {
    if (state.phase !== 'feedback') return;
    const { attempt } = state.verdict;
    override.mutate({ attemptId: attempt.id, correct: !attempt.correct });
  }

  return {
    state,
    hasLoadError,
    setResponse,
    submitResponse,
    skipQuestion,
    reverseGrade,
    showNextQuestion,
  };
}
