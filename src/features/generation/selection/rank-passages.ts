import type { Passage } from '@/features/generation/index-notes';

const PENALTY_PER_REGION_USE = 0.6;
const PENALTY_PER_ANSWER_USE = 1.5;

/** Returns which of `regionCount` equal stretches of the notes holds the sentence at `position`. */
export function getRegion(position: number, { sentenceCount, regionCount }: RegionLayout): number {
  return Math.floor((position / sentenceCount) * regionCount);
}

export type RegionLayout = { sentenceCount: number; regionCount: number };

/** Orders passages so that any prefix is both good and spread out. They must arrive best first. */
export function rankPassages(passages: readonly Passage[], layout: RegionLayout): Passage[] {
  const useCounts = new Map<string | number, number>();
  const countUse = (key: string | number): number => {
    const earlierCount = useCounts.get(key) ?? 0;
    useCounts.set(key, earlierCount + 1);
    return earlierCount;
  };

  return passages
    .map((passage) => {
      const [{ score, term, sentence }] = passage.facts;
      const regionPenalty = countUse(getRegion(sentence.position, layout)) * PENALTY_PER_REGION_USE;
      return { passage, rank: score - regionPenalty - countUse(term.key) * PENALTY_PER_ANSWER_USE };
    })
    .sort((first, second) => second.rank - first.rank)
    .map(({ passage }) => passage);
}
