import type { Candidate, Tier } from '@/features/generation/questions/candidate';
import { listOpenTiers } from '@/features/generation/selection/open-tiers';

function createPicks(...tiers: Tier[]) {
  return tiers.map((tier) => ({ tier }) as Candidate);
}

const FIVE_PICKS = createPicks('regular', 'regular', 'regular', 'regular', 'regular');

describe('listOpenTiers', () => {
  it('opens the reserve below five questions', () => {
    expect(listOpenTiers(FIVE_PICKS.slice(1), { count: 5, mustFill: false })).toContain('reserve');
  });

  it('closes the reserve at half of the requested count', () => {
    expect(listOpenTiers(FIVE_PICKS, { count: 10, mustFill: false })).not.toContain('reserve');
  });

  it('keeps the reserve open in a round that must be filled', () => {
    expect(listOpenTiers(FIVE_PICKS, { count: 10, mustFill: true })).toContain('reserve');
  });

  it('allows two predictable statements', () => {
    const picks = [...FIVE_PICKS, ...createPicks('predictable', 'predictable')];

    expect(listOpenTiers(picks, { count: 10, mustFill: false })).toEqual(['regular']);
  });
});
