import { indexText } from '@test/generation';

import {
  hasPersonMismatch,
  type DescribedFact,
} from '@/features/generation/questions/other-descriptions';

const FACT_LIST = `The keel prevents sideways drift.
The rudder steers the boat.
James Cook charts the rocky coast.`;

describe('hasPersonMismatch', () => {
  it.each([
    ['James Cook', true],
    ['rudder', false],
  ])('between a keel and %j is %s', async (term, expected) => {
    const { getFact } = await indexText(FACT_LIST);

    expect(
      hasPersonMismatch(getFact('keel') as DescribedFact, getFact(term) as DescribedFact),
    ).toBe(expected);
  });
});
