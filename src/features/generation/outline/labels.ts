import { countWords, splitWords } from '@/features/generation/language/text';
import {
  createWordSet,
  FUNCTION_WORDS,
  hasSingularIn,
} from '@/features/generation/language/word-lists';
import { UNSPACED_NUMBER } from '@/features/notes/read-lines';

/** The two sides of "Term: description", "Term - description" or "Term = description". */
export type LabelledText = { label: string; description: string };

const SEPARATORS = [
  / ?(?<!\d|https?|:)(?:::?|：)(?!\/) ?/, // not in a time or an address
  /(?<=\d) ?: /,
  / (?:--?|[–—=]) /,
  /(?<=[a-z)])- (?!and|or|[-–—=:] )| -(?=[a-z]{4})/, // a dash with one space missing
];
const SEPARATOR = new RegExp(SEPARATORS.map(({ source }) => source).join('|'), 'g');
/** A tight dash or an arrow has other uses, so it counts only alone and after one or two words. */
const WEAK_SEPARATOR = /(?:—| ?(?:→|->) ?)(?<=^[\w-]+(?: [\w-]+)? ?(?:—|→|->) ?)(?!.*(?:—|→|->))/;
const SEPARATOR_CHARACTER = /[:：=–—→]|-[ >]| -/;
const CLOSING_NUMBER = /(?<=^| )\d[\d,]*(?:\.\d+)?$/;
const OPENING_NUMBER = /^\d[\d,]*(?:\.\d+)?/;
/** The number in such a label is an index, and so opens no range or ratio. */
const INDEXED_LABEL =
  /\b(?:article|chapter|class|day|grade|group|layer|level|period|phase|shell|stage|step|tier|type|week|year|zone) \d+$/i;
const RATIO_WORD = /\b(?:cross|dilution|odds|ratio|scale)\b/i;
const YEAR = /^[12]\d{3}$/;
/** The minus of "AB-", "Cl-", "NO3-" and "recA-" is part of the name. */
const NEGATIVE_SYMBOL = /\b(?:[A-Z][A-Za-z]?|[A-Z]\w+\d|[a-z]+[A-Z])-$/;
const ASIDE = / ?\(.*\)/;
const NUMBERINGS = [
  /[A-Z]?\d*(?:\.\d+)+\.?/, // "2.1" and "A1.2"
  /\d{1,2}(?:-\d)?[.):]|0\d|[A-Z]\d{1,2}(?= [-–] )/,
  /\d(?= [A-Z]\w+ [A-Z])/, // a bare digit, before a title
  /[IVX]+\./,
  /[A-H]\.(?= [A-Z]\w+(?:s\b| \w))/, // a letter before a plural or a phrase, which is no surname
  /[-–]/,
];
const NUMBERING = new RegExp(
  `^(?:${NUMBERINGS.map(({ source }) => source).join('|')}) +(?:[-–] )?`,
);
const DEFINITION_LABEL =
  /^(?:def|defined|what|what it is)$|^(?:\w+ )?(?:definition|description|meaning)$/i;
const NUMBERED_PART =
  /^(?:chapter|domain|lecture|lesson|module|para|part|section|slide|topic|unit|week) \d+(?: ?[:.–—-])? /i;
const COURSE_CODE = /^(?!HTTP|IEEE|NIST)[A-Z]{4,5} ?\d{3,4}(?::| [-–])? (?=[A-Z][a-z])/;
const STUDY_AID =
  /\b(?:hint|(?:spec\w*|syllabus) reference|(?:exam|memory|study) (?:aid|cue|hook|tip)|mnemonic|pitfall|(?:common|exam|test) (?:mistake|trap)|(?:knowledge|quick|self)[ -]check)s?$/i;
const MAX_LABEL_WORD_COUNT = 8;
const MAX_LABEL_LENGTH = 100;
/** The numbers of "Apollo 11 - 1969" are too far apart to be the bounds of a range. */
const MAX_RANGE_FACTOR = 10;

/** Words that organise notes and name nothing in the subject. */
const ORGANIZING_WORDS = createWordSet(`
  additional admin agenda aim also alternative analogy ans answer appendix article aside assignment
  author background basic bibliography bonus case caution chapter cheat column comment common concept conclusion consider
  content chronology cont continued copyright course created date day deadline def definition demo description detail diagram due educational eg
  email essay etc ex exam example exercise explanation extra fact fig figure final flashcard friday further
  general glance glossary goal hint homework idea ie image important include info instance instructor intro
  introduction key lab last learning lecture lesson link list main maybe meaning midterm misc miscellaneous modified
  module monday my nb next note objective observation option outline overview page paragraph part pdf
  point practice preface problem ps question quick quiz quote reading reason recall recap
  reference related remark remember reminder required resource result review revision rule section
  see sheet short slide solution source start step study subtitle summary syntax table tag takeaway term
  terminology thing thursday timeline tip title tldr todo tool topic tuesday unit update updated usage version video
  vocabulary warning wednesday week
`);

/** Labels of the properties that notes list under a term. */
const ATTRIBUTE_WORDS = createWordSet(`
  action advantage adverse aetiology antidote application argument aspect attribute basis benefit calculation case cause characteristic class clinical complication component con consequence context
  contraindication criteria criterion criticism default diagnosis difference disadvantage dose drawback
  effect etiology evaluation evidence examination factor failure feature finding focus function habitat impact
  implication importance indication investigation issue limitation location mechanism method origin
  outcome parameter perspective pro procedure process prognosis property provision purpose role side
  sign significance similarity strength structure success symptom toxicity treatment type use
  weakness
`);

export function splitLabel(text: string): LabelledText | null {
  const separator = SEPARATOR_CHARACTER.test(text.slice(0, MAX_LABEL_LENGTH))
    ? ([...text.matchAll(SEPARATOR)].find((match) => !isInRangeOrRatio(text, match)) ??
      WEAK_SEPARATOR.exec(text))
    : null;
  const label = text.slice(0, separator?.index ?? 0);
  if (!separator || !isLabelShaped(label) || isEquation(label, separator[0])) return null;
  return { label, description: text.slice(separator.index + separator[0].length) };
}

export function isDefinitionLabel(label: string): boolean {
  return DEFINITION_LABEL.test(label);
}

export function isLabelShaped(text: string): boolean {
  if (text === '' || text.length > MAX_LABEL_LENGTH) return false;

  const hasBalancedBrackets = text.split('(').length === text.split(')').length;
  return countWords(text) <= MAX_LABEL_WORD_COUNT && hasBalancedBrackets;
}

/** True for "Key points", "Example 2" and "Step 3". */
export function isOrganizingLabel(label: string): boolean {
  return (
    isStudyAid(label) ||
    listLabelWords(label).every((word) => hasSingularIn(ORGANIZING_WORDS, word))
  );
}

/** True for "Function", "Pros" and "Key features". */
export function isAttributeLabel(label: string): boolean {
  const words = listLabelWords(label).filter((word) => !hasSingularIn(ORGANIZING_WORDS, word));
  return words.length > 0 && words.every((word) => hasSingularIn(ATTRIBUTE_WORDS, word));
}

/** Drops numbering and the closing colon: "2.1 Enzymes:" gives "Enzymes". */
export function cleanLabel(label: string): string {
  const name = label
    .replace(NUMBERING, '')
    .replace(UNSPACED_NUMBER, '')
    .replace(NUMBERED_PART, '')
    .replace(COURSE_CODE, '');
  return NEGATIVE_SYMBOL.test(name) ? name : name.replace(/ ?[.:：–—-]$/, '');
}

/** "Length (m)" gives "Length". */
export function removeLabelAside(label: string): string {
  return label.replace(ASIDE, '');
}

function listLabelWords(label: string): string[] {
  return splitWords(label.toLowerCase()).filter(
    (word) => !/^(?:[a-z]?\d+|[a-z])$/.test(word) && !FUNCTION_WORDS.has(word),
  );
}

/** True for the dash of "pulse 60 - 100" and the colon of "mix 3 : 1" or "scale 1: 500". */
function isInRangeOrRatio(text: string, { 0: separator, index }: RegExpExecArray): boolean {
  const before = text.slice(0, index);
  const [left] = CLOSING_NUMBER.exec(before) ?? [];
  const [right] = OPENING_NUMBER.exec(text.slice(index + separator.length)) ?? [];
  if (!left || !right || separator.includes('=') || INDEXED_LABEL.test(before)) return false;
  if (separator.includes(':'))
    return (
      RATIO_WORD.test(before) ||
      (separator === ' : ' && ![left, right].some((number) => YEAR.test(number)))
    );

  const [low = 0, high = 0] = [left, right].map((number) => Number(number.replaceAll(',', '')));
  return low < high && (low === 0 || high <= low * MAX_RANGE_FACTOR);
}

function isEquation(leftSide: string, separator: string): boolean {
  return (
    separator === ' = ' &&
    / [+*×/] |^\W|^.\W?$/.test(leftSide.replace(/["“”]/g, '').replace(/\p{L}/gu, 'x'))
  );
}

/** True for "Exam tip" and "Memory cue". */
export function isStudyAid(label: string): boolean {
  return STUDY_AID.test(label);
}
