import { sortBy } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { arePeers } from '@/features/generation/facts/fact-relations';
import { MIN_FACT_SCORE } from '@/features/generation/facts/score-fact';
import { couldBeCorrect } from '@/features/generation/questions/could-be-correct';
import { matchKinds, type KindMatch } from '@/features/generation/questions/distractor-kind';
import { findEntry, type FactIndex } from '@/features/generation/questions/fact-index';
import { MIN_SIBLING_SIMILARITY, rateSimilarity } from '@/features/generation/questions/similarity';
import { listSupplementaryTerms } from '@/features/generation/questions/supplementary-terms';
import { listUsableEntries } from '@/features/generation/questions/usable-entries';
import { findCategory } from '@/features/generation/terms/categories';
import { matchNumber } from '@/features/generation/terms/inflect-term';
import { areOverlappingTerms } from '@/features/generation/terms/overlapping-terms';
import { areSisterTerms } from '@/features/generation/terms/sister-groups';
import type { Term } from '@/features/generation/terms/term';
import { getHeadNoun, isConcreteTerm } from '@/features/generation/terms/term-classes';
import { areLexicalSiblings } from '@/features/generation/terms/term-relations';
import { containsPhrase } from '@/features/notes/find-passage';
import { createRandomSource, deriveSeed } from '@/lib/random';

export type Distractor = {
  term: Term;
  /** What the notes say about the term; null for a supplementary term. */
  fact: Fact | null;
  similarity: number;
  kindMatch: KindMatch;
};

type DistractorRequest = {
  count: number;
  /** True when the term goes into the fact's sentence, whose verb must agree with it. */
  mustAgreeInNumber: boolean;
};

/** Below a true sibling from the notes, above a term of another kind. */
const SUPPLEMENTARY_SIMILARITIES = { sister: 4.4, other: 3 };
/** Above what a person or a place scores against a concept. */
const MIN_UNRELATED_SIMILARITY = -3;
/** A learner takes a defined or highlighted term for a possible answer more readily. */
const KEY_TERM_BONUS = 1;
/** Varies the choice among equals, so that a round does not repeat the same few options. */
const SIMILARITY_JITTER = 0.5;

const MIN_TRUE_SIBLING_SIMILARITY = 4.5;
const MAX_CANDIDATE_COUNT = 14;
const KIND_MATCHES: KindMatch[] = ['close', 'loose', 'none'];

/** Multiple choice and true/false share one ranking, and the checks of its candidates. */
const rankingsByFact = new WeakMap<Fact, Distractor[]>();
const verdictsByCandidate = new WeakMap<Distractor, boolean>();

/** Tells whether the notes treat a distractor as they treat the answer, and do not merely mention it. */
export function isTrueSibling(
  { term: answer }: Fact,
  { term, fact, similarity, kindMatch }: Distractor,
): boolean {
  if (kindMatch !== 'close') return false;
  if (
    !fact ||
    answer.kind !== 'concept' ||
    findCategory(term.text) ||
    areSisterTerms(answer, term) ||
    (fact.score >= MIN_FACT_SCORE && isConcreteTerm(answer) && areLexicalSiblings(answer, term)) ||
    fact.termStems.at(-1) === getHeadNoun(answer.key)
  )
    return true;

  const isDescribed = fact.score >= MIN_FACT_SCORE || !!fact.pool || !!fact.entry;
  return isDescribed && similarity >= MIN_TRUE_SIBLING_SIMILARITY;
}

/** Returns up to `count` terms that are like the answer and that the notes show to be wrong. */
export function findDistractors(
  fact: Fact,
  index: FactIndex,
  { count, mustAgreeInNumber }: DistractorRequest,
): Distractor[] {
  const candidates = rankingsByFact.get(fact) ?? rankCandidates(fact, index);
  rankingsByFact.set(fact, candidates);

  const distractors: Distractor[] = [];
  for (const candidate of candidates) {
    if (mustAgreeInNumber && candidate.term.isPlural !== fact.term.isPlural) continue;
    if (!isSurelyWrong(candidate, fact, index)) continue;
    if (distractors.some(({ term }) => areOverlappingTerms(term, candidate.term))) continue;

    distractors.push(candidate);
    if (distractors.length === count) break;
  }
  return distractors;
}

function isSurelyWrong(candidate: Distractor, fact: Fact, index: FactIndex): boolean {
  const knownVerdict = verdictsByCandidate.get(candidate);
  if (knownVerdict !== undefined) return knownVerdict;

  const entry = findEntry(index, fact, candidate.term.key);
  const verdict =
    !areOverlappingTerms(fact.term, candidate.term) &&
    !(entry && couldBeCorrect(fact, entry, index));
  verdictsByCandidate.set(candidate, verdict);
  return verdict;
}

function rankCandidates(fact: Fact, index: FactIndex): Distractor[] {
  const random = createRandomSource(deriveSeed(fact.clue));
  const siblings = listUsableEntries(fact, index).map((entry) => {
    const sibling = entry.facts.find((other) => arePeers(fact, other)) ?? entry.fact;
    // A cell or a stage is quoted as it is.
    const isValue = fact.pool !== undefined && fact.specificity === 'unique';
    const term = isValue ? sibling.term : matchNumber(sibling.term, fact.term, index.vocabulary);
    const similarity =
      rateSimilarity(fact, sibling, term) +
      (entry.importance === 'key' && !index.isFactList ? KEY_TERM_BONUS : 0) +
      random() * SIMILARITY_JITTER;
    return { term, fact: sibling, similarity };
  });
  const supplements = listSupplementaryTerms(fact, index, random)
    .filter((term) => !containsPhrase(fact.sentence.text, term.text))
    .map((term) => ({
      term,
      fact: null,
      similarity: SUPPLEMENTARY_SIMILARITIES[areSisterTerms(fact.term, term) ? 'sister' : 'other'],
    }));

  const minSimilarity = getMinSimilarity(fact, index);
  const candidates = [...siblings, ...supplements]
    .filter(({ similarity }) => similarity >= minSimilarity)
    .sort((first, second) => second.similarity - first.similarity)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => ({
      ...candidate,
      kindMatch:
        candidate.similarity < MIN_SIBLING_SIMILARITY && !index.isFactList
          ? 'none'
          : matchKinds(fact, candidate, index.vocabulary),
    }));
  return sortBy(candidates, [({ kindMatch }) => KIND_MATCHES.indexOf(kindMatch)]);
}

/** Where another term is surely wrong, an easy question beats none. */
function getMinSimilarity(fact: Fact, { isFactList }: FactIndex): number {
  if (isFactList) return -Infinity;
  const isDefinition = fact.specificity === 'defining' && !fact.isRemark;
  return fact.term.kind === 'concept' && (isDefinition || fact.isCard)
    ? MIN_UNRELATED_SIMILARITY
    : MIN_SIBLING_SIMILARITY;
}
