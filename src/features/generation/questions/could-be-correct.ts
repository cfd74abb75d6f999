import { intersection } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { hasInitials } from '@/features/generation/language/acronyms';
import { hasOppositeStem } from '@/features/generation/language/opposites';
import {
  areStemsRelated,
  getPhraseKey,
  getStem,
  listContentStems,
} from '@/features/generation/language/text';
import { listAncestors } from '@/features/generation/outline/build-outline';
import {
  findEntry,
  listNearbyEntries,
  type FactIndex,
  type TermEntry,
} from '@/features/generation/questions/fact-index';
import { areSiblings } from '@/features/generation/questions/similarity';
import { OVERLAPPING_NAME_GROUPS } from '@/features/generation/terms/name-lists';
import { isNumericTerm, type Term } from '@/features/generation/terms/term';
import { listMentions, type Mention } from '@/features/generation/terms/vocabulary';
import { containsPhrase } from '@/features/notes/find-passage';

/** The share of a clue that the notes must also say of another term for that term to fit it. */
const CONFLICTING_SHARE = { unique: 1, defining: 0.6, descriptive: 0.5 };

/** Fewer shared words than this show only that two sentences have the same subject matter. */
const MIN_SIGNIFICANT_STEM_COUNT = 3;

const MAX_BRIEF_ENTRY_STEM_COUNT = 4;
const MIN_PHRASE_OVERLAP_SHARE = 0.25;
const KIND_NOUNS = ['type', 'kind', 'form', 'class'];

/** Tells whether anything in the notes suggests that `candidate` also answers `fact`. */
export function couldBeCorrect(fact: Fact, candidate: TermEntry, index: FactIndex): boolean {
  if (isContrastedEntry(fact, candidate)) return false;

  const { term } = candidate.fact;
  const minSharedCount = fact.specificity === 'descriptive' ? 1 : MIN_SIGNIFICANT_STEM_COUNT;
  const answerFacts = findEntry(index, fact, fact.term.key)?.facts ?? [];
  return (
    isNamedBeside(fact, candidate) ||
    candidate.facts.some(
      (other) => coversClue(other.clueStems, fact, minSharedCount) || isKindOf(other, fact.term),
    ) ||
    answerFacts.some((other) => isKindOf(other, term) || hasAlias(other, term)) ||
    candidate.facts.some((other) => hasAlias(other, fact.term)) ||
    listMentions(index.vocabulary, term.key).some(
      (mention) =>
        mention.position !== fact.sentence.position &&
        (coversClue(mention.stems, fact, MIN_SIGNIFICANT_STEM_COUNT) ||
          listsAsKind(mention.stemText, term, fact) ||
          equatesInBrackets(mention, term, fact.term)),
    )
  );
}

/** True for aliases, and for a broader and a narrower term: "cell" and "nerve cell". */
export function areOverlappingTerms(first: Term, second: Term): boolean {
  if (isNumericTerm(first)) return first.key === second.key;
  if (hasInitials(first.text, second.text) || hasInitials(second.text, first.text)) return true;
  const nameGroup = OVERLAPPING_NAME_GROUPS.find((group) =>
    group.includes(first.text.toLowerCase()),
  );
  if (nameGroup?.includes(second.text.toLowerCase())) return true;
  if (first.kind === 'phrase') {
    const [firstStems, secondStems] = [listContentStems(first.text), listContentStems(second.text)];
    const shorterCount = Math.min(firstStems.length, secondStems.length);
    return intersection(firstStems, secondStems).length >= shorterCount * MIN_PHRASE_OVERLAP_SHARE;
  }
  const secondKeys = listKeys(second);
  return listKeys(first).some((key) =>
    secondKeys.some((other) => isNarrowerKey(key, other) || isNarrowerKey(other, key)),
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
        !containsPhrase(fact.clue, other.term.text),
    )
  );
}

function hasAlias({ term }: Fact, alias: Term): boolean {
  return listKeys(term).includes(alias.key);
}

function listKeys({ key, aliases }: Term): string[] {
  return [key, ...aliases.map(getPhraseKey)];
}

/** "nerve cell" narrows "cell", "honeybee" narrows "bee" and "magnetic field" narrows "magnet". */
function isNarrowerKey(key: string, broaderKey: string): boolean {
  const stems = key.split(' ');
  if (
    broaderKey.split(' ').every((stem) => stems.includes(stem)) ||
    (broaderKey.length > 2 && key.endsWith(broaderKey))
  ) {
    return true;
  }
  return (
    !broaderKey.includes(' ') &&
    stems.length > 1 &&
    stems.some((stem) => areStemsRelated(stem, broaderKey))
  );
}

function containsKey(outerKey: string, innerKey: string): boolean {
  return ` ${outerKey} `.includes(` ${innerKey} `);
}

/** A term in the answer's own sentence is listed with it or shown in the prompt, unless contrasted. */
function isNamedBeside(fact: Fact, candidate: TermEntry): boolean {
  const isContrasted =
    fact.sentence.clauses.length > 1 &&
    candidate.fact.sentence === fact.sentence &&
    candidate.fact.pattern === fact.pattern;
  if (candidate.fact.termStems.every((stem) => fact.clueStems.includes(stem))) return true;
  return (
    !isContrasted &&
    listKeys(candidate.fact.term).some((key) => containsKey(fact.sentence.key, key))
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

/** "The aorta is the largest artery" and a bullet under "Arteries" both make a kind of artery. */
function isKindOf(fact: Fact, broaderTerm: Term): boolean {
  const { category } = fact.term;
  if (category && broaderTerm.key === getStem(category)) return true;
  if (
    fact.specificity === 'defining' &&
    containsKey(fact.clueStems.slice(0, 3).join(' '), broaderTerm.key)
  ) {
    return true;
  }
  // A passing mention under a heading says nothing about what the term is.
  return (
    fact.score > 0 &&
    listAncestors(fact.sentence.node).some(({ labelKey }) => labelKey === broaderTerm.key)
  );
}

/** Tells whether the notes say all of the clue about another term too. */
export function hasAlternativeAnswer(fact: Fact, index: FactIndex): boolean {
  const repeatsClue = ({ clueStems, sentence }: Fact): boolean =>
    sentence !== fact.sentence && fact.clueStems.every((stem) => clueStems.includes(stem));
  return listNearbyEntries(index, fact).some(
    (entry) => entry.facts.some(repeatsClue) && !areOverlappingTerms(fact.term, entry.fact.term),
  );
}

/** "Two types of blood vessel: veins and …" makes a vein a kind of blood vessel. */
function listsAsKind(
  stemText: string,
  broaderTerm: Term,
  { termStems: [firstStem] }: Fact,
): boolean {
  return (
    stemText.includes(` ${firstStem} `) &&
    KIND_NOUNS.some((noun) => stemText.includes(` ${getStem(noun)} of ${broaderTerm.key} `))
  );
}

/** "The windpipe (trachea)" gives one thing two names. */
function equatesInBrackets({ text, stemText }: Mention, first: Term, second: Term): boolean {
  const pairs = [` ${first.key} ${second.key} `, ` ${second.key} ${first.key} `];
  return text.includes('(') && pairs.some((pair) => stemText.includes(pair));
}
