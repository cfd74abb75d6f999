import { indexText } from '@test/generation';

import { matchKinds } from '@/features/generation/questions/distractor-kind';

const NOTES = `A spring tide is a swell that follows a full moon.

A neap tide is a swell that follows a half moon.

A halyard is a rope that raises a sail.

A rudder is a blade that steers a boat.

A tiller is a lever that turns a blade.

Check the halyard and the tiller before sailing.

Scurvy is a disease that weakens the gums.

Ballast keeps tall yachts upright in gales.

James Cook discovered the Hawaiian islands.

John Harrison invented the marine chronometer.`;

describe('matchKinds', () => {
  it.each([
    ['close', 'terms with one head noun', 'spring tide', 'neap tide'],
    ['close', 'terms that the notes list together', 'halyard', 'tiller'],
    ['close', 'two people', 'James Cook', 'John Harrison'],
    ['loose', 'two defined objects', 'halyard', 'rudder'],
    ['none', 'an object and an illness', 'halyard', 'Scurvy'],
    ['none', 'a person and an object', 'James Cook', 'rudder'],
    ['none', 'a described term and an unrelated one', 'Ballast', 'rudder'],
  ])('is %s for %s', async (expectedMatch, _, answer, option) => {
    const { index, getFact } = await indexText(NOTES);
    const source = getFact(option);

    const kindMatch = matchKinds(
      getFact(answer),
      { term: source.term, fact: source },
      index.vocabulary,
    );

    expect(kindMatch).toBe(expectedMatch);
  });
});
