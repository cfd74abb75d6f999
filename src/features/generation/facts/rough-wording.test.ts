import { getWordingPenalty } from '@/features/generation/facts/rough-wording';

describe('getWordingPenalty', () => {
  it.each([
    ['several points', 'holds the mast; made of wire'],
    ['alternatives', 'a rope/chain for mooring'],
    ['a second sentence', 'holds the mast. also the boom'],
    ['the labels of a diagram', 'the shift from P1 to P2'],
    ['a doubled word', 'holds the the mast'],
    ['a lost apostrophe', 'doesnt stretch under load'],
    ['a reference to an earlier line', 'the deepest berth in that harbour'],
    ['a repeated phrase', 'holds the holds the mast'],
    ['a plus sign for "and"', 'holds mast + boom'],
    ['a plural verb after a singular', 'a rope that have two strands'],
    ['a singular verb after a plural', 'ropes that contains two strands'],
    ['two remarks joined by a slash', 'holds the mast / check it often'],
  ])('penalises %s', (_, clue) => {
    expect(getWordingPenalty(clue)).toBeGreaterThan(0);
  });

  it.each(['a well-worn rope that holds the mast', 'speed in km/h'])('is zero for %j', (clue) => {
    expect(getWordingPenalty(clue)).toBe(0);
  });
});
