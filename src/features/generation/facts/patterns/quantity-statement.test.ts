import { applyPattern } from '@test/generation';

import { matchQuantityStatement } from '@/features/generation/facts/patterns/quantity-statement';

describe('matchQuantityStatement', () => {
  it('asks about a count', async () => {
    const matches = await applyPattern(matchQuantityStatement, 'A spider has eight legs.');

    expect(matches).toContainEqual(['A spider has _____ legs.', 'eight']);
  });

  it.each([
    ['a bound', 'The reef holds more than 400 species.'],
    ['a day of the month', 'The ship sailed on 10 April.'],
    ['the start of a change', 'The fare rises from 4 pounds.'],
    ['a part of a name', 'Cadets are trained on Seven Seas vessels.'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchQuantityStatement, text)).toEqual([]);
  });

  it('ignores a step of a calculation', async () => {
    expect(await applyPattern(matchQuantityStatement, 'Real tonnage in 2019 is 175.')).toEqual([]);
  });

  it('leaves a year with an era to the year pattern', async () => {
    expect(await applyPattern(matchQuantityStatement, 'Pytheas sailed north in 325 BC.')).toEqual(
      [],
    );
  });

  it.each(['A clipper has twenty three sails.', 'A crew of 24 is divisible by 4.'])(
    'finds no single answer in %j',
    async (text) => {
      expect(await applyPattern(matchQuantityStatement, text)).toEqual([]);
    },
  );

  it('asks for a count that opens the sentence', async () => {
    expect(await applyPattern(matchQuantityStatement, 'Eight rowers sit in the boat.')).toEqual([
      ['_____ rowers sit in the boat.', 'Eight'],
    ]);
  });
});
