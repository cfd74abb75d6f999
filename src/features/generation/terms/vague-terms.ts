import { memoize } from 'es-toolkit';

import { findNounLemma, isCommonWord, isSuperlative } from '@/features/generation/language/lexicon';
import { countWords, isContentWord, isTitleCase } from '@/features/generation/language/text';
import {
  createWordSet,
  hasSingularIn,
  MONTHS,
  NUMBER_WORDS,
} from '@/features/generation/language/word-lists';
import { isAttributeLabel, isOrganizingLabel } from '@/features/generation/outline/labels';
import { findCategory } from '@/features/generation/terms/categories';
import { isRareWord } from '@/features/generation/terms/technical-terms';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { isRepeatedPhrase, type Vocabulary } from '@/features/generation/terms/vocabulary';

const MAX_TERM_WORD_COUNT = 6;
const RANKED_PHRASE =
  /^(?:first|second|third|fourth|fifth|final|last|only|top|original|\w+[^r]est) (?!law|amendment|good|world)/i;
const DEGREE_PHRASE = /^(?:[Ll]arge|[Ss]mall|[Tt]iny|[Hh]uge|[Gg]iant) [a-z]/;

/** Nouns that name nothing on their own. */
const GENERIC_NOUNS = createWordSet(`
  ability action activity adult advantage aim amount animal answer approach area aspect author basis
  benefit body bottom case category cause center centre change chapter choice component concept
  condition content country course day detail difference direction disadvantage effect end event
  example exception fact factor feature field figure focus form goal group high human idea individual information
  instance issue item job key kind lecture level life list location lot low majority material method
  model name need number object one option order organism other outcome page part people period
  person piece place plant point possibility presence problem process purpose question reason rest
  result right role rule section set side situation size solution sort source stage step structure
  student study stuff system task term text thing time today top topic type use
  user value variety version way word world year
`);

/** Words that make a phrase depend on its context, or a matter of opinion. */
const VAGUE_MODIFIERS = createWordSet(`
  actual additional all another any bad best better big both certain corresponding different each
  either entire every few fewer following former further given good great greater her higher his important its
  larger latter less lesser little main major many more most much my neither new next no other others our overall
  own particular possible previous remaining resulting same several similar single some such that
  their these this those typical usual various what whole wide your adjacent multiple numerous
  accepted bigger dominating familiar nearby smaller
`);

const VAGUE_NAME_OPENERS = createWordSet('different figure many most other some table');

const VAGUE_PHRASES = [
  /^(?:based|shaped|sized|times) /i, // cut from "wedge shaped" or "length times"
  /^(?:majority|rest) of /i, // a share
  /^(?:first|last)$/i, // a position in a list
  /^[a-z] | [k-z]$|^[a-z]+ [XYZ]$/, // with a variable
  /\b\d{3}0s$/, // a decade
  /\bword ['‘"“]/, // a word that is only quoted
  /^(?:especial|extreme|fair|high|particular|relative|slight)ly /i, // a degree
  / (?:amount|example|information|way|thing|kind|reason)s?$/,
  /(?:logist|scientist|economist|physicist|chemist|researcher|historian|scholar)s$/i,
];
const NUMBERED_PART =
  /^(?:example|step|chapter|section|page|study|image|slide|case|experiment) \d/i;
const EXAMPLE_NAME =
  /^(?:bank|company|country|firm|person|plant|point|student) [a-z]$|^(?:[ad]?sw|pc|r|srv)\d$/i;
const SHORTENED_NAME = /^(?:Act|Agreement|Amendment|Bill|Committee|Company|Plan|Treaty|War)$/;
const SHORTENED_RULE = /^(?:doctrine|hypothesis|law|principle|theory)$/;
const MARGINAL_NOTE = /^(?:FYI|IIRC|O?WTTE|TBC)$/;
const NATIONAL = /^[A-Z][a-z]+[cs]hm[ae]n$/;
const WORD_FRAGMENT = /^(?:.$|['’])/;
const NON_TERMS = [WORD_FRAGMENT, NUMBERED_PART, EXAMPLE_NAME, MARGINAL_NOTE, NATIONAL];
const NAMED_RULE = /^(?:law|theory|principle) of |['’]s (?:\w+ )?(?:law|theory|theorem)/i;
const SECTION_TITLES = [
  /^(?:Key|Important|Main) .*s$/,
  / (?:Basics|Concepts|Content|Definitions|Examples|Overview|Summary|Terminology|Terms)$/,
  /^(?:aftermath|causes|effects|examples|importance|types) of |^terms of the /i,
];
const POSSESSIVE_PHRASE = / of (?:the|an?) |['’]s /;

/** Tells whether a term is too general or too dependent on its context to be an answer. */
export function isVagueTerm(term: Term): boolean {
  const { text } = term;
  const [firstWord = '', secondWord] = text.toLowerCase().split(' ');
  if (NON_TERMS.some((pattern) => pattern.test(text))) return true;
  if (isProperName(term))
    return SHORTENED_NAME.test(text) || MONTHS.has(firstWord) || VAGUE_NAME_OPENERS.has(firstWord);
  if (term.article === 'the' && SHORTENED_RULE.test(text)) return true;
  if (VAGUE_MODIFIERS.has(firstWord) || NUMBER_WORDS.includes(firstWord)) return true;
  if (VAGUE_PHRASES.some((pattern) => pattern.test(text))) return true;
  if ((isSizedTerm(text) || isRankedPhrase(text)) && !isTitleCase(text)) return true;
  return isGenericNoun(firstWord) && (!secondWord || (secondWord === 'of' && !findNounLemma(text)));
}

/** True for "Key Sailing Terms" and "Causes of the Mutiny", which name a part of the notes. */
export const isSectionTitle = memoize((text: string): boolean =>
  SECTION_TITLES.some((pattern) => pattern.test(text)),
);

export function isSpecificWord(word: string): boolean {
  return isContentWord(word) && !VAGUE_MODIFIERS.has(word) && !isGenericNoun(word);
}

export const isGenericNoun = memoize((noun: string): boolean => hasSingularIn(GENERIC_NOUNS, noun));

/** "Medium of exchange" is a term where the notes repeat it; "wall of the heart" is a description. */
export function isEstablishedTerm(term: Term, vocabulary: Vocabulary): boolean {
  const isHighlighted = vocabulary.highlightedKeys.has(term.key);
  if (isHighlighted && isGenericPlural(term)) return true;
  if (isVagueTerm(term) || countWords(term.text) > MAX_TERM_WORD_COUNT) return false;
  if (isProperName(term) || isHighlighted) return true;
  if (NAMED_RULE.test(term.text)) {
    return true;
  }
  if (POSSESSIVE_PHRASE.test(term.text)) return false;
  return !term.text.includes(' of ') || isRepeatedPhrase(vocabulary, term.key);
}

/** "The line" refers back to a term that was named in full earlier, unlike "the heart". */
export function isBackReference(term: Term): boolean {
  const { article, text } = term;
  return article === 'the' && !text.includes(' ') && isCommonWord(text) && !findCategory(term.text);
}

/** True for "large fjord", but not for a fixed compound such as "large intestine". */
function isSizedTerm(text: string): boolean {
  return DEGREE_PHRASE.test(text) && !findNounLemma(text) && isRareWord(getHeadNoun(text));
}

/** True for "Plants" and "Sets", which can be the subject of notes, but not for "Examples". */
function isGenericPlural({ text, isPlural }: Term): boolean {
  return (
    isPlural &&
    isGenericNoun(text.toLowerCase()) &&
    !isAttributeLabel(text) &&
    !isOrganizingLabel(text)
  );
}

/** True for "last voyage" and "tallest mast", but not for "chest cavity" or "harvest moon". */
function isRankedPhrase(text: string): boolean {
  const [firstWord = ''] = text.toLowerCase().split(' ', 1);
  return RANKED_PHRASE.test(text) && (!firstWord.endsWith('est') || isSuperlative(firstWord));
}
