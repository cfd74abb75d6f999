import type { Fact } from '@/features/generation/facts/fact';
import { countWords } from '@/features/generation/language/text';
import {
  overlapsOnlyAnswer,
  revealsDistinction,
} from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { findDistractors, isTrueSibling } from '@/features/generation/questions/distractors';
import { isCommonTrait } from '@/features/generation/questions/shared-trait';
import { isContradicted } from '@/features/generation/questions/swap-term';
import { createTermQuestion, showsNumber } from '@/features/generation/questions/term-question';
import { isNumericTerm, type Term } from '@/features/generation/terms/term';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';

const MAX_DISTRACTOR_COUNT = 2;
/** A guess among fewer terms is more often right. */
const PENALTY_PER_MISSING_TERM = 1;

const MAX_JOINED_TERM_WORD_COUNT = 4;

/** Offers a pair or a trio that the notes set apart, where a fourth term would be of another kind. */
export const buildContrastChoice: QuestionBuilder = (fact, index) => {
  // Any other term is a wrong answer to a unique clue, so nothing shows that the notes contrast it.
  if (fact.specificity === 'unique' && !fact.entry && !index.isFactList) return null;
  if (index.isFactList && fact.specificity === 'descriptive' && !fact.isAboutTerm) return null;
  if (isNumericTerm(fact.term) || fact.term.kind === 'phrase') return null;

  const distractors = findDistractors(fact, index, {
    count: MAX_DISTRACTOR_COUNT,
    mustAgreeInNumber: showsNumber(fact),
  }).filter(
    (distractor) =>
      isTrueSibling(fact, distractor) &&
      (index.isFactList ? !isCommonTrait(fact) : isContradicted(fact, distractor, index)),
  );
  const terms = distractors.map(({ term }) => term);

  const minCount =
    !index.isFactList && canBePair(fact) && [fact.term, ...terms].every(canBeJoined)
      ? 1
      : MAX_DISTRACTOR_COUNT;
  if (terms.length < minCount) return null;
  if (overlapsOnlyAnswer(fact, terms) || revealsDistinction(fact, terms)) return null;

  return {
    fact,
    form: 'contrastChoice',
    distractors,
    score: fact.score - (MCQ_OPTION_COUNT - 1 - terms.length) * PENALTY_PER_MISSING_TERM,
    isReserve: false,
    question: createTermQuestion(fact, distractors, index),
  };
};

/** "Both" must be surely wrong, and must read as an answer, which it does not after "a(n)". */
function canBePair({ specificity, entry, term, question }: Fact): boolean {
  const isExclusive = specificity !== 'descriptive' || !!entry || term.kind === 'modifier';
  return isExclusive && (!!question || term.article === '');
}

/** "Both … and …" is hard to read around a list or a long phrase. */
function canBeJoined({ text }: Term): boolean {
  return countWords(text) <= MAX_JOINED_TERM_WORD_COUNT && !/,| and /.test(text);
}
