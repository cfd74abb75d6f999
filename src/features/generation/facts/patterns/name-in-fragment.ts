import { cutWords } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { listTermPhrases } from '@/features/generation/facts/term-phrases';
import { isTitleCase } from '@/features/generation/language/text';
import { findWordIndex, hasTag } from '@/features/generation/language/word';
import { splitLabel } from '@/features/generation/outline/labels';
import { isProperName } from '@/features/generation/terms/term';

const SCORE = 5;
const MIN_FRAGMENT_LENGTH = 5;
const ARROW = /^(?:→|⇒|[-=]+>)$/;

/** A name in a bullet that leaves its subject to the heading: "founded the Royal Mint in London". */
export const matchNameInFragment: FactPattern = (sentence, vocabulary) => {
  const { node, words, text } = sentence;
  if (
    node.kind !== 'listItem' ||
    !hasTag(words[0], 'VERB') ||
    sentence.index > 0 ||
    isTitleCase(text) ||
    splitLabel(sentence.text)
  ) {
    return [];
  }

  const fragment = words.slice(
    0,
    findWordIndex(words, 0, (word) => ARROW.test(word.text)),
  );
  if (fragment.length < MIN_FRAGMENT_LENGTH) return [];

  return listTermPhrases(fragment, 1, vocabulary)
    .filter(({ term }) => isProperName(term) && (term.kind !== 'name' || term.category !== null))
    .map(({ term, range }): FactMatch => ({
      term,
      ...cutWords(fragment, range),
      specificity: 'descriptive',
      score: SCORE - getContextPenalty(fragment),
      types: ['mcq', 'short'],
    }));
};
