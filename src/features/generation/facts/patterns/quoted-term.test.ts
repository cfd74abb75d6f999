import { applyPattern } from '@test/generation';

import { matchQuotedTerm } from '@/features/generation/facts/patterns/quoted-term';

describe('matchQuotedTerm', () => {
  it('asks for the term without its quotes', async () => {
    expect(
      await applyPattern(
        matchQuotedTerm,
        'A racer must give the “mark room” to a boat on the inside.',
      ),
    ).toEqual([['A racer must give the _____ to a boat on the inside.', 'mark room']]);
  });

  it('ignores reported speech', async () => {
    expect(
      await applyPattern(matchQuotedTerm, 'The skipper shouts “ready about” before a tack.'),
    ).toEqual([]);
  });
});
