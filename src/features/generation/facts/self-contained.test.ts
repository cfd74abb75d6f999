import { parseWords } from '@test/generation';

import {
  DISQUALIFYING_PENALTY,
  getContextPenalty,
} from '@/features/generation/facts/self-contained';

describe('getContextPenalty', () => {
  it.each([
    ['a clause with no verb', 'The crew reefs at once if a sudden squall'],
    ['an "either" with no "or"', 'The anchor lies either on the bow'],
    ['a "not only" with no "but"', 'A keel not only stops drift'],
    ['"does so"', 'A keel does so by its depth'],
    ['a closing "instead"', 'Racers carry a daggerboard instead'],
    ['a known set', 'The ketch is the slowest of the three'],
    ['a sentence that is cut off', 'A leak starts in a part of the hull that'],
    ['an object that is named elsewhere', 'Harrison completed it in 1759'],
    ['an object after a complement', 'Cook was the first captain to map it'],
    ['a place that is named elsewhere', 'Whalers have wintered there since 1890'],
    ['an "it" after a plural', 'Sailors believe it brings luck'],
    ['a part of a known set', 'Nelson was in command for the first two'],
    ['an "it" after its own object', 'The cargo it carries is called freight'],
    ['a value of something unnamed', 'For sea water the value is about 1025'],
    ['a position in an unnamed sequence', 'The keel comes first'],
    ['a task', 'List three knots that hold under a static load'],
    ['a warning from an earlier sentence', 'Smith ignored the warning in 1912'],
    ['a likeness to something unnamed', 'Brunel applied similar ideas to iron hulls'],
    ['the object of a preposition', 'The lighthouse was built on it in 1759'],
  ])('disqualifies %s', (_, text) => {
    expect(getContextPenalty(parseWords(text))).toBe(DISQUALIFYING_PENALTY);
  });

  it('penalises two clauses joined by a comma', () => {
    expect(getContextPenalty(parseWords('The keel is heavy, the mast is light'))).toBeGreaterThan(
      0,
    );
  });

  it('is zero for a sentence with a complete condition', () => {
    expect(getContextPenalty(parseWords('The crew reefs if a squall hits the boat'))).toBe(0);
  });

  it('accepts "ones" after the noun that it stands for', () => {
    expect(getContextPenalty(parseWords('Large waves overtake small ones'))).toBe(0);
  });

  it('accepts a brief fact about a possession of the learner', () => {
    expect(getContextPenalty(parseWords('My boat is called Wren'))).toBe(0);
  });

  it.each([
    'Most yachts have a keel',
    'Both oars and sails drive a galley',
    'Cook was a leading figure in navigation',
    'A buoy shows where the channel is',
  ])('accepts "%s"', (text) => {
    expect(getContextPenalty(parseWords(text))).toBe(0);
  });

  it('rejects "her" as the first object', () => {
    expect(getContextPenalty(parseWords('Nansen called her a marvel'))).toBe(DISQUALIFYING_PENALTY);
  });
});
