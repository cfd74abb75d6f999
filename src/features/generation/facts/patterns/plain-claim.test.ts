import { applyPattern, listMatches } from '@test/generation';

import { matchPlainClaim } from '@/features/generation/facts/patterns/plain-claim';

async function listReversals(text: string) {
  const matches = await listMatches(matchPlainClaim, text);
  return matches.map(({ claim }) => claim?.reversal?.text ?? null);
}

describe('matchPlainClaim', () => {
  it.each([
    ['a copula', 'A ketch is rigged with two masts.', 'A ketch is not rigged with two masts.'],
    ['a singular verb', 'A keel steadies the hull.', 'A keel does not steady the hull.'],
    ['a plural verb', 'Fenders protect the hull.', 'Fenders do not protect the hull.'],
  ])('negates %s', async (_, text, expectedStatement) => {
    expect(await listReversals(text)).toEqual([expectedStatement]);
  });

  it.each([
    ['a negation', 'A raft does not have a keel.'],
    ['a hedge', 'Fenders protect most hulls.'],
    ['two claims', 'Fenders protect the hull and cushion the quay.'],
    ['a claim with "without"', 'Rafts float without a keel.'],
  ])('never changes %s', async (_, text) => {
    expect(await listReversals(text)).toEqual([null]);
  });

  it.each([
    ['an event', 'The ketch reached the harbour.'],
    ['a subject that the question would not show', 'This does not need a keel.'],
  ])('ignores %s', async (_, text) => {
    expect(await listReversals(text)).toEqual([]);
  });

  it.each([
    ['a claim that is true only of its label', '- Keel fatigue: a keel develops cracks'],
    ['a setting', '- Deckhands can open the logbook (yes/no)'],
    ['an emphatic reply', 'A keel does prevent the sideways drift of a boat.'],
  ])('asks nothing about %s', async (_, text) => {
    expect(await applyPattern(matchPlainClaim, text)).toEqual([]);
  });
});
