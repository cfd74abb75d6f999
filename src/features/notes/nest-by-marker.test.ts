import { parseBlocks } from '@/features/notes/parse-blocks';

describe('nestByMarker', () => {
  it.each([
    [
      'the bullets of Word',
      '•\tRigs\no\tSloop\n\uF0A7\tOne mast\no\tKetch\n•\tKnots',
      [0, 1, 2, 1, 0],
    ],
    ['bullets between numbered titles', '1. Rigs\n- Sloop\n2. Knots\n- Bowline', [0, 1, 0, 1]],
    ['a remark after the last step', '1. Hoist\n2. Trim\n- Mind the boom', [0, 0, 0]],
    [
      'a title between two numbered lists',
      '1. Hoist\n2. Trim\n- Docking\n1. Slow down',
      [0, 0, 0, 0],
    ],
  ])('finds the levels of %s', (_, text, expectedLevels) => {
    expect(parseBlocks(text).map(({ level }) => level)).toEqual(expectedLevels);
  });
});
