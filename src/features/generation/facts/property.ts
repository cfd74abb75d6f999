import { describeByRemark, type Description } from '@/features/generation/facts/description';
import type { FactMatch } from '@/features/generation/facts/fact';
import { askForPairedValue } from '@/features/generation/facts/value-term';
import { findNounLemma } from '@/features/generation/language/lexicon';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isActivePredicate } from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import { countWords, isAcronym, quoteText } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { isAttributeLabel } from '@/features/generation/outline/labels';
import { isUnmistakableTerm } from '@/features/generation/terms/technical-terms';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const MIN_STANDALONE_WORD_COUNT = 6;
const UNKNOWN_ATTRIBUTE_PENALTY = 1.5;
const EXAMPLE_HEADER = /^(?:\w+ )?examples?$/i;
const PASSIVE_HEADER = /^(?:\w+ed|found|made|best) (?:by|for|in|of|on|to|when)$/i;
const VERB_HEADER = /^(?:answer|contain|include|involve|measure|need|produce|provide|require)s$/i;
const PLAIN_WORDS = /^[A-Za-z -]+$/;
const ORDINARY_CAPITAL = /\b[A-Z][a-z]/g;

/** Asks for the short value of a column or field: "What is the currency of Peru?". */
export function askForPropertyValue(
  { subject, attribute, value }: { subject: Term; attribute: string; value: Term },
  vocabulary: Vocabulary,
): FactMatch {
  const pair = askForPairedValue(value, subject.text);
  if (attribute === '') return pair;

  // A value such as "Shrinks" or "Very high" can be typed in many ways.
  const hasOneWording =
    value.kind !== 'concept' || isUnmistakableTerm(value) || isAcronym(value.text);
  const types = hasOneWording ? undefined : pair.types;
  const match = { ...pair, clue: `${subject.text}: ${attribute}`, types, isRemark: false };
  const name =
    isProperName(subject) || isAcronym(subject.text) ? subject.text : quoteText(subject.text);
  if (EXAMPLE_HEADER.test(attribute)) {
    return { ...match, question: `Which is an example of ${name}?`, frame: null, types: ['mcq'] };
  }

  const property = formatAttribute(attribute, vocabulary);
  if (!property) {
    return {
      ...match,
      question: `For ${name}, what goes under ${quoteText(attribute)}?`,
      frame: null,
      types: ['mcq'],
    };
  }
  return {
    ...match,
    question: `What is ${property} of ${name}?`,
    frame: { before: `${property} of ${name} is “`, after: '”.', takesArticle: false },
  };
}

/** Asks which term a longer value belongs to: "Which of these needs “a deep harbour”?". */
export function describeByProperty(
  description: Description,
  attribute: string,
  vocabulary: Vocabulary,
): FactMatch {
  const remark: FactMatch = { ...describeByRemark(description, vocabulary), types: ['mcq', 'tf'] };
  if (attribute === '' || isActivePredicate(tagWords(description.text))) return remark;

  const value = quoteText(remark.clue);
  if (EXAMPLE_HEADER.test(attribute)) {
    const link =
      isPluralNoun(attribute) && remark.clue.includes(',') ? 'are examples' : 'is an example';
    return { ...remark, question: `${value} ${link} of which of these?`, types: ['mcq'] };
  }
  if (PASSIVE_HEADER.test(attribute)) {
    return askByPredicate(remark, `is ${attribute.toLowerCase()} ${value}`);
  }
  if (VERB_HEADER.test(attribute)) {
    return askByPredicate(remark, `${attribute.toLowerCase()} ${value}`);
  }

  // A longer value speaks for itself, and reads better without its column's name.
  if (countWords(remark.clue) >= MIN_STANDALONE_WORD_COUNT && isAttributeLabel(attribute))
    return remark;

  const property = formatAttribute(attribute, vocabulary);
  const match = property
    ? askByPredicate(remark, `has ${property} ${value}`)
    : {
        ...remark,
        question: `Which of these has ${value} under ${quoteText(attribute)}?`,
        frame: null,
      };
  return {
    ...match,
    score: match.score - (isAttributeLabel(attribute) ? 0 : UNKNOWN_ATTRIBUTE_PENALTY),
  };
}

function askByPredicate(remark: FactMatch, predicate: string): FactMatch {
  return {
    ...remark,
    question: `Which of these ${predicate}?`,
    frame: { before: '“', after: `” ${predicate}.`, takesArticle: false },
  };
}

/** "Boiling point" gives "the boiling point". Returns null for "Best when" and "Uses". */
function formatAttribute(attribute: string, { language }: Vocabulary): string | null {
  const isPlainSingular = PLAIN_WORDS.test(attribute) && !isPluralNoun(attribute);
  const endsInNoun = isAcronym(attribute) || findNounLemma(getHeadNoun(attribute)) !== undefined;
  if (!language.isEnglish || !isPlainSingular || !endsInNoun) return null;

  const property = `the ${attribute.replace(ORDINARY_CAPITAL, (start) => start.toLowerCase())}`;
  return isNounPhrase(tagWords(property)) ? property : null;
}
