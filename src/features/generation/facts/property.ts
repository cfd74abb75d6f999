import { askForDescription } from '@/features/generation/facts/converse';
import { describeByRemark, type Description } from '@/features/generation/facts/description';
import type { FactMatch } from '@/features/generation/facts/fact';
import { readPropertyName } from '@/features/generation/facts/property-name';
import {
  readDatePredicate,
  readPropertyPredicate,
} from '@/features/generation/facts/property-predicate';
import { askForPairedValue } from '@/features/generation/facts/value-term';
import { isMostly } from '@/features/generation/language/lexicon';
import { isActivePredicate } from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import {
  capitalizeText,
  countWords,
  isAcronym,
  quoteText,
} from '@/features/generation/language/text';
import { isPluralNoun } from '@/features/generation/language/word';
import { isAttributeLabel } from '@/features/generation/outline/labels';
import { isPersonNoun } from '@/features/generation/terms/name-lists';
import { isUnmistakableTerm } from '@/features/generation/terms/technical-terms';
import { isNumericTerm, isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import type { Vocabulary } from '@/features/generation/terms/vocabulary';
import type { QuestionType } from '@/types/question';

const MIN_STANDALONE_WORD_COUNT = 6;
/** The name of the property says what a brief value leaves out. */
const NAMED_PROPERTY_BONUS = 1;
const UNKNOWN_ATTRIBUTE_PENALTY = 1.5;
/** For an exact measurement, and for a value that other rows may share without saying so. */
const WEAK_QUESTION: Partial<FactMatch> = { score: 4, types: ['mcq'] };
const EXAMPLE_HEADER = /^(?:\w+ )?examples?$/i;
const SUMMARY_HEADER = /^(?:(?:key|main) (?:fact|idea|point)s?|details|summary)$/i;
const TRANSLATION_HEADER = /^(?:english|(?:english )?(?:meaning|translation))$/i;
const BARE_DATE_HEADER = /^(?:year|date|when)\??$/i;
const PURPOSE_PREDICATE = /^is (\w+) for$/;
/** Such a name reads badly after a quoted value. */
const COMPOUND_HEADER = / of |\(/;
/** Such a cell describes what came before or after its subject, and not the subject. */
const RELATED_EVENT_HEADER = /\b(?:rationale|reaction|response)\b/i;
/** A merit, a drawback or an application of one thing often holds for its peers too, so it makes no false statement. */
const EVALUATION_HEADER =
  /^(?:(?:dis)?advantage|application|benefit|con|drawback|limitation|pro|strength|weakness)(?:e?s)?$/i;
const COUNT_HEADER = /^(?:number|no\.) of /i;
const DATE_HEADER = /year|date|when|since|born|ed$/i;

/** Asks for the short value of a column or field: "What is the currency of Peru?". */
export function askForPropertyValue(
  { subject, attribute, value }: { subject: Term; attribute: string; value: Term },
  vocabulary: Vocabulary,
): FactMatch {
  if (attribute === '') return askForPairedValue(value, subject.text);
  const isAmount =
    value.kind === 'year' && value.text.endsWith('00') && !DATE_HEADER.test(attribute);
  const pair = askForPairedValue(isAmount ? { ...value, kind: 'quantity' } : value, subject.text);

  // A value such as "Shrinks" or "Very high" can be typed in many ways.
  const hasOneWording =
    value.kind !== 'concept' || isUnmistakableTerm(value) || isAcronym(value.text);
  const types = hasOneWording ? undefined : listLooseValueTypes(value);
  const match = { ...pair, clue: `${subject.text}: ${attribute}`, types, isRemark: false };
  const name = formatSubject(subject);
  if (EXAMPLE_HEADER.test(attribute)) {
    return { ...match, question: `Which is an example of ${name}?`, frame: null, types: ['mcq'] };
  }

  if (TRANSLATION_HEADER.test(attribute)) {
    return {
      ...match,
      question: `What does ${quoteText(subject.text)} mean?`,
      frame: null,
      types: ['mcq'],
    };
  }
  const isDated = pair.term.kind === 'year';
  const predicate = isDated ? readDatePredicate(attribute) : readPropertyPredicate(attribute);
  if (predicate) return askForObject(match, name, predicate);
  if (isDated && BARE_DATE_HEADER.test(attribute)) {
    return { ...match, question: `Which year goes with ${name}?` };
  }

  // A place has whatever the table gives it, and an amount shows what is measured.
  const isPlainRelation = isProperName(subject) || isNumericTerm(value);
  const propertyName = isNumericTerm(value) ? attribute.replace(COUNT_HEADER, '') : attribute;
  const property = readPropertyName(propertyName, isPlainRelation, vocabulary);
  if (!property) {
    return {
      ...match,
      score: vocabulary.language.isEnglish ? 0 : match.score,
      question: `For ${name}, what goes under ${quoteText(attribute)}?`,
      frame: null,
      types: ['mcq'],
    };
  }
  const phrase = `${property.phrase} ${name}`;
  if (property.isPlural && isNumericTerm(value)) {
    return {
      ...match,
      question: `How many ${propertyName.toLowerCase()} ${subject.isPlural ? 'do' : 'does'} ${name} have?`,
      frame: null,
    };
  }
  if (property.isPlural)
    return askByPredicate({ ...match, types: pair.types }, `is among ${phrase}`);
  if (property.isOneOfSeveral)
    return askByPredicate({ ...match, ...WEAK_QUESTION }, `is ${phrase}`);
  const isMeasurement = value.kind === 'quantity' && attribute.endsWith(')');
  return {
    ...match,
    ...(isMeasurement && WEAK_QUESTION),
    question: `${isPersonNoun(getHeadNoun(attribute).toLowerCase()) ? 'Who' : 'What'} is ${phrase}?`,
    frame: { before: `${phrase} is “`, after: '”.', takesArticle: false },
  };
}

/** Asks which term a longer value belongs to: "Which of these needs “a deep harbour”?". */
export function describeByProperty(
  description: Description,
  attribute: string,
  vocabulary: Vocabulary,
): FactMatch {
  const match = describeByRemark(description, vocabulary);
  const converse = { ...askForDescription(description.term, match.clue), group: attribute };
  const types: QuestionType[] = EVALUATION_HEADER.test(attribute) ? ['mcq'] : ['mcq', 'tf'];
  const remark: FactMatch = { ...match, converse, types };
  if (
    attribute === '' ||
    SUMMARY_HEADER.test(attribute) ||
    isActivePredicate(tagWords(description.text))
  )
    return remark;

  const value = quoteText(capitalizeText(remark.clue));
  if (EXAMPLE_HEADER.test(attribute)) {
    const link =
      isPluralNoun(attribute) && remark.clue.includes(',') ? 'are examples' : 'is an example';
    return askByOpening(remark, `${value} ${link} of`);
  }
  const predicate = readPropertyPredicate(attribute);
  if (predicate) return askByPredicate(remark, `${predicate} ${quoteText(remark.clue)}`);
  // A longer value speaks for itself, and reads better without its column's name.
  const property = COMPOUND_HEADER.test(attribute)
    ? null
    : readPropertyName(attribute, isProperName(description.term), vocabulary);
  const isStandalone =
    countWords(remark.clue) >= MIN_STANDALONE_WORD_COUNT &&
    remark.frame &&
    !RELATED_EVENT_HEADER.test(attribute);
  if (isStandalone && (isAttributeLabel(attribute) || !property)) return remark;
  if (property) {
    const score = remark.score + NAMED_PROPERTY_BONUS;
    return askByOpening({ ...remark, score }, `${value} describes ${property.phrase}`);
  }
  return {
    ...remark,
    question: `Which of these has ${value} under ${quoteText(attribute)}?`,
    frame: null,
    score: vocabulary.language.isEnglish ? 0 : remark.score - UNKNOWN_ATTRIBUTE_PENALTY,
  };
}

/** "Titan" and "orbits" give "Titan orbits _____.". A thing may be needed or known for much, so that has no false statement. */
function askForObject(match: FactMatch, name: string, predicate: string): FactMatch {
  const { term } = match;
  const participle = PURPOSE_PREDICATE.exec(predicate)?.[1];
  if (participle)
    return {
      ...match,
      question: `What is ${name} ${participle} for?`,
      frame: null,
      types: ['mcq'],
    };

  const before = `${name} ${predicate} ${term.article && `${term.article} `}`;
  const types = isNumericTerm(term) || isProperName(term) ? undefined : (['mcq'] as const);
  return { ...match, question: null, frame: { before, after: '.', takesArticle: false }, types };
}

function askByOpening(remark: FactMatch, opening: string): FactMatch {
  return {
    ...remark,
    question: `${opening} which of these?`,
    frame: { before: `${opening} “`, after: '”.', takesArticle: false },
  };
}

function askByPredicate(remark: FactMatch, predicate: string): FactMatch {
  return {
    ...remark,
    question: `Which of these ${predicate}?`,
    frame: { before: '“', after: `” ${predicate}.`, takesArticle: false },
  };
}

function formatSubject(subject: Term): string {
  return isProperName(subject) || isAcronym(subject.text) ? subject.text : quoteText(subject.text);
}

/** "Large" does not contradict "unlimited", so a degree makes no false statement. */
function listLooseValueTypes(value: Term): QuestionType[] {
  return isMostly(getHeadNoun(value.text), 'adjective') ? ['mcq'] : ['mcq', 'tf'];
}
