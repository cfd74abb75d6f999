import type { AnalyzedNotes } from '@/features/generation/analyze-notes';
import { isCleanText } from '@/features/generation/facts/clean-text';
import type { Fact } from '@/features/generation/facts/fact';
import {
  DISQUALIFYING_PENALTY,
  getContextPenalty,
} from '@/features/generation/facts/self-contained';
import { countWords } from '@/features/generation/language/text';
import { findCategory } from '@/features/generation/terms/categories';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** A fact that scores less is never asked. */
export const MIN_FACT_SCORE = 3;

const GLANCE_WORD_COUNT = 18;
const MAX_CLUE_WORD_COUNT = 36;
const PENALTY_PER_EXTRA_WORD = 0.12;
const MIN_FACT_LIST_SHARE = 0.6;
const MAX_FACT_LIST_SENTENCE_LENGTH = 22;
const MIN_RECURRENCE_COUNT = 3;
/** A term in a larger share of the sentences is the subject of the notes, and easily guessed. */
const MAX_MENTION_SHARE = 0.3;

export type ScoringContext = {
  vocabulary: Vocabulary;
  sentenceCount: number;
  definedKeys: ReadonlySet<string>;
  /** Short sentences that each stand alone. The learner wrote every one down to be asked. */
  isFactList: boolean;
};

export function createScoringContext(
  { sentences, vocabulary }: AnalyzedNotes,
  facts: readonly Fact[],
): ScoringContext {
  const bodySentences = sentences.filter(({ node }) => node.kind !== 'heading');
  const plainSentences = bodySentences.filter(
    ({ words, clauses: [clause] }) =>
      clause &&
      words.length <= MAX_FACT_LIST_SENTENCE_LENGTH &&
      getContextPenalty(clause.words) < DISQUALIFYING_PENALTY,
  );
  return {
    vocabulary,
    sentenceCount: sentences.length,
    definedKeys: new Set(
      facts.filter((fact) => fact.specificity === 'defining').map((fact) => fact.term.key),
    ),
    isFactList: plainSentences.length >= bodySentences.length * MIN_FACT_LIST_SHARE,
  };
}

/** Adjusts a pattern's score by what only the notes as a whole can show. */
export function scoreFact(fact: Fact, context: ScoringContext): number {
  const wordCount = countWords(fact.clue);
  if (fact.score <= 0 || fact.clueStems.length === 0 || wordCount > MAX_CLUE_WORD_COUNT) return 0;

  const lengthPenalty = Math.max(0, wordCount - GLANCE_WORD_COUNT) * PENALTY_PER_EXTRA_WORD;
  const score =
    fact.score -
    lengthPenalty +
    (fact.specificity === 'descriptive' ? rateDescription(fact, context) : 0);
  return score >= MIN_FACT_SCORE && isCleanText(fact.clue) ? score : 0;
}

/** A description is worth asking when its term matters and its clue says enough to identify it. */
function rateDescription({ term, clueStems }: Fact, context: ScoringContext): number {
  const minStemCount = context.isFactList ? 2 : 4;
  return rateTerm(term, context) - 2 * Math.max(0, minStemCount - clueStems.length);
}

function rateTerm(
  term: Term,
  { vocabulary, sentenceCount, definedKeys, isFactList }: ScoringContext,
): number {
  const mentionCount = listMentions(vocabulary, term.key).length;
  if (mentionCount > Math.max(MIN_RECURRENCE_COUNT, sentenceCount * MAX_MENTION_SHARE))
    return isFactList ? -1.5 : -2.5;
  if (definedKeys.has(term.key) || vocabulary.highlightedKeys.has(term.key)) return 1;
  if (isProperName(term) || term.aliases.length > 0) return 0.7;
  if (isFactList) return findCategory(term.key) ? 0.7 : 0;

  const isTechnical = term.text.includes(' ') || !vocabulary.language.isEnglish;
  return isTechnical && mentionCount >= MIN_RECURRENCE_COUNT ? -1 : -3.2;
}
