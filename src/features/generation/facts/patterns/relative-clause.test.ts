import { applyPattern } from '@test/generation';

import { matchRelativeClause } from '@/features/generation/facts/patterns/relative-clause';

describe('matchRelativeClause', () => {
  it.each([
    [
      'a clause after "which"',
      'Next comes the halyard, which raises the sail up the mast.',
      'The _____ raises the sail up the mast.',
      'halyard',
    ],
    [
      'a clause after "in which"',
      'One manoeuvre is a gybe, in which the stern passes through the wind.',
      'In a(n) _____, the stern passes through the wind.',
      'gybe',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchRelativeClause, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    [
      'a consequence of the whole sentence',
      'The crew eased the halyard, which makes the sail much fuller.',
    ],
    [
      'a clause about a longer phrase',
      'We found a crack in the deck, which runs from the bow to the cabin.',
    ],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchRelativeClause, text)).toEqual([]);
  });

  it('ends the clause where the main clause resumes', async () => {
    const matches = await applyPattern(
      matchRelativeClause,
      'The keel, which stops the sideways drift of a boat, is heavy.',
    );

    expect(matches).toEqual([['The _____ stops the sideways drift of a boat.', 'keel']]);
  });

  it.each([
    ['an adjective after "be"', 'Rigs can be lateen, where one long yard carries the sail.'],
    ['a location', 'Flares are kept in deck lockers, where a latch is fitted to keep water out.'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchRelativeClause, text)).toEqual([]);
  });

  it('does not say of a whole what the notes say of its wing', async () => {
    const text =
      'The plan pleased the radical wing of the Navy League, which wanted to double the size of the fleet.';

    expect(await applyPattern(matchRelativeClause, text)).toEqual([]);
  });
});
