import { applyPattern, listMatches } from '@test/generation';

import { matchCopularDefinition } from '@/features/generation/facts/patterns/copular-definition';

describe('matchCopularDefinition', () => {
  it.each([
    [
      '"is"',
      'An estuary is the tidal mouth of a river.',
      'Which term means “the tidal mouth of a river”?',
      'estuary',
    ],
    [
      '"refers to"',
      'Fetch refers to the distance that wind blows over water.',
      'Which term means “the distance that wind blows over water”?',
      'Fetch',
    ],
    [
      'the second of two clauses',
      'A gulf is a deep inlet of the sea, and a cape is a point of land by the sea.',
      'Which term means “a point of land by the sea”?',
      'cape',
    ],
    [
      'a repeated term with "to"',
      'Aids to navigation are marks that guide a ship into port. Learn the aids to navigation.',
      'Which term means “marks that guide a ship into port”?',
      'Aids to navigation',
    ],
    [
      'a definition that ends in its formula',
      'Displacement is the weight of the water that a hull pushes aside: $W = \\rho g V$',
      'Which term means “the weight of the water that a hull pushes aside”?',
      'Displacement',
    ],
    [
      'a term that the sentence calls one',
      'In sailing, the term leeway refers to the sideways drift of a boat.',
      'In sailing, _____ refers to the sideways drift of a boat.',
      'leeway',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchCopularDefinition, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['an opinion', 'Sailing is a great way of seeing the coast.'],
    ['a description that fits many things', 'Salting is a method of preserving fresh fish.'],
    ['a mere classification', 'A tern is a bird.'],
    ['an unresolved pronoun', 'It is the tidal mouth of a river.'],
    ['the meaning of a word root', 'The root word means ships.'],
    ['a judgement', 'Pilots are a critical link in the chain of port safety.'],
    ['a direction', 'The frames are perpendicular to the line of the keel.'],
    ['the last item of a list', 'Last is the inner skin that is made of thin plywood.'],
    ['a passive', 'Cargo is stowed and/or lashed by deckhands and dockers.'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchCopularDefinition, text)).toEqual([]);
  });

  it('rates a past-tense sentence about a people as descriptive', async () => {
    const text =
      'Trade made the Phoenicians rich. The Phoenicians were traders who sailed far from home.';

    expect(await listMatches(matchCopularDefinition, text)).toMatchObject([
      { specificity: 'descriptive' },
    ]);
  });
});
