import { hasOpeningPhrase } from '@/features/generation/language/clause';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { canBeVerb } from '@/features/generation/language/verb-forms';
import { hasTag, isComma, isNoun, joinWords, type Word } from '@/features/generation/language/word';

const MIN_INFORMATIVE_LENGTH = 9;
const BARE_SUBJECT_TAGS = /^DET (?:ADJ |VERB )+NOUN AUX$/;

const UNSPECIFIED_SUBJECTS = [
  /^the case (?:of|in which|where|with) /i,
  /^the [a-z]+ [a-z]+ed (?:is|are)$/i,
  /^(?:each \w+|(?:the )?process) is$/i,
  /^the (?:\w+,$|\d)/i, // a thing or an amount from an earlier sentence
  /^the (?:first|second|last) (?:half|part) of the [a-z -]+ is$/i,
  /^the (?:\w+ )?most \w+ \w+ is$/i, // a ranking within nothing
  /^(?:\S+ ){0,10}what (?:is|are)$|, now$/,
];

/** In "Nansen called the ship a miracle", what follows "called" is not the name. */
export function isActiveVoice(description: readonly Word[]): boolean {
  return hasTag(description.at(-1), 'PRON', 'PROPN') && findMainVerbIndex(description) === null;
}

/** "The wider end is called …" does not say of what. */
export function isElliptical(description: readonly Word[]): boolean {
  const tags = description.map((word) => word.tag).filter((tag) => tag !== 'ADV');
  const opensWithThe = description[0]?.lowercase === 'the';
  return (
    (opensWithThe && BARE_SUBJECT_TAGS.test(tags.join(' '))) ||
    UNSPECIFIED_SUBJECTS.some((pattern) => pattern.test(joinWords(description)))
  );
}

/** What follows the name is dropped, unless the description is incomplete or too thin without it. */
export function canEndAtName(
  description: readonly Word[],
  [nextWord, wordAfterNext]: readonly Word[],
): boolean {
  const hasVerb =
    description.some((word) => word.tag === 'AUX') || findMainVerbIndex(description) !== null;
  const isInformative = !isNoun(description.at(-1)) || description.length >= MIN_INFORMATIVE_LENGTH;
  // In "… holes, called scuppers, cut into the deck", the description goes on after the name.
  const isInterrupted =
    isComma(description.at(-1)) && isComma(nextWord) && hasTag(wordAfterNext, 'VERB', 'ADP');
  return (
    hasVerb &&
    isInformative &&
    !isInterrupted &&
    !isSubordinateClause(description) &&
    hasTag(nextWord, 'PUNCT', 'CCONJ')
  );
}

/** True for "If the hull fills, in a process", whose main clause follows the name. */
function isSubordinateClause(description: readonly Word[]): boolean {
  const commaIndex = description.findIndex(isComma);
  return (
    hasOpeningPhrase(description) &&
    commaIndex > 0 &&
    !description.slice(commaIndex).some(canBeVerb)
  );
}
