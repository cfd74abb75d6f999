import { sortBy } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { isAcronym } from '@/features/generation/language/text';
import { areOverlappingTerms, couldBeRight } from '@/features/generation/questions/could-be-right';
import {
  getPool,
  type FactIndex,
  type TermEntry,
} from '@/features/generation/questions/fact-index';
import { MIN_SIBLING_SIMILARITY, rateSimilarity } from '@/features/generation/questions/similarity';
import { listSupplementaryTerms } from '@/features/generation/questions/supplementary-terms';
import { isProperName, type Term } from '@/features/generation/terms/term';
import { containsPhrase } from '@/features/notes/find-passage';
import { createRandomSource, deriveSeed } from '@/lib/random';

export type Distractor = {
  term: Term;
  /** What the notes say about the term; null for a supplementary term. */
  fact: Fact | null;
  similarity: number;
};

type DistractorRequest = {
  count: number;
  /** True when the term goes into the fact's sentence, whose verb must agree with it. */
  mustAgreeInNumber: boolean;
};

const SUPPLEMENTARY_SIMILARITY = 3;
/** Varies the choice among equals, so that a round does not repeat the same few options. */
const SIMILARITY_JITTER = 0.6;
const MAX_CANDIDATE_COUNT = 30;

/** Returns up to `count` terms that are like the answer and that the notes show to be wrong. */
export function findDistractors(
  fact: Fact,
  index: FactIndex,
  { count, mustAgreeInNumber }: DistractorRequest,
): Distractor[] {
  const random = createRandomSource(deriveSeed(fact.clue));
  const pool = getPool(index, fact);
  const siblings = [...pool.values()]
    .filter((entry) => canDistract(entry, fact, index))
    .map(({ fact: sibling }): Distractor => ({
      term: sibling.term,
      fact: sibling,
      similarity: rateSimilarity(fact, sibling),
    }));
  const supplements = listSupplementaryTerms(fact, index.vocabulary, random)
    .filter((term) => !containsPhrase(fact.sentence.text, term.text))
    .map((term): Distractor => ({ term, fact: null, similarity: SUPPLEMENTARY_SIMILARITY }));

  // A few unrelated sentences have no true siblings, and an easy question beats none.
  const minSimilarity = index.isFactList ? -Infinity : MIN_SIBLING_SIMILARITY;
  const fitsPrompt = ({ term }: Distractor): boolean =>
    !mustAgreeInNumber || term.isPlural === fact.term.isPlural;
  const candidates = sortBy(
    [...siblings, ...supplements]
      .filter((candidate) => candidate.similarity >= minSimilarity && fitsPrompt(candidate))
      .sort((first, second) => second.similarity - first.similarity)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((candidate) => ({
        candidate,
        rank: -candidate.similarity - (candidate.fact ? random() * SIMILARITY_JITTER : 0),
      })),
    ['rank'],
  );

  const distractors: Distractor[] = [];
  for (const { candidate } of candidates) {
    const entry = pool.get(candidate.term.key);
    const isRedundant = [fact, ...distractors].some(({ term }) =>
      areOverlappingTerms(term, candidate.term),
    );
    if (isRedundant || (entry && couldBeRight(fact, entry, index))) continue;
    if (distractors.push(candidate) === count) break;
  }
  return distractors;
}

function canDistract(
  { fact: sibling, importance }: TermEntry,
  fact: Fact,
  { isFactList }: FactIndex,
): boolean {
  // Whatever a part does, the subject of the notes can be said to do too.
  if (importance === 'pervasive')
    return (
      fact.specificity !== 'descriptive' ||
      isAcronym(sibling.term.text) ||
      isProperName(sibling.term)
    );
  return (
    importance !== 'incidental' ||
    isFactList ||
    sibling.score > 0 ||
    sibling.term.kind !== 'concept'
  );
}
