import type { Candidate, Tier } from '@/features/generation/questions/candidate';

const MIN_ROUND_SIZE = 5;
const MAX_PREDICTABLE_COUNT = 2;

export type RoundSize = {
  count: number;
  /** True where a weaker question is better than a fact left unasked. */
  mustFill: boolean;
};

/** Returns the tiers that can supply the question after `picks`, best first. */
export function listOpenTiers(picks: readonly Candidate[], { count, mustFill }: RoundSize): Tier[] {
  const predictableCount = picks.filter(({ tier }) => tier === 'predictable').length;
  const isTooShort = mustFill || picks.length < MIN_ROUND_SIZE;
  const tiers: Tier[] = ['regular'];
  if (predictableCount < MAX_PREDICTABLE_COUNT) tiers.push('predictable');
  if (isTooShort || picks.length < count / 2) tiers.push('reserve');
  if (isTooShort && !tiers.includes('predictable')) tiers.push('predictable');
  return tiers;
}
