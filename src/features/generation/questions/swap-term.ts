import { intersection } from 'es-toolkit';

import type { Fact, Frame } from '@/features/generation/facts/fact';
import { arePeers, haveSameHead } from '@/features/generation/facts/fact-relations';
import { describeSwap, type FalseStatement } from '@/features/generation/facts/false-statement';
import { getIndefiniteArticle, isIndefiniteArticle } from '@/features/generation/language/articles';
import { hasOppositeStem } from '@/features/generation/language/opposites';
import { findDistractors, type Distractor } from '@/features/generation/questions/distractors';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { fillFrame, matchCase } from '@/features/generation/questions/wording';

export type Swap = FalseStatement & { distractor: Distractor };

const MIN_SWAP_SIMILARITY = 3;
const CANDIDATE_COUNT = 3;
const MIN_CLUE_STEM_COUNT = 2;
const OPENING_STEM_COUNT = 5;
const MIN_SYNONYM_STEM_COUNT = 2;

/** Puts another term into the fact's statement. Returns null where none makes it surely false. */
export function swapTerm(fact: Fact, frame: Frame, index: FactIndex): Swap | null {
  const distractor = findDistractors(fact, index, {
    count: CANDIDATE_COUNT,
    mustAgreeInNumber: true,
  }).find(
    (candidate) => isPlausible(fact, candidate, index) && isContradicted(fact, candidate, index),
  );
  if (!distractor) return null;

  const { term } = distractor;
  const text =
    frame.takesArticle && term.kind === 'concept'
      ? term.midSentenceText
      : matchCase(term, fact.term);
  const originalText = frame.takesArticle ? fact.term.midSentenceText : fact.term.text;
  const isCountable = isIndefiniteArticle(fact.term.article) && term.article === 'the';
  return {
    text: fillFrame(
      frame,
      isCountable && term.kind === 'concept' ? getIndefiniteArticle(text) : term.article,
      text,
    ),
    change: describeSwap(originalText, text),
    distractor,
  };
}

/** Inside the notes' own sentence, a term from outside the family is false on sight. */
function isPlausible(
  { frame }: Fact,
  { kindMatch, similarity }: Distractor,
  { isFactList }: FactIndex,
): boolean {
  const isLooseMatchEnough = isFactList || !frame?.takesArticle;
  return (
    similarity >= MIN_SWAP_SIMILARITY &&
    (kindMatch === 'close' || (kindMatch === 'loose' && isLooseMatchEnough))
  );
}

/** Tells whether the notes say something else of the other term, and are not merely silent. */
export function isContradicted(
  fact: Fact,
  { fact: other }: Distractor,
  { isFactList }: FactIndex,
): boolean {
  if (fact.specificity === 'unique' || fact.term.kind === 'modifier') return true;
  if (!other || other.clueStems.length < MIN_CLUE_STEM_COUNT) return false;
  if (fact.specificity === 'defining') {
    const isDefinedOtherwise =
      (isFactList && other.isAboutTerm) ||
      other.specificity === 'defining' ||
      arePeers(fact, other);
    return isDefinedOtherwise && !mayBeSynonyms(fact, other);
  }
  return (
    other.score > 0 &&
    (arePeers(fact, other) ||
      fact.sentence === other.sentence ||
      haveSameHead(fact, other) ||
      hasOppositeStem(fact.clueStems, other.clueStems))
  );
}

/** Definitions that share words may say the same, unless they are worded as a contrasting pair. */
function mayBeSynonyms(first: Fact, second: Fact): boolean {
  const sharedCount = intersection(first.clueStems, second.clueStems).length;
  const areContrasted =
    first.clueStems[0] === second.clueStems[0] ||
    haveSameHead(first, second) ||
    arePeers(first, second) ||
    hasOppositeStem(first.clueStems, second.clueStems);
  return (
    (sharedCount >= MIN_SYNONYM_STEM_COUNT && !areContrasted) || repeatsOpeningStem(first, second)
  );
}

/** True for "a rope that moors a ship" and "the first heavy rope that …". */
function repeatsOpeningStem({ clueStems: [firstStem = ''] }: Fact, { clueStems }: Fact): boolean {
  return clueStems[0] !== firstStem && clueStems.slice(0, OPENING_STEM_COUNT).includes(firstStem);
}
