import { intersection } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';

const MAX_SHARED_CLUE_SHARE = 0.25;
const MIN_PARALLEL_CLUE_SHARE = 0.3;

/** Tells whether one pattern found both facts in one list, table or section. */
export function areSiblings(first: Fact, second: Fact): boolean {
  const [firstParent, secondParent] = [first.sentence.node.parent, second.sentence.node.parent];
  const haveSameGrandparent =
    first.relatedSpan !== undefined && firstParent?.parent === secondParent?.parent;
  return first.pattern === second.pattern && (firstParent === secondParent || haveSameGrandparent);
}

/** Tells whether the notes name two terms side by side, as bullets, headings or table rows. */
export function arePeers({ entry: first }: Fact, { entry: second }: Fact): boolean {
  return !!first && !!second && first.parent === second.parent && first.kind === second.kind;
}

/** True for facts about "spring tide" and "neap tide". */
export function haveSameHead(first: Fact, second: Fact): boolean {
  return first.termStems.at(-1) === second.termStems.at(-1);
}

/** True for two definitions or dates of which neither shows the other's term. */
export function haveSeparateAnswers(first: Fact, second: Fact): boolean {
  const showsTerm = ({ clueStems, termStems }: Fact, other: Fact): boolean =>
    other.termStems.every((stem) => clueStems.includes(stem) || termStems.includes(stem));
  return (
    [first, second].every(({ specificity, entry }) => specificity !== 'descriptive' && !entry) &&
    !showsTerm(first, second) &&
    !showsTerm(second, first)
  );
}

/** Tells whether a round may ask both facts of one sentence. */
export function areSeparateFacts(first: Fact, second: Fact): boolean {
  return (
    haveSeparateAnswers(first, second) ||
    isDefinedAside(first, second) ||
    isDefinedAside(second, first)
  );
}

/** "Ballast, the weight in a hull, stops capsizing" defines its subject and also claims something of it. */
function isDefinedAside({ specificity, clueStems }: Fact, other: Fact): boolean {
  const sharedCount = intersection(clueStems, other.clueStems).length;
  return (
    specificity === 'defining' &&
    other.claim !== undefined &&
    sharedCount <= clueStems.length * MAX_SHARED_CLUE_SHARE
  );
}

/** Tells whether two cards ask much the same of different things, so that either answer sounds right. */
export function areParallelCards(first: Fact, second: Fact): boolean {
  const sharedCount = intersection(first.clueStems, second.clueStems).length;
  const [firstWord] = first.clue.split(' ', 1);
  return (
    second.clue.startsWith(`${firstWord} `) &&
    sharedCount >= first.clueStems.length * MIN_PARALLEL_CLUE_SHARE
  );
}
