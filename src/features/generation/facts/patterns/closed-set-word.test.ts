import { listMatches } from '@test/generation';

import { matchClosedSetWord } from '@/features/generation/facts/patterns/closed-set-word';

describe('matchClosedSetWord', () => {
  it.each([
    ['The port light is red.', 'The port light is _____.', ['blue', 'green', 'yellow']],
    ['Puffins breed in spring.', 'Puffins breed in _____.', ['summer', 'autumn', 'winter']],
  ])('offers the other words of the set for %j', async (text, prompt, wrongOptions) => {
    const [match] = await listMatches(matchClosedSetWord, text);

    expect(match.claim?.choice).toMatchObject({ prompt, wrongOptions });
  });

  it.each([
    ['one of two colours', 'The buoy is red and white.'],
    ['a hedged season', 'Gales often blow in winter.'],
    ['a colour in a name', 'The commonest weeds are brown algae.'],
  ])('leaves %s', async (_, text) => {
    expect(await listMatches(matchClosedSetWord, text)).toEqual([]);
  });
});
