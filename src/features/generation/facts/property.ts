import { describeByRemark, type Description } from '@/features/generation/facts/description';
import type { FactMatch } from '@/features/generation/facts/fact';
import { askForPairedValue } from '@/features/generation/facts/value-term';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { isActivePredicate } from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import { isAcronym, quoteText } from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import type { Term } from '@/features/generation/terms/term';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';

const VERB_HEADER = /^(?:answer|contain|include|involve|measure|need|produce|provide|require)s$/i;

/** Asks for the short value of a column or field: "What is the currency of Peru?". */
export function askForPropertyValue(
  { subject, attribute, value }: { subject: Term; attribute: string; value: Term },
  vocabulary: Vocabulary,
): FactMatch {
  const pair = askForPairedValue(value, subject.text);
  if (attribute === '') return pair;

  const hasOneWording = value.kind !== 'concept' || !value.text.includes(' ');
  const types = hasOneWording ? undefined : pair.types;
  const match = { ...pair, clue: `${subject.text}: ${attribute}`, types, isRemark: false };
  const property = formatAttribute(attribute, vocabulary);
  if (!property || isPluralNoun(attribute)) {
    const question = `What do your notes give under ${quoteText(attribute)} for ${subject.text}?`;
    return { ...match, question, frame: null };
  }
  return {
    ...match,
    question: `What is ${property} of ${subject.text}?`,
    frame: { before: `${property} of ${subject.text} is “`, after: '”.', takesArticle: false },
  };
}

/** Asks which term a longer value belongs to: "Which of these has the rig “Two masts”?". */
export function describeByProperty(
  description: Description,
  attribute: string,
  vocabulary: Vocabulary,
): FactMatch {
  const isPredicate = isActivePredicate(tagWords(description.text));
  const link = isPredicate ? null : formatLink(attribute, vocabulary);
  const needsLabel = !isPredicate && !link && attribute !== '';
  const text = needsLabel ? `${attribute}: ${description.text}` : description.text;
  const remark = describeByRemark({ ...description, text }, vocabulary);
  if (!link) return { ...remark, types: ['mcq'] };

  const predicate = `${link} ${quoteText(remark.clue)}`;
  return {
    ...remark,
    question: `Which of these ${predicate}?`,
    frame: { before: '“', after: `” ${predicate}.`, takesArticle: false },
    types: ['mcq', 'tf'],
  };
}

/** Returns the words between a term and its value: "requires", "has the boiling point". */
function formatLink(attribute: string, vocabulary: Vocabulary): string | null {
  if (VERB_HEADER.test(attribute)) return attribute.toLowerCase();
  const property = formatAttribute(attribute, vocabulary);
  return property && `has ${property}`;
}

/** "Boiling point" gives "the boiling point". Returns null for an attribute such as "Best when". */
function formatAttribute(attribute: string, { language }: Vocabulary): string | null {
  const property = `the ${isAcronym(attribute) ? attribute : attribute.toLowerCase()}`;
  const isAdjective = /(?:[ai]ble|ous)$/.test(attribute);
  return language.isEnglish && !isAdjective && isNounPhrase(tagWords(property)) ? property : null;
}
