import { indexText } from '@test/generation';

import { isStatedKindOrAlias } from '@/features/generation/questions/stated-relations';
import { createTerm } from '@/features/generation/terms/create-term';

const NOTES =
  'The hull is sealed with a tarred fibre called oakum. A brass screw holds each plank.';

describe('isStatedKindOrAlias', () => {
  it.each([
    ['tarred fibre', true],
    ['brass screw', false],
  ])('for %j and "oakum" is %s', async (text, expected) => {
    const { index, getFact } = await indexText(NOTES);
    const term = createTerm(text, index.vocabulary);

    expect(isStatedKindOrAlias(term, getFact('oakum'), index.vocabulary)).toBe(expected);
  });
});
