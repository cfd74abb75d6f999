import { maxBy, partition, range } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { areSeparateFacts } from '@/features/generation/facts/fact-relations';
import { containsKey } from '@/features/generation/language/text';
import type { Candidate } from '@/features/generation/questions/candidate';
import { getRegion, type RegionLayout } from '@/features/generation/selection/rank-passages';
import { isNumericTerm } from '@/features/generation/terms/term';
import { TRUE_FALSE_OPTIONS } from '@/features/questions/question-format';
import type { TimeSlicer } from '@/lib/time-slicer';

const SAME_TYPE_PENALTY = { mcq: 0.2, tf: 1.1, short: 0.9 };
const SAME_TRUTH_VALUE_PENALTY = 1.5;
const SAME_ANSWER_PENALTY = 3.5;
const SAME_PATTERN_PENALTY = 0.1;
const SAME_POOL_PENALTY = 1;
const SAME_REGION_PENALTY = 0.5;
const ANSWER_LEAK_PENALTY = 3;
const ANSWER_LEAK_SHARE = 0.5;
const DUPLICATE_SHARE = 0.75;
/** Some claims can only be stated as true, and too many of them would reward a guess. */
const MAX_TRUE_STATEMENT_SURPLUS = 3;

type RoundRequest = {
  count: number;
  /** Reserve questions fill the round only up to this size. */
  minCount: number;
  layout: RegionLayout;
  slicer: TimeSlicer;
};

/** Picks the best candidate `count` times, each time marking down those that resemble the pick. */
export async function selectRound(
  candidates: readonly Candidate[],
  { count, minCount, layout, slicer }: RoundRequest,
): Promise<Candidate[]> {
  const picks: Candidate[] = [];
  let remaining = candidates;
  await slicer.mapItems(range(count), () => {
    const allowsTrueStatement = countTrueStatementSurplus(picks) < MAX_TRUE_STATEMENT_SURPLUS;
    const regularCandidates = remaining.filter(
      (candidate) => !candidate.isReserve && (allowsTrueStatement || !isTrueStatement(candidate)),
    );
    const needsReserve = regularCandidates.length === 0 && picks.length < minCount;
    const pick = maxBy(needsReserve ? remaining : regularCandidates, ({ score }) => score);
    if (!pick) return;
    picks.push(pick);
    remaining = remaining
      .filter((candidate) => !isRedundant(candidate, pick))
      .map((candidate) => ({
        ...candidate,
        score: candidate.score - getPenalty(candidate, pick, layout),
      }));
  });
  return picks;
}

function countTrueStatementSurplus(picks: readonly Candidate[]): number {
  const statements = picks.filter(({ question }) => question.type === 'tf');
  const [trueStatements, falseStatements] = partition(statements, isTrueStatement);
  return trueStatements.length - falseStatements.length;
}

function isTrueStatement({ question }: Candidate): boolean {
  const [trueOption] = TRUE_FALSE_OPTIONS;
  return question.type === 'tf' && question.answer === trueOption;
}

/** Tells whether the two ask one fact or one typed answer, or one all but states the other. */
function isRedundant({ fact, question }: Candidate, pick: Candidate): boolean {
  if (fact.sentence === pick.fact.sentence) return !areSeparateFacts(fact, pick.fact);
  if (fact.quote === pick.fact.quote) return true;
  if (question.prompt === pick.question.prompt) return true;

  const areBothShort = question.type === 'short' && pick.question.type === 'short';
  return (
    (areBothShort && fact.term.key === pick.fact.term.key && !isNumericTerm(fact.term)) ||
    revealsAnswer(fact, pick.fact, DUPLICATE_SHARE) ||
    revealsAnswer(pick.fact, fact, DUPLICATE_SHARE)
  );
}

function getPenalty({ fact, question }: Candidate, pick: Candidate, layout: RegionLayout): number {
  const isSameRegion =
    getRegion(fact.sentence.position, layout) === getRegion(pick.fact.sentence.position, layout);
  const leaksAnswer =
    revealsAnswer(fact, pick.fact, ANSWER_LEAK_SHARE) ||
    revealsAnswer(pick.fact, fact, ANSWER_LEAK_SHARE);
  return (
    getTypePenalty(question, pick.question) +
    (fact.term.key === pick.fact.term.key ? SAME_ANSWER_PENALTY : 0) +
    (fact.pattern === pick.fact.pattern ? SAME_PATTERN_PENALTY : 0) +
    (fact.pool && fact.pool === pick.fact.pool ? SAME_POOL_PENALTY : 0) +
    (isSameRegion ? SAME_REGION_PENALTY : 0) +
    (leaksAnswer ? ANSWER_LEAK_PENALTY : 0)
  );
}

/** A true statement makes the next one less welcome and a false one more so, and the reverse. */
function getTypePenalty(question: Candidate['question'], picked: Candidate['question']): number {
  if (question.type !== picked.type) return 0;
  const balance =
    question.answer === picked.answer ? SAME_TRUTH_VALUE_PENALTY : -SAME_TRUTH_VALUE_PENALTY;
  return SAME_TYPE_PENALTY[question.type] + (question.type === 'tf' ? balance : 0);
}

/** Tells whether `source` shows the answer of `target` together with `minShare` of its clue. */
function revealsAnswer(source: Fact, target: Fact, minShare: number): boolean {
  const isShown = (stem: string): boolean =>
    source.clueStems.includes(stem) || source.termStems.includes(stem);
  const { key } = target.term;
  return (
    target.termStems.every(isShown) &&
    [source.term.key, source.sentence.key].some((shownKey) => containsKey(shownKey, key)) &&
    target.clueStems.filter(isShown).length >= target.clueStems.length * minShare
  );
}
