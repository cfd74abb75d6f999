import type { Fact } from '@/features/generation/facts/fact';
import { areStemsRelated, listContentStems } from '@/features/generation/language/text';
import type { Term } from '@/features/generation/terms/term';

/** Returns the share of a term's words that the clue of `fact` shows, in any inflection. */
export function getRevealedShare({ text }: Pick<Term, 'text'>, { clueStems }: Fact): number {
  const stems = listContentStems(text);
  const revealedStems = stems.filter((stem) =>
    clueStems.some((other) => areStemsRelated(stem, other)),
  );
  return stems.length === 0 ? 0 : revealedStems.length / stems.length;
}

export function revealsOwnAnswer(fact: Fact): boolean {
  return [fact.term.text, ...fact.term.aliases].some(
    (text) => getRevealedShare({ text }, fact) === 1,
  );
}

/** Tells whether the clue shows every word that sets the answer apart from `distractors`. */
export function revealsDistinction(
  { termStems, clueStems }: Fact,
  distractors: readonly Term[],
): boolean {
  const sharedStems = distractors.flatMap(({ key }) => key.split(' '));
  const distinctiveStems = termStems.filter((stem) => !sharedStems.includes(stem));
  return distinctiveStems.length > 0 && distinctiveStems.every((stem) => clueStems.includes(stem));
}
