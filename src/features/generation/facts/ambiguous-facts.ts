import { groupBy } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';

/** Returns the facts whose clue the notes also give for another answer, so that neither is the key. */
export function findAmbiguousFacts(facts: readonly Fact[]): Set<Fact> {
  const askableFacts = facts.filter(({ score }) => score > 0);
  const groups = Object.values(groupBy(askableFacts, ({ clue }) => ` ${clue.toLowerCase()}`));
  return new Set(groups.filter(hasSeveralAnswers).flat());
}

function hasSeveralAnswers(facts: readonly Fact[]): boolean {
  return facts.some(({ term }) => term.key !== facts[0]?.term.key);
}
