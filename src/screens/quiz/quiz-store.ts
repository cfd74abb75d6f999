import { createStore, type StoreApi } from 'zustand';

import type { QuizStep } from '@/features/quiz/advance-session';
import type { Verdict } from '@/features/quiz/answer-actions';

type ActiveQuestion = { step: QuizStep; shownAt: number; response: string };

export type QuizState =
  | { phase: 'loading' }
  | ({ phase: 'answering' | 'submitting' } & ActiveQuestion)
  | ({ phase: 'feedback'; verdict: Verdict } & ActiveQuestion);

type QuizStore = {
  state: QuizState;
  showQuestion: (step: QuizStep, now: number) => void;
  clearQuestion: () => void;
  setResponse: (response: string) => void;
  /** Returns null unless the question is still open, so that repeated taps submit once. */
  beginSubmission: () => ActiveQuestion | null;
  cancelSubmission: () => void;
  showVerdict: (verdict: Verdict) => void;
};

/** Holds one running quiz. An action that does not fit the current phase is ignored. */
export function createQuizStore(): StoreApi<QuizStore> {
  return createStore<QuizStore>()((set, get) => ({
    state: { phase: 'loading' },

    showQuestion: (step, now) => {
      set({ state: { phase: 'answering', step, shownAt: now, response: '' } });
    },

    clearQuestion: () => set({ state: { phase: 'loading' } }),

    setResponse: (response) => {
      const { state } = get();
      if (state.phase === 'answering') set({ state: { ...state, response } });
    },

    beginSubmission: () => {
      const { state } = get();
      if (state.phase !== 'answering') return null;
      set({ state: { ...state, phase: 'submitting' } });
      return state;
    },

    cancelSubmission: () => {
      const { state } = get();
      if (state.phase === 'submitting') set({ state: { ...state, phase: 'answering' } });
    },

    showVerdict: (verdict) => {
      const { state } = get();
      if (state.phase === 'submitting' || state.phase === 'feedback') {
        set({ state: { ...state, phase: 'feedback', verdict } });
      }
    },
  }));
}
