import { applyPattern } from '@test/generation';

import { matchLabelledValue } from '@/features/generation/facts/patterns/labelled-value';

const PAIRS = '  - Sloop = 1\n  - Ketch = 2\n  - Barque = 3';

describe('matchLabelledValue', () => {
  it('asks for a number under a title that says what it counts', async () => {
    expect(await applyPattern(matchLabelledValue, `## Masts\n${PAIRS}`)).toContainEqual([
      'What goes with “Ketch”?',
      '2',
    ]);
  });

  it('ignores bare numbers under a sentence', async () => {
    const text = `- Rigs differ in many ways. The number of masts that each usually carries is fixed.\n${PAIRS}`;

    expect(await applyPattern(matchLabelledValue, text)).toEqual([]);
  });

  it.each([
    [
      'numbers whose measure no title names',
      'Boats differ.\n\n## Fleet\n- Sloop = 30%\n- Ketch = 20%\n- Barque = 5%',
    ],
    ['ranges', '- Depth 5 - 100 m\n- Speed 1 - 40 knots\n- Length 2 - 90 m'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchLabelledValue, text)).toEqual([]);
  });

  it('asks for a number in a later section whose title names the measure', async () => {
    const text =
      'Boats differ.\n\n## Speed limits\n- Harbour = 5 knots\n- Canal = 4 knots\n- Estuary = 8 knots';

    expect(await applyPattern(matchLabelledValue, text)).toContainEqual([
      'What goes with “Canal”?',
      '4 knots',
    ]);
  });
});
