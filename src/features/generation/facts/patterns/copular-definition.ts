import { cutWords } from '@/features/generation/facts/cloze';
import { askForDefinition } from '@/features/generation/facts/converse';
import { readDefinition } from '@/features/generation/facts/definition';
import { askForMeaning } from '@/features/generation/facts/description';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { findGenus } from '@/features/generation/facts/genus';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { isUniqueDescription } from '@/features/generation/facts/uniqueness';
import { getIndefiniteArticle, isIndefiniteArticle } from '@/features/generation/language/articles';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { hasRelativeClause } from '@/features/generation/language/phrase-form';
import {
  findWordIndex,
  isComma,
  joinWords,
  takeWordsThrough,
  type Word,
} from '@/features/generation/language/word';
import { createWordSet } from '@/features/generation/language/word-lists';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { isBackReference, isEstablishedTerm } from '@/features/generation/terms/vague-terms';
import { isRepeatedPhrase, type Vocabulary } from '@/features/generation/terms/vocabulary';

const SCORE = 8.5;
const ROLE_SCORE = 5.5;
const MAX_OPENING_LENGTH = 5;
const MIN_RECALLABLE_LENGTH = 9;
const BROAD_GENUS_NOUNS = createWordSet('approach means method technique way');
/** These say what a thing is to something else: "the source of …", "the result of …". */
const ROLE_NOUNS = createWordSet(`
  assumption attempt backbone basis block cause characteristic complication component consequence core
  cornerstone example factor feature focus
  foundation hallmark key link name opposite outcome part reason result sign solution source stuff subset theme
`);
/** A superlative further on describes something else than the term. */
const RANKED_OPENING_LENGTH = 5;
const SINGULAR_PRONOUN_GENUS = /^one (?=that|wh|(?:for|in) which)/;
const PLURAL_PRONOUN_GENUS = /^(?:those (?=that|wh|in which)|(?:the )?ones )/;
const LOWERCASE_WORD = /^[a-z]+$/;

/** "An isotope is an atom that …", "Inertia refers to …". */
export const matchCopularDefinition: FactPattern = ({ text, clauses }, vocabulary) =>
  clauses.flatMap((clause) => {
    const subject = getSubjectWords(clause);
    const definition = readDefinition(clause);
    if (!definition || !(isNounPhrase(subject) || isLinkedTerm(subject, vocabulary))) return [];
    if (isFurtherDescription(text, clause)) return [];
    if (isUniqueDescription(definition.slice(0, RANKED_OPENING_LENGTH))) return [];

    const term = createTermFromWords(subject, vocabulary, findGenus(definition));
    if (!isEstablishedTerm(term, vocabulary) || isNarrativeSubject(clause, term, vocabulary))
      return [];
    return askForTerm(term, clause, definition) ?? [];
  });

function askForTerm(term: Term, clause: Clause, definition: Word[]): FactMatch | null {
  const genus = findGenus(definition) ?? '';
  const firstPhrase = definition.slice(0, findWordIndex(definition, 0, isComma));
  const isRestricted =
    hasRelativeClause(firstPhrase) || firstPhrase.some(({ text }) => text === 'used');
  const isBrief =
    isIndefiniteArticle(definition[0]?.text) && definition.length < MIN_RECALLABLE_LENGTH;
  // Many things are "a method of storing food".
  if (isBrief && BROAD_GENUS_NOUNS.has(genus)) return null;

  const words = takeWordsThrough(clause.words, definition);
  const isRole =
    (ROLE_NOUNS.has(genus) && !isRestricted) ||
    isBackReference(term) ||
    (clause.verb.text === 'were' && isProperName(term) && definition[0]?.text !== 'the') ||
    clause.subject.start > MAX_OPENING_LENGTH;
  const match: FactMatch = {
    term,
    ...cutWords(words, clause.subject),
    converse: isRole ? undefined : askForDefinition(term, joinWords(definition)),
    specificity: isRole ? 'descriptive' : 'defining',
    score: (isRole ? ROLE_SCORE : SCORE) - getContextPenalty(words),
    types: isBrief ? ['mcq', 'tf'] : undefined,
  };
  const isMeaning =
    term.kind === 'concept' && clause.subject.start === 0 && !isRole && !isPastCopula(clause.verb);
  return isMeaning
    ? { ...match, ...askForMeaning(term, formatDefinition(definition, term)) }
    : match;
}

/** True for "A keel is also a weight that …". Only `text` still has the "also". */
function isFurtherDescription(text: string, { words, verb, verbIndex }: Clause): boolean {
  const article = words[verbIndex + 1]?.text;
  return isIndefiniteArticle(article) && text.includes(` ${verb.text} also ${article} `);
}

/** True for "right to roam", where the notes repeat it. */
function isLinkedTerm(words: readonly Word[], vocabulary: Vocabulary): boolean {
  if (words.at(-2)?.text !== 'to' || !isNounPhrase(words.slice(0, -2))) return false;
  return isRepeatedPhrase(vocabulary, createTermFromWords(words, vocabulary).key);
}

/** "The cargo was a load of tea" is about one cargo. */
function isNarrativeSubject(
  { verb }: Clause,
  term: Term,
  { capitalizedWords }: Vocabulary,
): boolean {
  const isCommonNoun = LOWERCASE_WORD.test(term.text) && capitalizedWords.size > 0;
  return isPastCopula(verb) && term.article === 'the' && isCommonNoun;
}

function isPastCopula({ text }: Word): boolean {
  return text === 'was' || text === 'were';
}

/** "A dry dock is one that can be drained" gives "a dock that can be drained". */
function formatDefinition(definition: readonly Word[], { midSentenceText }: Term): string {
  const head = getHeadNoun(midSentenceText);
  return joinWords(definition)
    .replace(SINGULAR_PRONOUN_GENUS, () => `${getIndefiniteArticle(head)} ${head} `)
    .replace(PLURAL_PRONOUN_GENUS, () => `${head} `);
}
