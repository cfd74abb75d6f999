import { isIndefiniteArticle } from '@/features/generation/language/articles';
import {
  findNounLemma,
  findVerbLemma,
  hasTrait,
  isMostly,
} from '@/features/generation/language/lexicon';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isKnownVerb } from '@/features/generation/language/tag-words';
import { isAcronym, isCapitalized } from '@/features/generation/language/text';
import {
  canBeVerb,
  getBaseForm,
  isAmbiguousVerb,
  isGerund,
  isPastTense,
  isThirdPersonSingular,
} from '@/features/generation/language/verb-forms';
import {
  findWordIndex,
  hasTag,
  isNoun,
  isOneOf,
  isPluralNoun,
  type Word,
} from '@/features/generation/language/word';
import {
  AMBIGUOUS_VERBS,
  ARTICLES,
  createWordSet,
  FINITE_AUXILIARIES,
  INVARIANT_PLURALS,
  RELATIVE_WORDS,
} from '@/features/generation/language/word-lists';

/** Before a preposition, these describe a noun and are not its verb: "the force needed to lift". */
const DESCRIBING_PARTICIPLES = createWordSet(`
  absorbed associated based caused composed connected contained derived designed emitted expressed
  found given held intended involved located made measured needed obtained performed produced received related
  released required stored taken transferred used
`);
const NAMING_PARTICIPLES = createWordSet('called known termed');
const VERBS_BEFORE_OF = createWordSet('consist consisted consists died dispose disposes');
const INVARIANT_PAST_FORMS = createWordSet('beat cut hit put set shut split');
const OBJECT_PRONOUNS = createWordSet('him them');
const PARTICLES = createWordSet('down forward off out up');
const LINK_WORDS = createWordSet('as how so what why');
const ADJECTIVE_ENDING = /(?:al|ic|ive|ous|ar|an)$/;
const SURE_ADJECTIVE_ENDING = /...(?:ic|ous)$/;
const BOUNDARY_MARKS = createWordSet(', ; : —');

/** Returns the index of the finite verb that follows the subject, or null in a fragment. */
export function findMainVerbIndex(words: readonly Word[]): number | null {
  const limit = findWordIndex(words, 0, isClauseBoundary);
  for (const isVerb of [isMainVerb, isMistaggedVerb, isVerbByPosition]) {
    const verbIndex = findWordIndex(
      words,
      1,
      (word, index) => index >= limit || isVerb(word, index, words),
    );
    if (verbIndex < limit) return verbIndex;
  }
  return null;
}

function isClauseBoundary(word: Word): boolean {
  return BOUNDARY_MARKS.has(word.text) || (isOneOf(word, RELATIVE_WORDS) && !isAcronym(word.text));
}

function isMainVerb(word: Word, index: number, words: readonly Word[]): boolean {
  const isAuxiliary = isOneOf(word, FINITE_AUXILIARIES);
  const isCandidate = isAuxiliary || canBeVerb(word) || takesObject(word, words[index + 1]);
  if (!isCandidate || isCapitalized(word.text)) return false;

  const subject = words.slice(0, index).filter((entry) => entry.tag !== 'ADV');
  if (!canEndSubject(subject)) return false;
  if (isAuxiliary) return true;

  const rest = words.slice(index + 1);
  // "magnetic forces act" has an adjective and a noun before its verb, whatever their tags.
  const followsAdjective = SURE_ADJECTIVE_ENDING.test(subject.at(-1)?.text ?? '');
  if (followsAdjective && isAmbiguousVerb(word) && isOneOf(rest[0], AMBIGUOUS_VERBS)) return false;
  if (isGerund(word) || describesNoun(word, rest[0]) || precedesOwnVerb(word, rest)) return false;
  return isPastTense(word) || agreesWithSubject(word, subject);
}

/** A noun is seldom followed by an article, so "exhibit" is the verb of "reefs exhibit a pattern". */
function takesObject(word: Word, nextWord: Word | undefined): boolean {
  return (
    word.tag === 'NOUN' &&
    isOneOf(nextWord, ARTICLES) &&
    isMostly(findVerbLemma(word.text) ?? '', 'verb')
  );
}

/** With no verb in sight, a "noun" that can be one probably is: "Kelp shelters young fish". */
function isMistaggedVerb(word: Word, index: number, words: readonly Word[]): boolean {
  const subject = words.slice(0, index);
  const nextWord = words[index + 1];
  if (word.tag !== 'NOUN' || isCapitalized(word.text) || isGerund(word) || !nextWord) return false;

  // "Blood types in humans" is a title, and only "Snakes smell with …" a sentence.
  const canFollowVerb = isThirdPersonSingular(word)
    ? hasTag(nextWord, 'DET', 'ADJ', 'NOUN', 'NUM')
    : nextWord.text !== 'of';
  const isPlainSubject = subject.every((entry) =>
    hasTag(entry, 'DET', 'ADJ', 'NOUN', 'PROPN', 'PRON'),
  );
  if (
    !canFollowVerb ||
    isClauseBoundary(nextWord) ||
    !isPlainSubject ||
    hasTag(subject.at(-1), 'DET', 'ADJ')
  ) {
    return false;
  }
  return agreesWithSubject(word, subject) && isKnownVerb(getBaseForm(word));
}

/** True where the neighbours leave no other reading: "A cleat clamps", "Drake beat the", "Gulls squawk". */
function isVerbByPosition(word: Word, index: number, words: readonly Word[]): boolean {
  const isVerbForm = !!findVerbLemma(word.text) || isPastTense(word);
  if (!isVerbForm || isCapitalized(word.text) || isGerund(word)) return false;

  const subject = words.slice(0, index);
  const rest = words.slice(index + 1);
  if (!isNounPhrase(subject) || rest.some((other) => isOneOf(other, FINITE_AUXILIARIES)))
    return false;

  const hasObject =
    hasTag(rest[isOneOf(rest[0], PARTICLES) ? 1 : 0], 'DET', 'NUM', 'PROPN') ||
    isOneOf(rest[0], OBJECT_PRONOUNS);
  if (isPastTense(word) || isOneOf(word, INVARIANT_PAST_FORMS)) {
    return hasObject && !isOneOf(word, NAMING_PARTICIPLES);
  }

  const hasSingularArticle = isIndefiniteArticle(subject[0]?.lowercase);
  const cannotBeNoun = isThirdPersonSingular(word)
    ? hasSingularArticle && !subject.some(({ text }) => text === 'of') && rest[0]?.text !== 'of'
    : words.length === 2;
  return (
    agreesWithSubject(word, subject) && (hasObject || cannotBeNoun || rest[0]?.text === 'because')
  );
}

function canEndSubject(subject: readonly Word[]): boolean {
  const lastWord = subject.at(-1);
  if (!lastWord || lastWord.lowercase.endsWith("'s")) return false;

  const isLetterLabel = lastWord.text === 'A' && subject.length > 1;
  return isLetterLabel || !hasTag(lastWord, 'DET', 'ADP', 'PART', 'CCONJ', 'SCONJ');
}

function describesNoun(word: Word, nextWord: Word | undefined): boolean {
  if (isOneOf(word, NAMING_PARTICIPLES))
    return !hasTag(nextWord, 'DET') && !(word.text === 'called' && nextWord?.text === 'for');
  if (isPastTense(word) && nextWord?.text === 'by') return true;
  return (
    isOneOf(word, DESCRIBING_PARTICIPLES) &&
    hasTag(nextWord, 'ADP', 'PART', 'SCONJ', 'CCONJ', 'ADV')
  );
}

/** "stores" is no verb in "fat stores are low", nor is "pumps" in "heat pumps move warm air". */
function precedesOwnVerb(word: Word, rest: readonly Word[]): boolean {
  const [nextWord] = rest;
  if (!nextWord) return false;
  if (isOneOf(nextWord, FINITE_AUXILIARIES)) return true;
  if (isThirdPersonSingular(word) && findVerbLemma(word.text) && !findNounLemma(word.text)) {
    return false;
  }
  if (nextWord.lowercase === 'of') return !isOneOf(word, VERBS_BEFORE_OF);

  const canBeModifier =
    word.tag !== 'VERB' || (isPastTense(word) && hasTag(nextWord, 'ADP', 'PART'));
  return (canBeModifier && reachesAuxiliary(rest)) || isLikelierVerb(nextWord, word, rest[1]);
}

function reachesAuxiliary(words: readonly Word[]): boolean {
  const startsOtherClause = (word: Word): boolean =>
    isClauseBoundary(word) || hasTag(word, 'CCONJ', 'SCONJ', 'PRON') || isOneOf(word, LINK_WORDS);
  return words
    .slice(0, findWordIndex(words, 0, startsOtherClause))
    .some((word) => FINITE_AUXILIARIES.has(word.text));
}

function isLikelierVerb(word: Word, previousWord: Word, nextWord: Word | undefined): boolean {
  if (isPastTense(previousWord) || isCapitalized(word.text) || isGerund(word) || !canBeVerb(word)) {
    return false;
  }
  // Before a noun, a participle is an adjective: "pumps oxygenated blood".
  if (isPastTense(word)) return !isNoun(nextWord) || hasTag(nextWord, 'PROPN');

  const precedesNounPhrase = hasTag(nextWord, 'DET', 'NOUN', 'PROPN', 'ADJ', 'NUM', 'PRON');
  const agrees = isPluralNoun(previousWord.text) !== isThirdPersonSingular(word);
  return agrees && (word.tag === 'VERB' || (previousWord.tag !== 'VERB' && precedesNounPhrase));
}

function agreesWithSubject(verb: Word, subject: readonly Word[]): boolean {
  const head = subject[findWordIndex(subject, 1, (word) => word.tag === 'ADP') - 1];
  if (!head || (head.tag === 'NUM' && subject.length === 1)) return false;
  if (head.tag === 'ADJ' && isAmbiguousVerb(verb) && ADJECTIVE_ENDING.test(head.text)) return false;

  const hidesNumber =
    head.tag === 'PRON' ||
    isOneOf(head, INVARIANT_PLURALS) ||
    subject.some((word) => word.tag === 'CCONJ');
  // A subject such as "Athens" or "rickets" looks plural and is not.
  const trustsVerb =
    head.tag === 'PROPN' || hasTrait(head.text, 'capitalized') || verb.tag === 'VERB';
  if (hidesNumber || (isThirdPersonSingular(verb) && trustsVerb)) return true;
  return isThirdPersonSingular(verb) !== isPluralNoun(head.text);
}
