import { sumBy } from 'es-toolkit';

import type { NoteSentence } from '@/features/generation/analyze-notes';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { hasCommaSplice } from '@/features/generation/language/phrase-form';
import { isCapitalized } from '@/features/generation/language/text';
import {
  canBeVerb,
  isGerund,
  isThirdPersonSingular,
} from '@/features/generation/language/verb-forms';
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
  createWordSet,
  INSTRUCTION_VERBS,
  MONTHS,
  NUMBER_WORDS,
  RELATIVE_WORDS,
} from '@/features/generation/language/word-lists';
import { isBodyNode } from '@/features/generation/outline/build-outline';

/** Puts a fact below every threshold. Its term can still be a distractor. */
export const DISQUALIFYING_PENALTY = 10;

const DEPENDENT_OPENERS = createWordSet(`
  and another both but either he her here his however instead it it's its later like most neither
  nor now or other others otherwise rather she so some such that that's their then they yet
`);
const REFERENCES = createWordSet(`
  aforementioned chapter diagram discussed etc etc. exam figure former here i latter lecture let's
  me mentioned my respectively shown slide these this
`);
const UNFINISHED_ENDINGS = createWordSet('is are was were that the');
const CLAUSE_OPENERS = createWordSet('if where which');
const UNPAIRED_CORRELATIVE = /\beither\b(?! side| end|.* or )|\bnot only\b(?!.* but )/;
const ELLIPTICAL_PHRASES = ['does so', 'do so', 'did so', 'doing so', 'as we'];
const ORDINALS = createWordSet('final first last next other second third');
const LIST_NOUNS = createWordSet(
  'approach kind method one part reason stage step technique type way',
);
const BACK_REFERENCES = createWordSet('answer half other remaining resulting same');
const POSITION_WORDS = createWordSet('above below earlier following previous');
const DEMONSTRATIVES = createWordSet('that those such');
const READER_PRONOUNS = createWordSet("we we'll we're we've you you'll you're you've");
const PRONOUNS = createWordSet('he her him his it its she their them they');
const OBJECT_PRONOUNS = createWordSet('him it them');
const THIRD_PERSON_PRONOUNS = createWordSet('it they them');
/** Words that place a sentence in a story or an argument that a question does not show. */
const SEQUENCE_WORDS = createWordSet(`
  afterwards again already currently later now soon still subsequently then today would
`);
const COMMENT_WORDS = createWordSet(`
  another barely crucial else even extremely important may might other popular quite really same some
  too will
`);
const WORD_PENALTIES = [
  { wordSet: SEQUENCE_WORDS, penalty: 2.5 },
  { wordSet: READER_PRONOUNS, penalty: 2 },
  { wordSet: COMMENT_WORDS, penalty: 1.2 },
  { wordSet: THIRD_PERSON_PRONOUNS, penalty: 0.5 },
];

const COMMA_SPLICE_PENALTY = 3;
const SENTENCE_START = /^[A-Z].{40,}[a-z,]$/;
const SENTENCE_END = /^[a-z]{2}[^:=]*\.$/;
const NAMING_CLAUSE = /^(?:this|these) (?:\w+ )?(?:is|are) (?:called|known|referred)/;
const TABLE_PART = /^(?:column|row)s?$/;
const EXAMPLE_NOUNS = createWordSet('example examples instance');
const EXAMPLE_OPENER = /^(?:for|our|another)$/;
const TIME_NOUN = /^(?:day|time|year)s?$/;
const HEDGES = createWordSet(`
  can could generally if likely many may might most must often perhaps probably should some sometimes
  such typically unless usually when
`);
const NEGATIONS = createWordSet(`
  aren't can't cannot didn't doesn't don't isn't neither never no nor not rarely seldom wasn't
  weren't won't
`);
const ERROR_ADVERBS = createWordSet('erroneously falsely incorrectly mistakenly wrongly');

/** Returns how much `words` lose when they are read without the page around them. */
export function getContextPenalty(words: readonly Word[]): number {
  // "… so the formula is" goes on in something that a question cannot show.
  const isUnfinished =
    isOneOf(words.at(-1), UNFINISHED_ENDINGS) && !words.some((word) => word.text === 'how');
  // "… joins the two halves" does not say which.
  const endsInKnownSet = [-3, -2].some(
    (index) =>
      words.at(index)?.text === 'the' && NUMBER_WORDS.includes(words.at(index + 1)?.text ?? ''),
  );
  if (
    isUnfinished ||
    endsMidClause(words) ||
    endsInKnownSet ||
    hasDependentOpening(words) ||
    words.some(refersOutside)
  ) {
    return DISQUALIFYING_PENALTY;
  }

  return (
    (hasCommaSplice(words) ? COMMA_SPLICE_PENALTY : 0) +
    sumBy(WORD_PENALTIES, ({ wordSet, penalty }) =>
      words.some((word) => isOneOf(word, wordSet)) ? penalty : 0,
    )
  );
}

/** A statement under a hedge, a condition or a negation can stay true when its term changes. */
export function isHedgedOrNegated(words: readonly Word[]): boolean {
  return (
    isNegated(words) ||
    words.some((word, index) => {
      const isSuperlative = word.lowercase === 'most' && hasTag(words[index - 1], 'DET', 'ADJ');
      return HEDGES.has(word.lowercase) && !isSuperlative && word.text !== 'May';
    })
  );
}

export function isNegated(words: readonly Word[]): boolean {
  return words.some((word) => NEGATIONS.has(word.lowercase));
}

/** Tells whether the words before `index` take its verb back: "is not called", "wrongly termed". */
export function isDeniedAt(words: readonly Word[], index: number): boolean {
  const start = words.slice(0, index).findLastIndex((word) => !hasTag(word, 'ADV', 'PART', 'AUX'));
  const modifiers = words.slice(start + 1, index);
  return isNegated(modifiers) || modifiers.some((word) => isOneOf(word, ERROR_ADVERBS));
}

/** True for "… if a sudden squall" and for an "either" with no "or". */
function endsMidClause(words: readonly Word[]): boolean {
  const hasCorrelative = words.some(({ text }) => text === 'either' || text === 'only');
  if (hasCorrelative && UNPAIRED_CORRELATIVE.test(joinWords(words))) return true;

  const openerIndex = words.findLastIndex((word) => isOneOf(word, CLAUSE_OPENERS));
  if (openerIndex < 0) return false;

  const rest = words.slice(openerIndex + 1);
  return (
    isNoun(rest.at(-1)) &&
    !rest.some(
      (word) => isFiniteVerb(word) || (isThirdPersonSingular(word) && findVerbLemma(word.text)),
    )
  );
}

function hasDependentOpening([first, second, third, fourth]: readonly Word[]): boolean {
  const continuesList =
    isOneOf(second, ORDINALS) &&
    (hasTag(third, 'AUX') || (isOneOf(third, LIST_NOUNS) && !hasTag(fourth, 'ADP')));
  const picksFromKnownSet =
    hasTag(first, 'DET', 'NUM') && [second, third].some((word) => isOneOf(word, BACK_REFERENCES));
  return (
    continuesList ||
    picksFromKnownSet ||
    isOneOf(first, DEPENDENT_OPENERS) ||
    isOneOf(first, INSTRUCTION_VERBS)
  );
}

function refersOutside(word: Word, index: number, words: readonly Word[]): boolean {
  const previousWord = words[index - 1];
  const nextWord = words[index + 1];
  // In "If the wind drops, this is called a lull", "this" is the first half of the sentence.
  if ((word.text === 'this' || word.text === 'these') && hasTag(previousWord, 'PUNCT', 'CCONJ')) {
    return (
      !NAMING_CLAUSE.test(joinWords(words.slice(index))) || !words.slice(0, index).some(canBeVerb)
    );
  }
  if (matchPhrase(words, index, ELLIPTICAL_PHRASES) !== null) return true;
  if (
    !nextWord &&
    (word.text === 'instead' || (word.text === 'well' && previousWord?.text === 'as'))
  )
    return true;
  if (word.lowercase === 'i') return !isNoun(previousWord);
  if (word.text === ':' || word.lowercase.startsWith('e.g')) {
    return nextWord === undefined || isCapitalized(nextWord.text);
  }
  if (word.text === 'ones')
    return !words.slice(0, index).some((other) => isNoun(other) && isPluralNoun(other.text));
  if (PRONOUNS.has(word.lowercase)) {
    if (isFirstObject(words, index)) return true;
    // After "While similar to rafts,", "they" is not the rafts.
    if (isComma(previousWord) && !words.slice(0, index).some(isFiniteVerb)) return true;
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

/** In "Harrison built it", the pronoun cannot be the subject, and no other noun precedes it. */
function isFirstObject(words: readonly Word[], index: number): boolean {
  const verbIndex = words.findIndex(({ tag }) => tag === 'VERB');
  const isObject =
    isOneOf(words[index], OBJECT_PRONOUNS) &&
    index === verbIndex + 1 &&
    !hasTag(words[index + 1], 'ADJ', 'ADV', 'AUX', 'VERB');
  return isObject && isNounPhrase(words.slice(0, verbIndex));
}

function canBeAntecedent(word: Word, { lowercase: pronoun }: Word): boolean {
  if (TIME_NOUN.test(word.text)) return false;
  if (/^(?:person|individual|someone|child|patient)/.test(word.text)) return true;
  if (pronoun === 'them')
    return word.tag === 'CCONJ' || (word.tag !== 'AUX' && isPluralNoun(word.text));
  if (pronoun.startsWith('the')) return isPluralNoun(word.text) || hasTag(word, 'CCONJ', 'PROPN');
  if (!isNoun(word) || isOneOf(word, MONTHS)) return false;
  return (
    isCapitalized(word.text) ||
    word.tag === 'PROPN' ||
    (pronoun.startsWith('it') && !isPluralNoun(word.text))
  );
}

function isFiniteVerb(word: Word): boolean {
  return canBeVerb(word) && !isGerund(word);
}

/** Tells whether the sentence goes on after a blank line or a page break. */
export function isCutOff({ text, index, node }: NoteSentence): boolean {
  const rest = node.next?.kind === 'paragraph' ? node.next.sentences[0]?.text : undefined;
  const isLast = index === node.sentences.length - 1;
  return isLast && isBodyNode(node) && SENTENCE_START.test(text) && SENTENCE_END.test(rest ?? '');
}
