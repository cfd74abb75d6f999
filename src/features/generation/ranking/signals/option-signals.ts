import type { Fact } from '@/features/generation/facts/fact';
import { arePeers } from '@/features/generation/facts/fact-relations';
import { MIN_FACT_SCORE } from '@/features/generation/facts/score-fact';
import { hasLeadingArticle } from '@/features/generation/language/articles';
import { countWords, isContentWord, splitWords } from '@/features/generation/language/text';
import type { Candidate } from '@/features/generation/questions/candidate';
import type { Distractor } from '@/features/generation/questions/distractors';
import { getShare, type Signals } from '@/features/generation/ranking/signals/signals';
import { areSisterTerms } from '@/features/generation/terms/sister-groups';
import { isTechnicalTerm } from '@/features/generation/terms/technical-terms';
import { haveSameCategory, isNumericTerm } from '@/features/generation/terms/term';

const MAX_WORD_COUNT_RANGE = 3;

/** Measures how the wrong options, or the term swapped into a false statement, resemble the answer. */
export function measureOptions({ fact, form, question, distractors = [] }: Candidate): Signals {
  const [firstDistractor] = distractors;
  if (!firstDistractor) return {};
  if (form === 'falseStatement') return measureSwap(fact, firstDistractor);
  return {
    ...measureDistractors(fact, distractors),
    ...(form === 'termChoice' && measureOptionTexts(question.options)),
  };
}

function measureSwap(fact: Fact, { term, fact: source }: Distractor): Signals {
  return {
    isSwapOfSameCategory: haveSameCategory(fact.term, term),
    isSwapFromRemark: source?.isRemark === true,
    hasFunctionWordInSwap: !isNumericTerm(term) && !splitWords(term.text).every(isContentWord),
  };
}

function measureDistractors(fact: Fact, distractors: readonly Distractor[]): Signals {
  const getSourceShare = (predicate: (source: Fact) => boolean): number =>
    getShare(distractors, ({ fact: source }) => source !== null && predicate(source));

  return {
    isRemarkChoice: fact.isRemark === true,
    otherKindShare: getShare(distractors, ({ kindMatch }) => kindMatch === 'none'),
    otherClassShare: getShare(distractors, ({ term }) => term.classes[0] !== fact.term.classes[0]),
    sameCategoryShare: getShare(distractors, ({ term }) => haveSameCategory(fact.term, term)),
    hasUniqueGrammaticalNumber: distractors.every(
      ({ term }) => term.isPlural !== fact.term.isPlural,
    ),
    nonTechnicalShare: isTechnicalTerm(fact.term)
      ? getShare(distractors, ({ term }) => !isTechnicalTerm(term))
      : 0,
    sisterShare: getShare(distractors, ({ term }) => areSisterTerms(fact.term, term)),
    supplementaryShare: getShare(distractors, ({ fact: source }) => source === null),
    peerShare: getSourceShare((source) => arePeers(fact, source)),
    undescribedShare: getSourceShare(({ score }) => score < MIN_FACT_SCORE),
    overlappingClueShare: getSourceShare(({ clueStems }) =>
      clueStems.some((stem) => fact.clueStems.includes(stem)),
    ),
  };
}

function measureOptionTexts(options: readonly string[]): Signals {
  const wordCounts = options.map(countWords);
  return {
    optionWordCountRange: Math.min(
      Math.max(...wordCounts) - Math.min(...wordCounts),
      MAX_WORD_COUNT_RANGE,
    ),
    hasOptionWithArticle: options.some(hasLeadingArticle),
  };
}
