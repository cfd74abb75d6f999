import { applyPattern } from '@test/generation';

import { matchClosedList } from '@/features/generation/facts/patterns/closed-list';

describe('matchClosedList', () => {
  it.each([
    [
      'a counted list',
      'There are three kinds of rig:\n- sloop\n- ketch\n- yawl',
      'Three kinds of rig: sloop, ketch and _____.',
      'yawl',
    ],
    [
      'the kinds of a thing',
      '## Types of rig\n- Sloop\n- Ketch\n- Yawl',
      'Types of rig: Sloop, Ketch and _____.',
      'Yawl',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchClosedList, text)).toContainEqual([prompt, answer]);
  });

  it.each([
    ['an open list', '## Some types of rig\n- Sloop\n- Ketch\n- Yawl'],
    ['a list with another count', 'Five famous rigs:\n- Sloop\n- Ketch\n- Yawl'],
    ['some of many parts', 'Parts of a boat:\n- Hull\n- Mast\n- Keel'],
    ['a number that is no count', 'Signs of force 3 wind:\n- Ripples\n- Foam\n- Spray'],
    ['a task with other answers', '## Name three rigs for yachts\n- Sloop\n- Ketch\n- Yawl'],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchClosedList, text)).toEqual([]);
  });

  it('ignores numbered stages, whose order is asked instead', async () => {
    const text = '## Stages of a launch\n1. Rigging\n2. Floating\n3. Boarding';

    expect(await applyPattern(matchClosedList, text)).toEqual([]);
  });
});
