import { parseFirstClause, parseWords } from '@test/generation';

import { findMainVerbIndex } from '@/features/generation/language/main-verb';

describe('findMainVerbIndex', () => {
  it.each([
    ['A vice clamps across the plank.', 'clamps'],
    ['Francis Drake beat the Armada.', 'beat'],
    ['The rowers made up the crew.', 'made'],
    ['Gulls squawk.', 'squawk'],
    ['Around 300 ships were lost.', 'were'],
    ['As a boy he sailed dinghies.', 'sailed'],
  ])('finds the verb of "%s"', (sentence, expected) => {
    expect(parseFirstClause(sentence).verb.text).toBe(expected);
  });

  it('finds no verb in a plural noun phrase', () => {
    expect(findMainVerbIndex(parseWords('Steel clamps across the plank'))).toBeNull();
  });
});
