import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { createTerm } from '@/features/generation/terms/create-term';
import { isRareWord, isTechnicalAdjective } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import { isRepeatedPhrase } from '@/features/generation/terms/vocabulary';

/** A term in a sentence that makes no question. It is never asked, but can be a distractor. */
export const matchPassingMention: FactPattern = ({ words }, vocabulary) => {
  const nouns = listTermPhrases(words, 0, vocabulary)
    .map(({ term }) => term)
    .filter((term) => term.kind !== 'concept' || isRepeatedPhrase(vocabulary, term.key));
  const adjectives = words
    .filter(({ tag, text }) => tag === 'ADJ' && isTechnicalAdjective(text) && isRareWord(text))
    .map(({ text }): Term => ({ ...createTerm(text, vocabulary), kind: 'modifier' }));
  return [...nouns, ...adjectives].map((term): FactMatch => ({
    term,
    clue: '',
    question: null,
    frame: null,
    specificity: 'descriptive',
    score: 0,
  }));
};
