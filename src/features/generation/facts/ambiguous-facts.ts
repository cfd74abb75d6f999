import type { Fact } from '@/features/generation/facts/fact';

/** Returns the facts whose clue the notes also give for another answer, so that neither is the key. */
export function findAmbiguousFacts(facts: readonly Fact[]): Set<Fact> {
  const askableFacts = facts.filter(({ score }) => score > 0);
  const answerKeysByClue = new Map<string, Set<string>>();
  const getAnswerKeys = ({ clue }: Fact): Set<string> =>
    answerKeysByClue.get(clue.toLowerCase()) ?? new Set();

  for (const fact of askableFacts) {
    answerKeysByClue.set(fact.clue.toLowerCase(), getAnswerKeys(fact).add(fact.term.key));
  }
  return new Set(askableFacts.filter((fact) => getAnswerKeys(fact).size > 1));
}
