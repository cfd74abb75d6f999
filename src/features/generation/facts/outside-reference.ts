import { hasOpeningPhrase } from '@/features/generation/language/clause';
import {
  hasTrait,
  isKnownWord,
  isMostly,
  listNounClasses,
} from '@/features/generation/language/lexicon';
import type { NounClass } from '@/features/generation/language/lexicon-format';
import { isPersonWord } from '@/features/generation/language/name-description';
import { isNounPhrase, listNounPhrases } from '@/features/generation/language/noun-phrase';
import { PRONOUNS } from '@/features/generation/language/pronouns';
import { isCapitalized } from '@/features/generation/language/text';
import { canBeVerb, isFiniteVerb } from '@/features/generation/language/verb-forms';
import {
  hasTag,
  isComma,
  isNoun,
  isOneOf,
  isPluralNoun,
  joinWords,
  matchPhrase,
  type Word,
} from '@/features/generation/language/word';
import {
  COPULAS,
  createWordSet,
  MONTHS,
  ORDINALS,
  RELATIVE_WORDS,
} from '@/features/generation/language/word-lists';
import { FIRST_NAMES } from '@/features/generation/terms/name-lists';

const REFERENCES = createWordSet(`
  aforementioned chapter diagram discussed etc etc. exam figure former here i latter lecture let's
  me mentioned respectively shown slide these this
`);

const ELLIPTICAL_PHRASES = [
  'does so',
  'do so',
  'did so',
  'doing so',
  'as we',
  'comes first',
  'comes next',
  'comes last',
  'same idea',
  'same thing',
  'at the time',
  'previously described',
];
const ELLIPTICAL_OPENERS = new Set(ELLIPTICAL_PHRASES.flatMap((phrase) => phrase.split(' ', 1)));
/** As a bare subject, "the value" does not say of what, nor "the company" which. */
const RELATIONAL_NOUNS = createWordSet(
  'amount author company experiment firm rate ratio reason result study team total value',
);
/** "The warning" was given in an earlier sentence, unless "of …" or "that …" specifies it. */
const ANAPHORIC_NOUNS = createWordSet(
  'idea incident issue magnitude problem proposal request ruins spot warning',
);
const SPECIFYING_LINKS = createWordSet('about behind for of that to with');
const COMPARED_NOUNS = createWordSet('approach ideas methods process results way');
/** "A leading figure" is a person, and no illustration. */
const PROMINENCE_ADJECTIVES = createWordSet(
  'central historical important influential key leading major political prominent public',
);
const POSITION_WORDS = createWordSet('above below earlier following previous');
const DEMONSTRATIVES = createWordSet('that those such');
const SUBJECT_PRONOUNS = createWordSet('it they');
const OBJECT_PRONOUNS = createWordSet('him it them');
const NAMING_CLAUSE = /^(?:this|these) (?:\w+ )?(?:is|are) (?:called|known|referred)/;
const TABLE_PART = /^(?:column|row)s?$/;
const EXAMPLE_NOUNS = createWordSet('example examples instance');
const EXAMPLE_OPENER = /^(?:for|our|another)$/;
const MAX_PERSONAL_FACT_LENGTH = 8;
const POSSESSION_CLASSES: NounClass[] = ['group', 'object', 'organism', 'person'];
const TIME_NOUN = /^(?:day|time|year)s?$/;

/** Tells whether `word`, at `index` in `words`, points to something that the sentence does not hold. */
export function refersOutside(word: Word, index: number, words: readonly Word[]): boolean {
  const previousWord = words[index - 1];
  const nextWord = words[index + 1];
  // In "If the wind drops, this is called a lull", "this" is the first half of the sentence.
  if ((word.text === 'this' || word.text === 'these') && hasTag(previousWord, 'PUNCT', 'CCONJ')) {
    return (
      !NAMING_CLAUSE.test(joinWords(words.slice(index))) || !words.slice(0, index).some(canBeVerb)
    );
  }
  const phraseEnd = ELLIPTICAL_OPENERS.has(word.lowercase)
    ? matchPhrase(words, index, ELLIPTICAL_PHRASES)
    : null;
  if (phraseEnd !== null) return words[phraseEnd]?.text !== 'of';
  if (
    !nextWord &&
    (word.text === 'instead' || (word.text === 'well' && previousWord?.text === 'as'))
  )
    return true;
  if (previousWord?.lowercase === 'the' && RELATIONAL_NOUNS.has(word.text))
    return hasTag(nextWord, 'AUX', 'VERB');
  if (previousWord?.lowercase === 'the' && ANAPHORIC_NOUNS.has(word.text))
    return !isNoun(nextWord) && !isOneOf(nextWord, SPECIFYING_LINKS);
  if (word.text === 'figure' && isOneOf(previousWord, PROMINENCE_ADJECTIVES)) return false;
  if (word.text === 'similar') return isOneOf(nextWord, COMPARED_NOUNS);
  if (word.lowercase === 'my') return !isPersonalFact(words, nextWord);
  if (word.lowercase === 'i') return !isNoun(previousWord);
  if (word.text === ':' || word.lowercase.startsWith('e.g')) {
    return nextWord === undefined || isCapitalized(nextWord.text);
  }
  if (word.text === 'there' && !hasTag(nextWord, 'AUX') && !isOneOf(previousWord, COPULAS)) {
    return !words.slice(0, index).some(({ tag }) => tag === 'ADP');
  }
  if (word.text === 'ones')
    return !words.slice(0, index).some((other) => isNoun(other) && isPluralNoun(other.text));
  if (PRONOUNS.has(word.lowercase)) {
    if (
      isFirstObject(words, index) ||
      endsComplement(words, index) ||
      followsOwnObject(words, index)
    )
      return true;
    // After "While similar to rafts,", "they" is not the rafts.
    const opensClause =
      isComma(previousWord) || (hasOpeningPhrase(words) && hasTag(nextWord, 'AUX', 'VERB'));
    if (opensClause && !words.slice(0, index).some(isFiniteVerb)) return true;
    return !words.slice(0, index).some((earlierWord) => canBeAntecedent(earlierWord, word));
  }
  if (isOneOf(word, EXAMPLE_NOUNS)) {
    return EXAMPLE_OPENER.test(previousWord?.lowercase ?? '');
  }
  if (TABLE_PART.test(word.text))
    return isOneOf(previousWord, ORDINALS) || hasTag(previousWord, 'NUM');
  if (POSITION_WORDS.has(word.lowercase)) {
    return hasTag(previousWord, 'DET') || !hasTag(nextWord, 'DET', 'NUM', 'NOUN');
  }
  if (DEMONSTRATIVES.has(word.lowercase)) return refersToEarlierText(word, previousWord, nextWord);
  return REFERENCES.has(word.lowercase);
}

/** True for "My boat is called Wren", but not for "My guess is that …". */
function isPersonalFact(words: readonly Word[], possession: Word | undefined): boolean {
  const [nounClass] = listNounClasses(possession?.text ?? '');
  return (
    words.length <= MAX_PERSONAL_FACT_LENGTH &&
    !!nounClass &&
    POSSESSION_CLASSES.includes(nounClass)
  );
}

/** True for "that year", "in that case" and "such boats", but not for "those who sail". */
function refersToEarlierText(
  demonstrative: Word,
  previousWord: Word | undefined,
  nextWord: Word | undefined,
): boolean {
  if (TIME_NOUN.test(nextWord?.text ?? '')) return true;
  if (demonstrative.lowercase === 'that') {
    return (
      hasTag(previousWord, 'ADP') && !hasTag(nextWord, 'PRON', 'DET') && nextWord?.text !== 'of'
    );
  }
  return !hasTag(nextWord, 'ADP', 'SCONJ', 'VERB') && !isOneOf(nextWord, RELATIVE_WORDS);
}

/** In "Harrison built it" and "Tar does not stick to it", no noun but the subject precedes the pronoun. */
function isFirstObject(words: readonly Word[], index: number): boolean {
  const [word, nextWord] = words.slice(index);
  const isObject =
    word?.text === 'her'
      ? !nextWord || hasTag(nextWord, 'ADP', 'DET', 'PART') || hasTag(words[index + 2], 'DET')
      : isOneOf(word, OBJECT_PRONOUNS) && !hasTag(nextWord, 'ADJ', 'ADV', 'AUX', 'VERB');
  if (!isObject) return false;

  const verbIndex = words.findIndex(({ tag }) => tag === 'VERB');
  const followsVerb = index === verbIndex + (hasTag(words[index - 1], 'ADP') ? 2 : 1);
  const subjectEnd = words.findIndex((word) => hasTag(word, 'AUX', 'VERB'));
  return followsVerb && isNounPhrase(words.slice(0, subjectEnd));
}

/** In "the cargo it carries", the pronoun is not the cargo. */
function followsOwnObject(words: readonly Word[], index: number): boolean {
  const opening = words.slice(0, index);
  return (
    isOneOf(words[index], SUBJECT_PRONOUNS) &&
    isNounPhrase(opening) &&
    !opening.some(({ tag }) => tag === 'ADP')
  );
}

/** In "Cook was the first man to map it", both nouns before the pronoun are Cook. */
function endsComplement(words: readonly Word[], index: number): boolean {
  if (index < words.length - 1 || !isOneOf(words[index], OBJECT_PRONOUNS)) return false;

  const [subject, complement, otherPhrase] = listNounPhrases(words, 0);
  return (
    !!subject &&
    !!complement &&
    !otherPhrase &&
    isOneOf(words[subject.end], COPULAS) &&
    words[complement.end]?.text === 'to'
  );
}

export function canBeAntecedent(word: Word, { lowercase: pronoun }: Word): boolean {
  if (TIME_NOUN.test(word.text)) return false;
  if (/^(?:person|individual|someone|child|patient)/.test(word.text)) return true;
  if (pronoun === 'them')
    return word.tag === 'CCONJ' || (word.tag !== 'AUX' && isPluralNoun(word.text));
  if (pronoun.startsWith('the')) {
    const isPerson = FIRST_NAMES.has(word.lowercase) || hasTrait(word.text, 'personName');
    return isPluralNoun(word.text) || word.tag === 'CCONJ' || (word.tag === 'PROPN' && !isPerson);
  }
  if (!isNoun(word) || isOneOf(word, MONTHS)) return false;
  if (
    isPluralNoun(word.text) &&
    isKnownWord(word.text.slice(0, -1)) &&
    !hasTrait(word.text, 'capitalized')
  )
    return false;
  return (
    isCapitalized(word.text) ||
    word.tag === 'PROPN' ||
    (pronoun.startsWith('it')
      ? !isPluralNoun(word.text)
      : isPersonWord(word) || isMostly(word.text, 'personName'))
  );
}
