import { applyPattern, listMatches } from '@test/generation';

import { matchCountedList } from '@/features/generation/facts/patterns/counted-list';

describe('matchCountedList', () => {
  it('asks about a complete list', async () => {
    const matches = await applyPattern(
      matchCountedList,
      'The three parts of an insect are the head, the thorax and the abdomen.',
    );

    expect(matches).toContainEqual([
      'The three parts of an insect are the head, the thorax and the _____.',
      'abdomen',
    ]);
  });

  it('asks about a list between commas', async () => {
    const matches = await applyPattern(
      matchCountedList,
      'Two sails, the jib and the spinnaker, pull the bow.',
    );

    expect(matches).toEqual([['Two sails, the jib and the _____, pull the bow.', 'spinnaker']]);
  });

  it('ignores a list that may have other members', async () => {
    const matches = await applyPattern(
      matchCountedList,
      'Common insects are ants, bees and wasps.',
    );

    expect(matches).toEqual([]);
  });

  it('ignores the people of an example', async () => {
    const text = 'Two sailors, Ann and Ben, approach a lock.';

    expect(await applyPattern(matchCountedList, text)).toEqual([]);
  });

  it('gives no statement about a list of adjectives', async () => {
    const [match] = await listMatches(
      matchCountedList,
      'There are three types of hulls: flat, round, and inflatable.',
    );

    expect(match?.types).toEqual(['mcq', 'short']);
  });
});
