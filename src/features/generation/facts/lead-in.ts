import type { NoteSentence } from '@/features/generation/analyze-notes';
import { isCleanText } from '@/features/generation/facts/clean-text';
import { listEarlierSentences } from '@/features/generation/facts/earlier-sentences';
import { canBeAntecedent, refersOutside } from '@/features/generation/facts/outside-reference';
import { isSelfContained } from '@/features/generation/facts/self-contained';
import { getSubjectWords, parseClauses } from '@/features/generation/language/clause';
import type { Language } from '@/features/generation/language/detect-language';
import { isPersonWord } from '@/features/generation/language/name-description';
import {
  PERSONAL_PRONOUNS,
  PLURAL_PRONOUNS,
  PRONOUNS,
} from '@/features/generation/language/pronouns';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import { countWords, isCapitalized } from '@/features/generation/language/text';
import {
  formatSentence,
  isNoun,
  isOneOf,
  isPluralNoun,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isListedPlace } from '@/features/generation/terms/listed-names';
import type { Span } from '@/features/notes/note-structure';

/** The sentences that a prompt shows before its own, so that the learner resolves its pronouns. */
export type LeadIn = { text: string; span?: Span };

const DEMONSTRATIVES = createWordSet('there these this');
const MAX_SEARCHED_NODE_COUNT = 15;
const MAX_WORD_COUNT = 22;
const PLACEHOLDER_NOUN: Word = {
  text: 'thing',
  lowercase: 'thing',
  tag: 'NOUN',
  hasLeadingSpace: true,
};

/** Returns null where `sentence` depends on more than its pronouns, or their nouns are too far away. */
export function findLeadIn(sentence: NoteSentence, language: Language): LeadIn | null {
  const { words } = sentence;
  const pronouns = words.filter(isUnresolvedPronoun);
  const resolvedWords = words.map((word) => (pronouns.includes(word) ? PLACEHOLDER_NOUN : word));
  // The first placeholder stands for the lead-in, which also explains an opening such as "The last one".
  if (!isSelfContained([PLACEHOLDER_NOUN, ...resolvedWords])) return null;

  const earlierSentences = listEarlierSentences(sentence, MAX_SEARCHED_NODE_COUNT);
  const statements = earlierSentences.map(({ text }) => simplifyWords(tagWords(text)));
  const start = statements.findLastIndex(
    (statement) =>
      isSelfContained(statement) && pronouns.every((pronoun) => hasAntecedent(statement, pronoun)),
  );
  if (start < 0) return null;

  const text = statements.slice(start).map(formatSentence).join(' ');
  const isUsable = isCleanText(text, language) && countWords(text) <= MAX_WORD_COUNT;
  return isUsable ? { text, span: earlierSentences[start] } : null;
}

function isUnresolvedPronoun(word: Word, index: number, words: readonly Word[]): boolean {
  return (
    (isOneOf(word, PRONOUNS) || isOneOf(word, DEMONSTRATIVES)) && refersOutside(word, index, words)
  );
}

function hasAntecedent(statement: readonly Word[], pronoun: Word): boolean {
  if (isOneOf(pronoun, DEMONSTRATIVES)) return true;

  const subject = parseClauses(statement).flatMap(getSubjectWords);
  return statement.some((word) => {
    if (!isNoun(word) || !canBeAntecedent(word, pronoun)) return false;
    if (isOneOf(pronoun, PLURAL_PRONOUNS)) return isPluralNoun(word.text);

    // "He" and an opening "It" seldom mean what a sentence names in passing.
    const isInSubject = subject.includes(word);
    return isOneOf(pronoun, PERSONAL_PRONOUNS)
      ? isPersonWord(word) || (isInSubject && !isListedPlace(word.text))
      : isInSubject || !isCapitalized(pronoun.text);
  });
}
