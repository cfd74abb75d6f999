import model from '@assets/ranking-model.json';

import type { IndexedNotes } from '@/features/generation/index-notes';
import type { Candidate } from '@/features/generation/questions/candidate';
import { predictProbability } from '@/features/generation/ranking/logistic-model';
import { createSignalReader } from '@/features/generation/ranking/measure-signals';

/** Puts probabilities on the scale of the penalties in `selectRound`. */
const SCORE_SCALE = 20;
/** From this probability on, a reserve counts as a regular question. */
const MIN_PROMOTED_PROBABILITY = 0.65;

/** Returns a function that scores a candidate by the probability that it is rated acceptable. */
export function createCandidateRater(notes: IndexedNotes): (candidate: Candidate) => Candidate {
  // The model is fitted to English notes.
  if (!notes.index.vocabulary.language.isEnglish) return (candidate) => candidate;

  const readSignals = createSignalReader(notes);
  return (candidate) => {
    const probability = predictProbability(model, readSignals(candidate));
    // A reserve statement is acceptable alone, but many would teach that "not" means false.
    const isPromoted = probability >= MIN_PROMOTED_PROBABILITY && candidate.question.type !== 'tf';
    return {
      ...candidate,
      score: probability * SCORE_SCALE,
      isReserve: candidate.isReserve && !isPromoted,
    };
  };
}
