import { findNounLemma } from '@/features/generation/language/lexicon';
import { findMainVerbIndex } from '@/features/generation/language/main-verb';
import { isActivePredicate, isGerundPhrase } from '@/features/generation/language/phrase-form';
import { tagWords } from '@/features/generation/language/tag-words';
import { countWords, getPhraseKey, isAcronym } from '@/features/generation/language/text';
import { hasTag } from '@/features/generation/language/word';
import { DISCOURSE_MARKERS } from '@/features/generation/language/word-lists';
import type { OutlineNode } from '@/features/generation/outline/build-outline';
import {
  cleanLabel,
  isAttributeLabel,
  isOrganizingLabel,
} from '@/features/generation/outline/labels';
import { createTermFromLabel } from '@/features/generation/terms/create-term';
import { isNumericTerm, isProperName, type Term } from '@/features/generation/terms/term';
import { isVagueTerm } from '@/features/generation/terms/vague-terms';
import { listMentions, type Vocabulary } from '@/features/generation/terms/vocabulary';

const MAX_TERM_WORD_COUNT = 6;
const MIN_FIELD_COUNT = 3;
const TITLE_WORDING =
  /^what (?:is|are) (?:an? )?(.+)\?$|^(.+?)(?: [-–])? (?:basics|overview|summary)$/i;
const TOPIC_LINK = / (?:and|&|at|by|for|from|in|on|to|with) /;
const NAMED_RULE = /\b(?:law|principle|rule|theory) of /i;
const NOT_A_TERM = [
  /^(?:assuming|using|including|overview of|introduction to) /i, // a lead-in
  /[?？!,，;:：=→>]| \+ /, // part of a sentence or a formula
  /\b(?:vs|versus)\b/i, // two terms
  /^[a-z]?\d+$|(?:^| )[\u0370-\u03FF](?: |$)/i, // a variable
  /(?:^|of )\d+ [a-z]+s\b/, // a measurement
  / (?:than|to) \d/, // a range of values
];

/** Returns the term that a heading, bullet or cell names, or null when it names none. */
export function readLabelTerm(
  label: string | null | undefined,
  vocabulary: Vocabulary,
): Term | null {
  const name = cleanLabel(label ?? '').replace(TITLE_WORDING, '$1$2');
  if (isOrganizingLabel(name) || isPropertyLabel(name, vocabulary)) return null;

  const term = createTermFromLabel(name, vocabulary);
  if (countWords(term.text) > MAX_TERM_WORD_COUNT || isNumericTerm(term)) return null;
  if (NOT_A_TERM.some((pattern) => pattern.test(term.text)) || isVagueTerm(term)) return null;
  return vocabulary.language.isEnglish && isSentenceOpening(term.text) ? null : term;
}

/** Returns the term that the lines below `parent` are about. "Tides and currents" is a topic instead. */
export function readParentTerm(parent: OutlineNode, vocabulary: Vocabulary): Term | null {
  const term = readLabelTerm(parent.label, vocabulary);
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

/** True for "There are two kinds", "For each group" and "Choose the size". */
function isSentenceOpening(text: string): boolean {
  if (!text.includes(' ')) return DISCOURSE_MARKERS.includes(text.toLowerCase());
  if (/^(?:how|why|when|where|here|there) /i.test(text)) return true;

  const words = tagWords(text);
  const [firstWord, secondWord] = words;
  const verbIndex = findMainVerbIndex(words);
  return (
    hasTag(firstWord, 'ADP', 'PRON', 'SCONJ', 'CCONJ', 'AUX', 'PART') ||
    hasTag(secondWord, 'DET', 'PRON', 'PART') ||
    (words.length > 2 && hasTag(firstWord, 'VERB') && isActivePredicate(words)) ||
    (isGerundPhrase(words) && hasTag(secondWord, 'ADJ', 'PROPN') && words.length > 2) ||
    hasTag(words.at(-1), 'ADP', 'AUX', 'PART', 'PRON', 'SCONJ') ||
    / [a-z]{3,}[^e]ed$/.test(text) ||
    (words.length > 3 && hasTag(firstWord, 'VERB') && !text.includes('ing ')) ||
    (verbIndex !== null && verbIndex < words.length - 1 && hasTag(words[verbIndex], 'AUX', 'VERB'))
  );
}
