import type { Fact } from '@/features/generation/facts/fact';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { containsExpansion, hasInitials } from '@/features/generation/language/acronyms';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import {
  areStemsRelated,
  getStem,
  isAcronym,
  isDerivedStem,
  listContentStems,
  splitWords,
} from '@/features/generation/language/text';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun } from '@/features/generation/terms/term-classes';
import { containsPhrase } from '@/features/notes/find-passage';

/** A longer difference is a root of its own, as in "thermal" and "thermocline". */
const MAX_SUFFIX_LENGTH = 4;
/** A longer clue has the letters of an acronym among its initials by chance. */
const MAX_SPELLING_CLUE_STEM_COUNT = 4;
const PHRASAL_VERB = /\b(\w+) (back|down|off|out|over|up)\b/;

/** Tells whether the clue shows every word of the answer, or of an alias, in some form. */
export function revealsOwnAnswer(fact: Fact, { definedKeys }: NotesProfile): boolean {
  const isFormOf = (stem: string, clueStem: string): boolean => {
    if (!areStemsRelated(stem, clueStem)) return false;

    // Where the notes define it, "isobar" is a term of its own and no form of "isobath".
    const isOtherTerm =
      definedKeys.has(clueStem) && !stem.startsWith(clueStem) && !clueStem.startsWith(stem);
    const hasSimilarLength = Math.abs(stem.length - clueStem.length) <= MAX_SUFFIX_LENGTH;
    return (
      !isOtherTerm &&
      (hasSimilarLength || isDerivedStem(stem, clueStem) || isDerivedStem(clueStem, stem))
    );
  };
  const isShown = (stem: string): boolean =>
    fact.clueStems.some((clueStem) => isFormOf(stem, clueStem));
  const showsInitials = splitWords(fact.clue).some(
    (word) => isAcronym(word) && hasInitials(fact.term.text, word),
  );
  if (
    showsParts(fact) ||
    showsYear(fact) ||
    (isAcronym(fact.term.text) && containsPhrase(fact.clue, fact.term.text)) ||
    containsExpansion(fact.clue, fact.term.text.replace('-', '')) ||
    (showsInitials && fact.specificity !== 'unique')
  )
    return true;
  return [fact.term.text, ...fact.term.aliases]
    .map(listContentStems)
    .some((stems) => stems.length > 0 && stems.every(isShown));
}

/** A definition of "spring tide" may say "tide", but "spring" gives the answer away. */
export function revealsModifier(fact: Fact): boolean {
  const { text } = fact.term;
  return countRevealedWords(text, fact) > countRevealedWords(getHeadNoun(text), fact);
}

/** One word of three leaves enough to recall. */
export function revealsMostOfAnswer(fact: Fact): boolean {
  return (
    revealsModifier(fact) && 2 * countRevealedWords(fact.term.text, fact) >= fact.termStems.length
  );
}

/** Tells whether the prompt has a word of the answer that is in none of `distractors`. */
export function overlapsOnlyAnswer(fact: Fact, distractors: readonly Term[]): boolean {
  const askedNoun = /^Which (\w+)/.exec(fact.question ?? '')?.[1] ?? '';
  return listDistinctiveStems(fact, distractors).some(
    (stem) => isInClue(stem, fact) || stem === getStem(askedNoun),
  );
}

/** Tells whether the clue shows every word, or the initials, that set the answer apart from `distractors`. */
export function revealsDistinction(fact: Fact, distractors: readonly Term[]): boolean {
  const stems = listDistinctiveStems(fact, distractors);
  if (stems.length > 0 && stems.every((stem) => fact.clueStems.includes(stem))) return true;
  return (
    matchesInitials(fact.term, fact) && !distractors.some((term) => matchesInitials(term, fact))
  );
}

/** True for "very high frequency" under "What is VHF?", and for "VHF" under "frequencies that are very high". */
function matchesInitials({ text }: Term, { clue, clueStems }: Fact): boolean {
  if (clueStems.length > MAX_SPELLING_CLUE_STEM_COUNT) return false;

  const words = splitWords(clue);
  if (!isAcronym(text)) return words.some((word) => isAcronym(word) && hasInitials(text, word));
  const initials = words.map((word) => word.charAt(0).toUpperCase());
  return [...text].every((letter) => initials.includes(letter));
}

function listDistinctiveStems({ termStems }: Fact, distractors: readonly Term[]): string[] {
  const sharedStems = distractors.flatMap(({ key }) => key.split(' '));
  return termStems.filter((stem) => !sharedStems.includes(stem));
}

export function countRevealedWords(text: string, fact: Fact): number {
  return listContentStems(text).filter((stem) => isInClue(stem, fact)).length;
}

export function isInClue(stem: string, { clueStems }: Fact): boolean {
  return clueStems.some((other) => areStemsRelated(stem, other));
}

/** "Hauling out" gives "haulout" away. */
function showsParts({ clue, term }: Fact): boolean {
  const [, verb = '', particle] = PHRASAL_VERB.exec(clue) ?? [];
  return `${findVerbLemma(verb)}${particle}` === term.text.toLowerCase().replace('-', '');
}

/** "1805" gives "1805 CE" away. */
function showsYear({ term, termStems, clueStems }: Fact): boolean {
  return (
    term.kind === 'year' && termStems.some((stem) => /^\d/.test(stem) && clueStems.includes(stem))
  );
}
