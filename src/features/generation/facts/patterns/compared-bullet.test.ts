import { applyPattern, listMatches } from '@test/generation';

import { matchComparedBullet } from '@/features/generation/facts/patterns/compared-bullet';

function createComparison(sloopPoint: string, bargePoint: string) {
  return `Sloops:\n- high speed\n- no cargo\n- ${sloopPoint}\n\nBarges:\n- low speed\n- carry cargo\n- ${bargePoint}`;
}

describe('matchComparedBullet', () => {
  it.each([
    ['an opposite', 'thin planks', 'thick planks', 'Thin planks'],
    ['a denial', 'have a keel', 'no keel', 'Have a keel'],
    ['another value of its field', 'crew: two', 'crew: five', 'Crew: two'],
  ])(
    'asks about a point that the other list answers with %s',
    async (_, point, otherPoint, quote) => {
      const matches = await applyPattern(matchComparedBullet, createComparison(point, otherPoint));

      expect(matches).toContainEqual([`Which of these matches “${quote}”?`, 'Sloops']);
    },
  );

  it.each([
    ['leaves open', 'flat bottom'],
    ['makes too', 'oak rudder at the stern'],
  ])('ignores a point that the other list %s', async (_, otherPoint) => {
    const matches = await applyPattern(
      matchComparedBullet,
      createComparison('oak rudder', otherPoint),
    );

    expect(matches).not.toContainEqual(['Which of these matches “Oak rudder”?', 'Sloops']);
  });

  it('ignores lists with only one point in common', async () => {
    const text = 'Sloops:\n- high speed\n- one mast\n\nBarges:\n- low speed\n- carry coal';

    expect(await applyPattern(matchComparedBullet, text)).toEqual([]);
  });

  it('asks nothing about a denial that a broader one of the other list includes', async () => {
    const text = `Sloops:\n- high speed\n- small crew\n- do not carry cargo on deck\n\nYawls:\n- low speed\n- large crew\n- do not carry cargo`;

    const clues = (await listMatches(matchComparedBullet, text)).map(({ clue }) => clue);

    expect(clues).toEqual(['high speed', 'small crew', 'low speed', 'large crew']);
  });
});
