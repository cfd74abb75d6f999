import { findNounLemma, findVerbLemma, isMostly } from '@/features/generation/language/lexicon';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { readCoordinatedNounPhrase } from '@/features/generation/language/noun-phrase';
import {
  canBeVerb,
  isAmbiguousVerb,
  isGerund,
  isPassiveParticiple,
  isPastTense,
  isThirdPersonSingular,
} from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  type Word,
} from '@/features/generation/language/word';
import { ARTICLES, createWordSet, RELATIVE_WORDS } from '@/features/generation/language/word-lists';

const QUALIFIERS = createWordSet('between of per that where which who');
const SUBORDINATORS = createWordSet('after because before if until while');
const PREDICATE_AUXILIARIES = createWordSet('can has');
const NOUN_QUALIFIER = /^(?:of|that|which)$/;

/** True for "a layer of rock" and "cells that divide", which say more than a bare noun phrase. */
export function isQualifiedNounPhrase(words: readonly Word[]): boolean {
  const end = readCoordinatedNounPhrase(words)?.end ?? -1;
  const qualifier = words[end];
  const isParticiple =
    isPassiveParticiple(qualifier) && hasTag(words[end + 1], 'ADP', 'PART', 'SCONJ');
  const isPurpose = qualifier?.tag === 'PART' && hasTag(words[end + 1], 'VERB');
  const isActivity =
    qualifier?.tag === 'VERB' &&
    isGerund(qualifier) &&
    hasTag(words[end + 1], 'DET', 'NOUN', 'ADJ');
  return (
    (isOneOf(qualifier, QUALIFIERS) || isParticiple || isPurpose || isActivity) &&
    !hasPresentTenseVerb(words)
  );
}

/** True for "trading one thing for another". */
export function isGerundPhrase(words: readonly Word[]): boolean {
  const [firstWord, nextWord] = words;
  const phrase = words.slice(
    0,
    findWordIndex(words, 1, (word) => isOneOf(word, SUBORDINATORS)),
  );
  if (!firstWord || !isGerund(firstWord) || hasPresentTenseVerb(phrase)) return false;
  return firstWord.tag === 'VERB' || hasTag(nextWord, 'DET', 'NUM');
}

/** True for "stores bile", but not for "stores of bile" or "links between cells". */
export function isActivePredicate(words: readonly Word[]): boolean {
  const [verb, nextWord] = words;
  if (!verb || !nextWord || !isThirdPersonSingular(verb)) return false;
  if (!canBeVerb(verb))
    return isNoun(verb) && isOneOf(nextWord, ARTICLES) && !hasPresentTenseVerb(words);

  const canBePluralNoun = isAmbiguousVerb(verb) && hasTag(nextWord, 'ADP', 'CCONJ', 'VERB');
  const precedesQualifier = NOUN_QUALIFIER.test(nextWord.text);
  return (
    verb.tag !== 'AUX' &&
    !canBePluralNoun &&
    !precedesQualifier &&
    !hasTag(words[findMainVerbIndex(words) ?? -1], 'AUX')
  );
}

/** True for "store bile" and "have a keel", which a plural subject can precede. */
export function isPluralPredicate(words: readonly Word[]): boolean {
  const [verb, nextWord] = words;
  if (
    !verb ||
    findVerbLemma(verb.text) !== verb.lowercase ||
    isPastTense(verb) ||
    nextWord?.text === 'of'
  )
    return false;
  return (
    isMostly(verb.text, 'verb') &&
    hasTag(nextWord, 'DET', 'ADJ', 'NOUN', 'PROPN', 'NUM', 'ADP') &&
    !words.slice(1).some((word) => hasTag(word, 'AUX') || word.text.startsWith('you'))
  );
}

/** True for "has a keel" and "can carry coal". */
export function isAuxiliaryPredicate([verb, nextWord]: readonly Word[]): boolean {
  return isOneOf(verb, PREDICATE_AUXILIARIES) && nextWord !== undefined && nextWord.tag !== 'PRON';
}

/** True for "found in the liver" and "used to steer". */
export function isPassivePredicate(words: readonly Word[]): boolean {
  const [verb, nextWord] = words;
  return verb !== undefined && isPastTense(verb) && hasTag(nextWord, 'ADP', 'PART');
}

/** True for "led the fleet" and "mapped Tahiti", but not for "salted fish". */
export function isPastPredicate([verb, nextWord]: readonly Word[]): boolean {
  return verb !== undefined && isPastTense(verb) && hasTag(nextWord, 'DET', 'PROPN', 'PRON');
}

/** A past form does not count, because it may be a participle: "a rock formed under heat". */
export function hasPresentTenseVerb(words: readonly Word[]): boolean {
  const verbIndex = findMainVerbIndex(words) ?? -1;
  const verb = words[verbIndex];
  // In "the course a boat follows", the verb belongs to a clause that omits its "that".
  const isInRelativeClause = words
    .slice(0, Math.max(0, verbIndex))
    .some(
      (word, index) =>
        isNoun(words[index - 1]) &&
        (isOneOf(word, ARTICLES) || word.tag === 'PRON') &&
        word.text !== 'A',
    );
  return verb !== undefined && !isPastTense(verb) && !isInRelativeClause;
}

export function hasRelativeClause(words: readonly Word[]): boolean {
  return words.some((word) => isOneOf(word, RELATIVE_WORDS));
}

/** True for "Prevents hull damage in a swell", where "damage" could pass for the verb. */
export function lacksSubject([firstWord, ...otherWords]: readonly Word[]): boolean {
  if (!firstWord || otherWords.some((word) => word.tag === 'AUX')) return false;

  const isOnlyVerb = findVerbLemma(firstWord.text) && !findNounLemma(firstWord.text);
  return (
    !!isOnlyVerb &&
    (isThirdPersonSingular(firstWord) || (isPastTense(firstWord) && otherWords.some(isComma)))
  );
}

/** True for "The keel is heavy, it is made of lead". */
export function hasCommaSplice(words: readonly Word[]): boolean {
  const commaIndex = words.findIndex(isComma);
  if (commaIndex < 0 || !hasTag(words[0], 'DET', 'ADJ', 'NOUN', 'PROPN')) return false;

  const rest = words.slice(commaIndex + 1);
  return (
    hasTag(rest[0], 'DET', 'PRON') &&
    !isOneOf(rest[0], RELATIVE_WORDS) &&
    findMainVerbIndex(words) !== null &&
    hasTag(rest[findMainVerbIndex(rest) ?? -1], 'AUX')
  );
}
