import { applyPattern } from '@test/generation';

import { matchClosingLabel } from '@/features/generation/facts/patterns/closing-label';

describe('matchClosingLabel', () => {
  it('asks for the term after its definition', async () => {
    expect(
      await applyPattern(
        matchClosingLabel,
        '- The sideways drift of a boat that is under sail - Leeway',
      ),
    ).toEqual([['Which term means “the sideways drift of a boat that is under sail”?', 'Leeway']]);
  });

  it('ignores the source of a quotation', async () => {
    expect(
      await applyPattern(
        matchClosingLabel,
        '- A smooth sea never makes a skilled sailor - Proverb',
      ),
    ).toEqual([]);
  });
});
