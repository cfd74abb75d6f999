import { applyPattern } from '@test/generation';

import { matchComparedCell } from '@/features/generation/facts/patterns/compared-cell';

const HEADER = '| | Sloop | Barge |\n|---|---|---|\n';

describe('matchComparedCell', () => {
  it('asks which column a cell is in', async () => {
    expect(await applyPattern(matchComparedCell, `${HEADER}| Keel | yes | no |`)).toEqual([
      ['Which of these matches “Keel: yes”?', 'Sloop'],
      ['Which of these matches “Keel: no”?', 'Barge'],
    ]);
  });

  it('ignores a value that the other column includes', async () => {
    expect(await applyPattern(matchComparedCell, `${HEADER}| Hull | oak | oak or steel |`)).toEqual(
      [['Which of these matches “Hull: oak or steel”?', 'Barge']],
    );
  });

  it.each([
    ['equal values', '| Hull | oak | oak |'],
    ['an empty cell', '| Hull | oak | |'],
    ['an undecided value', '| Hull | oak | varies |'],
    ['a label that is no property', '| Coastal | yes | no |'],
    ['a label that opens a sentence', '| Runs on | wind | diesel |'],
  ])('ignores a row with %s', async (_, row) => {
    expect(await applyPattern(matchComparedCell, HEADER + row)).toEqual([]);
  });
});
