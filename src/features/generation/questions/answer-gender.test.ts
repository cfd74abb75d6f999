import { indexText } from '@test/generation';

import { describesWoman } from '@/features/generation/questions/answer-gender';

describe('describesWoman', () => {
  it.each([
    ['Queen Elizabeth', 'Queen Elizabeth was the daughter of a Tudor king.', true],
    ['Sir Francis Drake', 'Sir Francis Drake was knighted by the queen at Deptford.', false],
  ])('for %j in %j is %s', async (name, text, expected) => {
    const { getFact } = await indexText(text);

    expect(describesWoman(getFact(name))).toBe(expected);
  });
});
