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

  it.each([
    ['a further description', 'A keel is also a weight that keeps the boat upright.'],
    ['a comparison', 'Metric tons are the same mass as those of France.'],
    ['a translation', 'Bathyscaphe is Greek for "deep vessel of the sea".'],
    [
      'a second statement after "but"',
      'Pitch is a solid at room temperature, but becomes a liquid in the sun.',
    ],
    ['what a thing only refers to', 'The autopilot only refers to the compass heading.'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchCopularDefinition, text)).toEqual([]);
  });

  it('reads on after an aside between dashes', async () => {
    const text = 'A scupper is a hole that allows water—rain or spray—to leave the deck.';

    expect(await applyPattern(matchCopularDefinition, text)).toContainEqual([
      'Which term means “a hole that allows water to leave the deck”?',
      'scupper',
    ]);
  });

  it('keeps a participle that modifies the next noun', async () => {
    const text =
      'A squall is a brief storm marked by very sudden gusts of cold wind and reduced horizontal visibility over the open sea near a coast.';

    expect(await applyPattern(matchCopularDefinition, text)).toContainEqual([
      'Which term means “a brief storm marked by very sudden gusts of cold wind and reduced horizontal visibility over the open sea near a coast”?',
      'squall',
    ]);
  });
});
