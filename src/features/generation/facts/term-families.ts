import { groupBy, uniq } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { getPhraseKey, isContentWord } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

/** "Spring tide" splits in two. "Tide of the year" and "the skipper's tide" name no kind. */
const MODIFIER_AND_HEAD = /^((?:[\w-]{2,} )?[\w-]{3,}) (\w{3,})$/;
const MIN_MODIFIER_MENTION_COUNT = 2;
const DESCRIPTIVE_WORDS = createWordSet(`
  common early good high initial large late long low modern new old short small specific strong total young
`);

/** Splits "spring tide" into what kind it is and what it is a kind of. */
export function splitCompound({
  kind,
  midSentenceText,
}: Term): { modifier: string; head: string } | null {
  const [, modifier, head] = MODIFIER_AND_HEAD.exec(midSentenceText) ?? [];
  if (kind !== 'concept' || !modifier || !head) return null;
  const isClassifying = (word: string): boolean =>
    isContentWord(word) &&
    !isPluralNoun(word) &&
    !DESCRIPTIVE_WORDS.has(word.replace(/e?r$/, '')) &&
    !DESCRIPTIVE_WORDS.has(word);
  return modifier.split(' ').every(isClassifying) ? { modifier, head } : null;
}

/** Returns the keys of terms such as "spring tide" and "neap tide", which the notes describe in turn. */
export function listSubtypeKeys(facts: readonly Fact[], vocabulary: Vocabulary): Set<string> {
  const subjects = facts.filter(({ term, isAboutTerm, specificity }) => {
    const compound = isAboutTerm || specificity === 'defining' ? splitCompound(term) : null;
    if (!compound) return false;
    const mentionCount = listMentions(vocabulary, getPhraseKey(compound.modifier)).length;
    return (
      mentionCount >= MIN_MODIFIER_MENTION_COUNT ||
      vocabulary.highlightedKeys.has(term.key) ||
      isRareWord(compound.modifier)
    );
  });
  const families = groupBy(uniq(subjects.map(({ term }) => term.key)), getHeadNoun);
  return new Set(
    Object.values(families)
      .filter((keys) => keys.length > 1)
      .flat(),
  );
}
