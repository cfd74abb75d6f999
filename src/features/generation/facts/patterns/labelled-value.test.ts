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
});
