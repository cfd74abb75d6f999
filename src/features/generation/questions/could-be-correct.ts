import { difference } from 'es-toolkit';

import { isClassification } from '@/features/generation/facts/converse';
import type { Fact } from '@/features/generation/facts/fact';
import { arePeers, areSiblings, haveSameHead } from '@/features/generation/facts/fact-relations';
import { findAliasMarker } from '@/features/generation/language/aliases';
import { hasOppositeStem } from '@/features/generation/language/opposites';
import {
  containsKey,
  getStem,
  isAcronym,
  listContentStems,
} from '@/features/generation/language/text';
import {
  listNearbyEntries,
  type FactIndex,
  type TermEntry,
} from '@/features/generation/questions/fact-index';
import { areRelatedTerms, listOtherMentions } from '@/features/generation/questions/related-terms';
import { areOverlappingTerms, listTermKeys } from '@/features/generation/terms/overlapping-terms';
import { areSisterTerms } from '@/features/generation/terms/sister-groups';
import { haveSharedClass } from '@/features/generation/terms/term-classes';
import { areLexicallyNested } from '@/features/generation/terms/term-relations';
import { containsPhrase } from '@/features/notes/find-passage';

/** The share of a clue that the notes must also say of another term for that term to fit it. */
const CONFLICTING_SHARE = { unique: 1, defining: 0.6, descriptive: 0.5 };

/** Fewer shared words than this show only that two sentences have the same subject matter. */
const MIN_SIGNIFICANT_STEM_COUNT = 3;

/** The "er" of "sounder", and the "ter" of "plotter". */
const AGENT_ENDING = /(?:(?<=([gmnpt]))\1)?er$/;

const MAX_COMPARED_LINE_COUNT = 12;
const MAX_BRIEF_ENTRY_STEM_COUNT = 4;

/** Tells whether anything in the notes suggests that `candidate` also answers `fact`. */
export function couldBeCorrect(fact: Fact, candidate: TermEntry, index: FactIndex): boolean {
  if (isContrastedEntry(fact, candidate)) return false;

  if (isShownInClue(fact, candidate) || areRelatedTerms(fact, candidate, index)) return true;
  if (mayBeParaphrase(fact, candidate.fact)) return true;
  if (hasOtherDefinition(fact, candidate) || hasOtherRole(fact, candidate)) return false;
  if (mayBeInSameClass(fact, candidate) || isNestedInLexicon(fact, candidate)) return true;
  if (candidate.facts.some((other) => isOtherNameFor(other, fact))) return true;

  const minSharedCount = fact.specificity === 'descriptive' ? 1 : MIN_SIGNIFICANT_STEM_COUNT;
  return (
    isNamedBeside(fact, candidate) ||
    isSuggestedByRemark(fact, candidate) ||
    isSuggestedByModifier(fact, candidate) ||
    candidate.facts.some((other) => coversClue(other.clueStems, fact, minSharedCount)) ||
    candidate.facts.some((other) => isSaidBelow(other, fact)) ||
    listOtherMentions(candidate.fact.term, fact, index.vocabulary).some(({ stems }) =>
      coversClue(stems, fact, MIN_SIGNIFICANT_STEM_COUNT),
    )
  );
}

/** "Light, cheap gear for depth sounding" fits "a cheap depth sounder". Contrasted definitions are worded alike. */
function mayBeParaphrase(fact: Fact, other: Fact): boolean {
  if (fact.specificity !== 'defining') return false;

  const [stems, otherStems] = [fact.clueStems, other.clueStems];
  const areContrasted =
    stems[0] === otherStems[0] ||
    stems.at(-1) === otherStems.at(-1) ||
    haveSameHead(fact, other) ||
    areSisterTerms(fact.term, other.term);
  if (areContrasted) return false;

  const roots = otherStems.map((stem) => stem.replace(AGENT_ENDING, ''));
  return coversClue([...otherStems, ...roots], fact, MIN_SIGNIFICANT_STEM_COUNT);
}

/** "An ion with a positive charge" and "an ion with a negative charge" define two things. */
function hasOtherDefinition(fact: Fact, { facts }: TermEntry): boolean {
  const isDefinition = ({ specificity, isRemark, score }: Fact): boolean =>
    specificity === 'defining' && !isRemark && score > 0;

  const definitions = facts.filter(isDefinition);
  return (
    isDefinition(fact) &&
    definitions.length > 0 &&
    definitions.every((other) => haveDifferentClues(fact, other))
  );
}

/** "Raises sails" and "trims sails" set two entries of a list apart, although they share a word. */
function hasOtherRole(fact: Fact, { facts }: TermEntry): boolean {
  return (
    !!fact.isRole &&
    facts.every((other) => other.isRole && arePeers(fact, other) && haveDifferentClues(fact, other))
  );
}

/** Entries of one list are set apart by the notes, whatever the lexicon says. */
function isNestedInLexicon(fact: Fact, candidate: TermEntry): boolean {
  return (
    !fact.pool &&
    areLexicallyNested(fact.term, candidate.fact.term) &&
    !candidate.facts.some((other) => arePeers(fact, other))
  );
}

function haveDifferentClues({ clueStems: first }: Fact, { clueStems: second }: Fact): boolean {
  return difference(first, second).length > 0 && difference(second, first).length > 0;
}

/** "A sloop is a yacht" holds for a ketch too, unless the notes put the ketch in another class. */
function mayBeInSameClass(fact: Fact, { fact: { term }, facts }: TermEntry): boolean {
  return (
    isClassification(fact) && haveSharedClass(fact.term, term) && !facts.some(isClassification)
  );
}

/** Tells whether a line under the other term's bullet or heading says much the same as the clue. */
function isSaidBelow({ entry }: Fact, fact: Fact): boolean {
  if (!fact.isRemark || !entry || entry === fact.entry) return false;
  return entry.children
    .slice(0, MAX_COMPARED_LINE_COUNT)
    .some(({ text }) => coversClue(listContentStems(text), fact, MIN_SIGNIFICANT_STEM_COUNT - 1));
}

function isShownInClue({ clueStems }: Fact, { fact: { term, termStems } }: TermEntry): boolean {
  const nameStems = term.kind === 'person' ? termStems.slice(-1) : termStems;
  const isShown = (stem: string): boolean => clueStems.includes(stem);
  return (
    (nameStems.length > 0 && nameStems.every(isShown)) ||
    term.aliases.filter(isAcronym).map(getStem).some(isShown)
  );
}

/** "Warm and dry" and "warm and wet" share most words, yet their list sets them apart. */
function isContrastedEntry(fact: Fact, { facts }: TermEntry): boolean {
  const isBriefEntry = ({ specificity, clueStems }: Fact): boolean =>
    specificity === 'defining' && clueStems.length <= MAX_BRIEF_ENTRY_STEM_COUNT;
  return (
    fact.isRemark === true &&
    isBriefEntry(fact) &&
    facts.every(
      (other) =>
        isBriefEntry(other) &&
        areSiblings(fact, other) &&
        !containsPhrase(other.clue, fact.clue) &&
        !extendsClue(other, fact) &&
        !containsPhrase(fact.clue, other.term.text),
    )
  );
}

/** "Stores sails and rope" says all that "stores rope" does, and more. */
function extendsClue({ clueStems: longer }: Fact, { clueStems: shorter }: Fact): boolean {
  return longer.length > shorter.length && difference(shorter, longer).length === 0;
}

/** A remark sets its term apart only within its list: "deep water for ships" also fits "Deep berth". */
function isSuggestedByRemark(fact: Fact, candidate: TermEntry): boolean {
  return (
    fact.isRemark === true &&
    !fact.pool &&
    fact.term.kind === 'concept' &&
    candidate.fact.termStems.some((stem) => fact.clueStems.includes(stem)) &&
    !candidate.facts.some((other) => areSiblings(fact, other))
  );
}

/** "Blows cold from the north" fits "cold wind" as well as the "polar wind" that it was said of. */
function isSuggestedByModifier(fact: Fact, { fact: { termStems } }: TermEntry): boolean {
  return (
    fact.specificity === 'descriptive' &&
    termStems.every((stem) => fact.termStems.includes(stem) || fact.clueStems.includes(stem))
  );
}

/** A term in the answer's own sentence is listed with it or shown in the prompt, unless contrasted. */
function isNamedBeside(fact: Fact, candidate: TermEntry): boolean {
  const isContrasted =
    fact.sentence.clauses.length > 1 &&
    candidate.fact.sentence === fact.sentence &&
    candidate.fact.pattern === fact.pattern;
  return (
    !isContrasted &&
    listTermKeys(candidate.fact.term).some((key) => containsKey(fact.sentence.key, key))
  );
}

function coversClue(
  stems: readonly string[],
  { clueStems, specificity }: Fact,
  minSharedCount: number,
): boolean {
  const sharedCount = clueStems.filter((stem) => stems.includes(stem)).length;
  if (sharedCount < Math.min(minSharedCount, clueStems.length)) return false;
  return (
    sharedCount >= clueStems.length * CONFLICTING_SHARE[specificity] &&
    !hasOppositeStem(clueStems, stems)
  );
}

/** Tells whether the notes say all of the clue about another term too. */
export function hasAlternativeAnswer(fact: Fact, index: FactIndex): boolean {
  const repeatsClue = ({ clueStems, sentence }: Fact): boolean =>
    sentence !== fact.sentence &&
    fact.clueStems.every((stem) => clueStems.includes(stem)) &&
    !hasOppositeStem(clueStems, fact.clueStems);
  return listNearbyEntries(index, fact).some(
    (entry) => entry.facts.some(repeatsClue) && !areOverlappingTerms(fact.term, entry.fact.term),
  );
}

/** True for the card "What is another name for a gybe?". */
function isOtherNameFor({ clue, clueStems }: Fact, { termStems }: Fact): boolean {
  return termStems.every((stem) => clueStems.includes(stem)) && findAliasMarker(clue) >= 0;
}
