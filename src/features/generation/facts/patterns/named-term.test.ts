import { applyPattern, listMatches } from '@test/generation';

import { matchNamedTerm } from '@/features/generation/facts/patterns/named-term';

describe('matchNamedTerm', () => {
  it.each([
    ['"is called"', 'A young eel is called an elver.', 'What is a young eel called?', 'elver'],
    [
      'a name between commas',
      'A rope, called a sheet, sets the sail.',
      'A rope, called a(n) _____, sets the sail.',
      'sheet',
    ],
    [
      'a quoted name beside another quote',
      'A sail called the “jib” is the “engine” upwind.',
      'A sail called the _____ is the engine upwind.',
      'jib',
    ],
    [
      'a name inside the sentence',
      'Fish breathe through organs called gills.',
      'Fish breathe through organs called _____.',
      'gills',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchNamedTerm, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['a description that is elsewhere', 'This stage is called the smolt.'],
    ['a part of something unnamed', 'The wider end is called the stern.'],
    ['two names at once', 'Mars has two moons called Phobos and Deimos.'],
    ['"called" as an adjective', 'The value is passed to the called function.'],
    ['an item of a list given elsewhere', 'The second technique is called tacking.'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchNamedTerm, text)).toEqual([]);
  });

  it.each([
    [
      'This mixture of tar and hemp is called oakum.',
      'What is the mixture of tar and hemp called?',
      'oakum',
    ],
    [
      'A young stage of a barnacle is described as a nauplius.',
      'What is a young stage of a barnacle called?',
      'nauplius',
    ],
    [
      'Wires hold the mast upright, and these are called shrouds.',
      'Wires hold the mast upright, and these are called _____.',
      'shrouds',
    ],
    [
      'Some canoes are steadied by a second hull called an ama.',
      'Some canoes are steadied by a second hull called a(n) _____.',
      'ama',
    ],
    [
      'The left side of a ship is called as port.',
      'What is the left side of a ship called?',
      'port',
    ],
    [
      'A boat will lean away from a strong wind, and this motion is known as heeling.',
      'A boat will lean away from a strong wind, and this motion is known as _____.',
      'heeling',
    ],
    [
      'This interval, when the tidal stream stops flowing, is called slack water.',
      'The interval, when the tidal stream stops flowing, is called _____.',
      'slack water',
    ],
    [
      'Rain and spray leave the deck of a ship through holes, called scuppers, cut into the bulwarks.',
      'Rain and spray leave the deck of a ship through holes, called _____, cut into the bulwarks.',
      'scuppers',
    ],
  ])('reads the name in %j', async (text, prompt, answer) => {
    expect(await applyPattern(matchNamedTerm, text)).toEqual([[prompt, answer]]);
  });

  it.each([
    'A rope on a boat is never called a string.',
    'A porpoise is often wrongly called a dolphin.',
    'This type of rope is called a halyard.',
    'The voyage of the clipper is described as a success.',
    'The flooded region is called a lagoon.',
  ])('finds no name in %j', async (text) => {
    expect(await applyPattern(matchNamedTerm, text)).toEqual([]);
  });

  it('does not take the verb after a name for a part of it', async () => {
    const text =
      'A thin blade of steel called the centreboard drops down from the middle of the hull.';

    expect(await applyPattern(matchNamedTerm, text)).not.toContainEqual([
      expect.any(String),
      'centreboard drops',
    ]);
  });

  it('keeps a second alternative that has a name of its own', async () => {
    const text =
      'A wreck can follow the flooding of a hull, known as foundering, or the loss of a mast, also known as dismasting.';
    const matches = await listMatches(matchNamedTerm, text);

    expect(matches[0]?.term).toMatchObject({ text: 'foundering', aliases: [] });
  });

  it('does not ask for the first of several names', async () => {
    const text = 'A barque has three masts on its deck, called the fore, main, and mizzen masts.';

    expect(await applyPattern(matchNamedTerm, text)).toEqual([]);
  });

  it('keeps the main clause that follows a name', async () => {
    const text = 'If there is a loss of grip on the water, called cavitation, the boat slows down.';

    expect(await applyPattern(matchNamedTerm, text)).toEqual([
      ['If there is a loss of grip on the water, called _____, the boat slows down.', 'cavitation'],
    ]);
  });

  it('ignores the first words of a longer name', async () => {
    const text =
      'The crew joined a small society known as the Order of the Eternal Being, which met in port.';

    expect(await applyPattern(matchNamedTerm, text)).toEqual([]);
  });
});
