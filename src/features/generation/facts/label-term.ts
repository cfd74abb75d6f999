import { findNounLemma, hasTrait } from '@/features/generation/language/lexicon';
import { isSentenceOpening } from '@/features/generation/language/sentence-opening';
import {
  countWords,
  getPhraseKey,
  isAcronym,
  splitWords,
} from '@/features/generation/language/text';
import {
  createWordSet,
  INSTRUCTION_VERBS,
  MONTHS,
} from '@/features/generation/language/word-lists';
import {
  cleanLabel,
  isAttributeLabel,
  isOrganizingLabel,
} from '@/features/generation/outline/labels';
import type { OutlineNode } from '@/features/generation/outline/outline-node';
import { createTermFromLabel } from '@/features/generation/terms/create-term';
import { isNumericTerm, isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const MAX_TERM_WORD_COUNT = 6;
const MIN_FIELD_COUNT = 3;
const TITLE_WORDING =
  /^what (?:is|are) (?:an? )?(.+)\?$|^(.+?)(?: [-–])? (?:basics|overview|summary)$/i;
/** The hyphen of a suffix, as in "-itis", is no bullet. */
const UNSPACED_BULLET = /^-(?=[a-z]+ [a-z]{3})/i;
const DEFINITION_TITLE = /^definition of (?:an? )?([\w -]+)$|^([\w -]+) definition$/i;
/** With one of these, "definition" is a part of the term. */
const DEFINITION_MODIFIERS = createWordSet(
  'activity case class data dictionary function method problem project scope task type variable',
);
const TOPIC_LINK = / (?:and|&|at|by|for|from|in|on|to|with) /;
const NAMED_RULE = /\b(?:law|principle|rule|theory) of /i;
const NOT_A_TERM = [
  /[a-z]['’]s$| re$/, // cut off before its noun
  /^(?:so|assuming|using|including|overview of|introduction to) /i, // a lead-in
  /^(?:examples?|(?:reason|difference|pattern)s? (?:for|between|in)) | (?:(?:dis)?advantages|examples)$/i, // a title
  /^(?:age|day|year) \d+$|\d\w? BCE?$|^undated$/i, // a time
  /^(?:III?|VI{1,3}|IX|XI{1,3})$/, // a Roman numeral that is no symbol or acronym
  /\b\d\d? (?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*\.?(?: \d{4})?$/, // a range of days
  /[?？!,，;:：=→>]| \+ | but /, // part of a sentence or a formula
  /\b(?:vs|versus)\b/i, // two terms
  /^[a-z]?\d+$|(?:^| )[\u0370-\u03FF](?: |$)/i, // a variable
  /(?:^|of )\d\S* [a-z]+s\b/, // a measurement
  / (?:than|to) \d/, // a range of values
];

/** Returns the term that a heading, bullet or cell names, or null when it names none. */
export function readLabelTerm(
  label: string | null | undefined,
  vocabulary: Vocabulary,
): Term | null {
  const name = removeDefinitionWording(
    cleanLabel(label ?? '')
      .replace(UNSPACED_BULLET, '')
      .replace(TITLE_WORDING, '$1$2'),
  );
  if (isOrganizingLabel(name) || isPropertyLabel(name, vocabulary)) return null;

  const term = createTermFromLabel(name, vocabulary);
  if (countWords(term.text) > MAX_TERM_WORD_COUNT || isNumericTerm(term)) return null;
  if (NOT_A_TERM.some((pattern) => pattern.test(term.text)) || isVagueTerm(term)) return null;

  const [firstWord = ''] = term.text.toLowerCase().split(/[ /]/, 1);
  const isDayOrMonth =
    MONTHS.has(firstWord) &&
    splitWords(term.text.toLowerCase()).every((word) => MONTHS.has(word) || /^\d/.test(word));
  if (isDayOrMonth || (INSTRUCTION_VERBS.has(firstWord) && term.text.includes(' '))) return null;
  return vocabulary.language.isEnglish && isSentenceOpening(term.text) ? null : term;
}

/** "Leeway definition" gives "Leeway", but "Recursive definition" and "Definition of done" are terms. */
function removeDefinitionWording(name: string): string {
  if (!DEFINITION_TITLE.test(name)) return name;

  const subject = name.replace(DEFINITION_TITLE, '$1$2');
  const head = getHeadNoun(subject).toLowerCase();
  const isModifier =
    name.startsWith(subject) && (hasTrait(head, 'adjective') || DEFINITION_MODIFIERS.has(head));
  return findNounLemma(head) && !isModifier ? subject : name;
}

/** Returns the term that the lines below `parent` are about. "Tides and currents" is a topic instead. */
export function readParentTerm(
  { label }: Pick<OutlineNode, 'label'>,
  vocabulary: Vocabulary,
): Term | null {
  const term = readLabelTerm(label, vocabulary);
  if (!term || isProperName(term) || term.aliases.some(isAcronym)) return term;

  const isTopic =
    TOPIC_LINK.test(term.text) ||
    (term.text.includes(' of ') && !findNounLemma(term.text) && !NAMED_RULE.test(term.text));
  return isTopic ? null : term;
}

/** "Function" names a property of a term, and so does any word that only ever opens lines. */
export function isPropertyLabel(label: string, vocabulary: Vocabulary): boolean {
  const key = getPhraseKey(label);
  const labelCount = vocabulary.labelCounts.get(key) ?? 0;
  const isRepeatedField =
    labelCount >= MIN_FIELD_COUNT &&
    !isAcronym(label) &&
    listMentions(vocabulary, key).length < 2 * labelCount;
  return isRepeatedField || isAttributeLabel(label.replace(/(?<=s|ance) (?:of|for) .*/, ''));
}
