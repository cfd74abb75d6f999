import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  hasPresentTenseVerb,
  isActivePredicate,
  isGerundPhrase,
  isPastPredicate,
  isQualifiedNounPhrase,
} from '@/features/generation/language/phrase-form';
import { hasInnerPunctuation } from '@/features/generation/language/text';
import { findWordIndex, isOneOf, joinWords, type Word } from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';

const ARTICLE_OPENING = /^(?:the|an?|any|some(?:one|thing)) \w/i;
const CLAUSE_OPENERS = createWordSet('how when');
/** The commas of "habits of rigging, trimming, and steering" separate no points. */
const CLOSED_LIST = /^[^;:—,]+(?:, [\w-]+(?: [\w-]+)?){1,3},? (?:and|or) [^;:—,]+$/;
/** Sentences whose main verb the parser does not find. */
const SENTENCE_FORMS = [
  /^the (?:more|less|\w+er) the /i, // "The more the merrier"
  /^(?:the|an?|any) \w+ who (?:(?!and |but |or |that |wh)\w+ ){2,}(?:is|are|must|may|can) /i, // "A skipper who … is"
  /^any\w+ that \w+s .* will /i,
  /^\w+ing (?:(?!that |wh(?:ich|o) )\S+ )+will (?:lead|result) /i,
  /^A (?:knows|receives|sends|wants) /, // "A" is a name
];

/** Tells whether `words` are a phrase that can follow "X means". */
export function isDefinition(words: readonly Word[]): boolean {
  const text = joinWords(words);
  if (SENTENCE_FORMS.some((pattern) => pattern.test(text))) return false;
  if (!ARTICLE_OPENING.test(text)) {
    if (isActivePredicate(words)) return false;
    if (isOneOf(words[0], CLAUSE_OPENERS) || isGerundPhrase(words))
      return !hasInnerPunctuation(text);
    return isQualifiedNounPhrase(words) && (!hasInnerPunctuation(text) || CLOSED_LIST.test(text));
  }

  // "The newer version" continues the entry before it.
  const isElliptical =
    words[0]?.lowercase === 'the' && readNounPhrase(words, 0)?.end === words.length;
  const phrase = words.slice(
    0,
    findWordIndex(words, 0, (word) => isOneOf(word, CLAUSE_OPENERS)),
  );
  const isEvent = isPastPredicate(phrase.slice(findMainVerbIndex(phrase) ?? phrase.length));
  return !isElliptical && !isEvent && !hasPresentTenseVerb(phrase);
}
