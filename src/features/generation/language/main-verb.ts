import { isCapitalized } from '@/features/generation/language/text';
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
  createWordSet,
  FINITE_AUXILIARIES,
  RELATIVE_WORDS,
} from '@/features/generation/language/word-lists';

const IRREGULAR_PAST_FORMS = createWordSet(`
  became began broke brought built came chose drew drove fell fled flew fought found gave got grew
  held kept led left lost made met overthrew paid ran rose said sank saw sent shot sold spoke spread stood
  struck taught took went withdrew won wrote
`);

/** Before a preposition, these describe a noun and are not its verb: "the force needed to lift it". */
const DESCRIBING_PARTICIPLES = createWordSet(`
  absorbed associated based caused composed connected contained derived designed emitted expressed
  found given held intended involved located made measured needed obtained produced received
  related released required stored taken transferred used
`);
const INVARIANT_PLURALS = createWordSet(
  'aircraft data deer fish media plankton police salmon sheep species',
);
const ADJECTIVE_ENDING = /(?:al|ic|ive|ous|ar|an)$/;

/** Returns the index of the finite verb that follows the subject, or null in a fragment. */
export function findMainVerbIndex(words: readonly Word[]): number | null {
  const limit = findWordIndex(words, 0, isClauseBoundary);
  const verbIndex = findWordIndex(
    words,
    1,
    (word, index) => index >= limit || isMainVerb(word, words),
  );
  if (verbIndex < limit) return verbIndex;

  const nounIndex = findWordIndex(words, 1, (_, index) => isUnlistedVerb(words, index));
  return nounIndex < limit ? nounIndex : null;
}

export function isPastTense(word: Word): boolean {
  return /[^e]ed$/.test(word.lowercase) || IRREGULAR_PAST_FORMS.has(word.lowercase);
}

export function isPassiveParticiple(word: Word | undefined): boolean {
  return word?.tag === 'VERB' && !/(?:s|ing)$/.test(word.text);
}

/** Tells whether `word` is a verb, or one that the tagger may have taken for a noun. */
export function canBeVerb(word: Word | undefined): boolean {
  return word !== undefined && (hasTag(word, 'VERB', 'AUX') || isAmbiguousVerb(word));
}

function isAmbiguousVerb({ lowercase }: Word): boolean {
  if (!lowercase.endsWith('s')) return AMBIGUOUS_VERBS.has(lowercase);
  const baseForms = [lowercase, lowercase.slice(0, -1), lowercase.replace(/(?<=[shx])es$/, '')];
  return [...baseForms, lowercase.replace(/ies$/, 'y')].some((form) => AMBIGUOUS_VERBS.has(form));
}

function isClauseBoundary(word: Word): boolean {
  return ',;:—'.includes(word.text) || isOneOf(word, RELATIVE_WORDS);
}

function isMainVerb(word: Word, words: readonly Word[]): boolean {
  if (!canBeVerb(word) && !isOneOf(word, FINITE_AUXILIARIES)) return false;

  const index = words.indexOf(word);
  const subject = words.slice(0, index).filter((entry) => entry.tag !== 'ADV');
  if (!canEndSubject(subject)) return false;
  if (isOneOf(word, FINITE_AUXILIARIES)) return !isCapitalized(word.text);
  if (isCapitalized(word.text) || /[aeiouy].*ing$/.test(word.text)) return false;
  if (describesNoun(word, words[index + 1]) || precedesOwnVerb(word, words.slice(index + 1)))
    return false;
  return isPastTense(word) || agreesWithSubject(word, subject);
}

/** With no verb in sight, a "noun" that an object follows is one: "Kelp shelters young fish". */
function isUnlistedVerb(words: readonly Word[], index: number): boolean {
  const [word, nextWord, wordAfterNext] = words.slice(index, index + 3);
  const followsPlural =
    isPluralNoun(words[index - 1]?.text ?? '') && nextWord !== undefined && nextWord.text !== 'of';
  const startsObject =
    followsPlural ||
    (hasTag(nextWord, 'DET') && !isOneOf(nextWord, RELATIVE_WORDS)) ||
    (hasTag(nextWord, 'ADJ') && isNoun(wordAfterNext));
  if (
    word?.tag !== 'NOUN' ||
    !startsObject ||
    isCapitalized(word.text) ||
    word.text.endsWith('ing')
  )
    return false;

  const subject = words.slice(0, index);
  return (
    subject.every((entry) => hasTag(entry, 'DET', 'ADJ', 'NOUN', 'PROPN', 'PRON')) &&
    !hasTag(subject.at(-1), 'DET', 'ADJ') &&
    agreesWithSubject(word, subject)
  );
}

function canEndSubject(subject: readonly Word[]): boolean {
  const lastWord = subject.at(-1);
  if (!lastWord) return false;
  if (lastWord.text === 'A') return subject.length > 1;
  return (
    !hasTag(lastWord, 'DET', 'ADP', 'PART', 'CCONJ', 'SCONJ') && !/'s$/.test(lastWord.lowercase)
  );
}

function describesNoun(word: Word, nextWord: Word | undefined): boolean {
  if (/^(?:called|known|termed)$/.test(word.text) && !hasTag(nextWord, 'DET')) return true;
  if (isPastTense(word) && nextWord?.text === 'by') return true;
  return (
    isOneOf(word, DESCRIBING_PARTICIPLES) &&
    hasTag(nextWord, 'ADP', 'PART', 'SCONJ', 'CCONJ', 'ADV')
  );
}

/** "stores" is no verb in "fat stores are low", nor is "used" in "the gas used in signs is neon". */
function precedesOwnVerb(word: Word, rest: readonly Word[]): boolean {
  const [nextWord, wordAfterNext] = rest;
  if (!nextWord) return false;
  if (isOneOf(nextWord, FINITE_AUXILIARIES)) return true;
  if (nextWord.lowercase === 'of') return !/^(?:consist|die|dispose)/.test(word.lowercase);

  const phraseEnd = findWordIndex(rest, 0, (entry) => isClauseBoundary(entry) || isLinkWord(entry));
  const hasLaterAuxiliary = rest
    .slice(0, phraseEnd)
    .some((entry) => isOneOf(entry, FINITE_AUXILIARIES));
  const canBeModifier =
    word.tag !== 'VERB' || (isPastTense(word) && hasTag(nextWord, 'ADP', 'PART'));
  if (hasLaterAuxiliary && canBeModifier) return true;
  if (isPastTense(word) || isCapitalized(nextWord.text) || !canBeVerb(nextWord)) return false;
  if (isPastTense(nextWord)) return !isNoun(wordAfterNext) || hasTag(wordAfterNext, 'PROPN');

  const takesObject = hasTag(wordAfterNext, 'DET', 'NOUN', 'PROPN', 'ADJ', 'NUM', 'PRON');
  const isLikelierVerb = nextWord.tag === 'VERB' || (word.tag !== 'VERB' && takesObject);
  const agrees = isPluralNoun(word.text) !== isPluralNoun(nextWord.text);
  return isLikelierVerb && agrees && !nextWord.text.endsWith('ing');
}

function isLinkWord(word: Word): boolean {
  return hasTag(word, 'CCONJ', 'SCONJ', 'PRON') || /^(?:how|why|what|as|so)$/.test(word.lowercase);
}

function agreesWithSubject(verb: Word, subject: readonly Word[]): boolean {
  const head = subject[findWordIndex(subject, 1, (word) => word.tag === 'ADP') - 1];
  if (!head || (head.tag === 'NUM' && subject.length === 1)) return false;
  if (head.tag === 'PRON' || subject.some((word) => word.tag === 'CCONJ')) return true;

  const isSingularVerb = /[^s]s$/.test(verb.text);
  if (head.tag === 'ADJ' && isAmbiguousVerb(verb) && ADJECTIVE_ENDING.test(head.text)) return false;
  if (isSingularVerb && (verb.tag === 'VERB' || head.tag === 'PROPN')) return true;

  if (isOneOf(head, INVARIANT_PLURALS)) return true;
  return isSingularVerb !== isPluralNoun(head.text);
}
