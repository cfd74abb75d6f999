import type { Fact } from '@/features/generation/facts/fact';
import { containsKey, getStem } from '@/features/generation/language/text';
import { listAncestors } from '@/features/generation/outline/build-outline';
import {
  findEntry,
  type FactIndex,
  type TermEntry,
} from '@/features/generation/questions/fact-index';
import {
  isFamilyAndMember,
  isImpliedSubtype,
  KIND_STEMS,
  resemblesKindOf,
} from '@/features/generation/questions/implied-subtype';
import { isStatedKindOrAlias } from '@/features/generation/questions/stated-relations';
import { listTermKeys } from '@/features/generation/terms/overlapping-terms';
import type { Term } from '@/features/generation/terms/term';
import {
  listMentions,
  type Mention,
  type Vocabulary,
} from '@/features/generation/terms/vocabulary';

/** A definition names its term's kind within its first words. */
const GENUS_STEM_COUNT = 3;

/** Tells whether the notes make the answer and `candidate` synonyms, or one a kind of the other. */
export function areRelatedTerms(fact: Fact, candidate: TermEntry, index: FactIndex): boolean {
  const { term } = candidate.fact;
  const answerFacts = findEntry(index, fact, fact.term.key)?.facts ?? [];
  return (
    isImpliedSubtype(fact, term) ||
    isImpliedSubtype(candidate.fact, fact.term) ||
    candidate.facts.some((other) => isKindOrAliasOf(other, fact.term)) ||
    answerFacts.some((other) => isKindOrAliasOf(other, term)) ||
    listOtherMentions(term, fact, index.vocabulary).some(
      (mention) => isListedInColumn(mention, fact, term) || relatesTerms(mention, fact, term),
    ) ||
    isStatedKindOrAlias(term, fact, index.vocabulary) ||
    isStatedKindOrAlias(fact.term, candidate.fact, index.vocabulary) ||
    resemblesKindOf(candidate.fact, fact.term, index.vocabulary) ||
    isFamilyAndMember(fact.term, term, index.vocabulary)
  );
}

/** Returns the mentions of `term` outside the sentence of `fact`. */
export function listOtherMentions(term: Term, fact: Fact, vocabulary: Vocabulary): Mention[] {
  return listMentions(vocabulary, term.key).filter(
    ({ position }) => position !== fact.sentence.position,
  );
}

/** "The aorta is the largest artery" and a bullet under "Arteries" both make a kind of artery. */
function isKindOrAliasOf(fact: Fact, broaderTerm: Term): boolean {
  const { term, specificity, clueStems } = fact;
  if ([getStem(term.category ?? ''), ...listTermKeys(term)].includes(broaderTerm.key)) return true;

  const genusKey = clueStems.slice(0, GENUS_STEM_COUNT).join(' ');
  if (specificity === 'defining' && containsKey(genusKey, broaderTerm.key)) return true;

  // A passing mention under a heading says nothing about what the term is.
  return (
    fact.score > 0 &&
    listAncestors(fact.sentence.node).some(({ labelKey }) => labelKey === broaderTerm.key)
  );
}

/** True for "two types of vessel: veins and …" and for "the windpipe (trachea)". */
function relatesTerms(
  { text, stemText }: Mention,
  { term, termStems }: Fact,
  other: Term,
): boolean {
  if (!containsKey(stemText, termStems[0] ?? '')) return false;

  const areAdjacent = [`${term.key} ${other.key}`, `${other.key} ${term.key}`].some((pair) =>
    containsKey(stemText, pair),
  );
  if ((areAdjacent || containsKey(stemText, `or ${other.key}`)) && text.includes('(')) return true;

  return KIND_STEMS.some((stem) => containsKey(stemText, `${stem} of ${other.key}`));
}

/** A term in the table column headed "Seabirds" shares what is said of seabirds. */
function isListedInColumn({ columnKey, stemText }: Mention, fact: Fact, other: Term): boolean {
  return containsKey(columnKey ?? '', fact.term.key) && stemText.startsWith(` ${other.key} `);
}
