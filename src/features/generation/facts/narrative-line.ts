import type { NoteSentence } from '@/features/generation/analyze-notes';
import type { Clause } from '@/features/generation/language/clause';
import { isMostly } from '@/features/generation/language/lexicon';
import { isPastVerb } from '@/features/generation/language/verb-forms';
import { hasTag, isOneOf } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { isAlwaysCapitalized, type Vocabulary } from '@/features/generation/terms/vocabulary';

const MAX_NAME_LENGTH = 3;
const ATTITUDE_VERBS = createWordSet(
  'agreed aimed argued believed claim claimed disagreed felt hoped thought wanted wished',
);

/** True for "Nansen felt that …" and "On 3 May, the crew left", which do not describe the term above them. */
export function isNarrativeLine(sentence: NoteSentence, vocabulary: Vocabulary): boolean {
  return sentence.clauses.some(isDatedEvent) || reportsAttitude(sentence, vocabulary);
}

function isDatedEvent({ words, subject, verb }: Clause): boolean {
  return isPastVerb(verb) && words.slice(0, subject.start).some((word) => hasTag(word, 'NUM'));
}

function reportsAttitude({ words }: NoteSentence, vocabulary: Vocabulary): boolean {
  const verbIndex = words
    .slice(0, MAX_NAME_LENGTH + 1)
    .findIndex((word) => isOneOf(word, ATTITUDE_VERBS));
  const name = words[verbIndex - 1];
  if (!name) return false;
  return (
    name.tag === 'PROPN' ||
    isMostly(name.text, 'personName') ||
    isAlwaysCapitalized(vocabulary, name.text)
  );
}
