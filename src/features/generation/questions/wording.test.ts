import { analyzeText } from '@test/generation';

import { matchCase } from '@/features/generation/questions/wording';
import { createTerm } from '@/features/generation/terms/create-term';

describe('matchCase', () => {
  it.each([
    ['uppercases a term beside a word in capitals', 'rudder', 'BALLAST', 'RUDDER'],
    ['keeps the capital of a symbol', 'Zn-coated steel', 'bronze', 'Zn-coated steel'],
  ])('%s', async (_, text, modelText, expected) => {
    const { vocabulary } = await analyzeText('The hull is made of steel and the deck is of wood.');

    expect(matchCase(createTerm(text, vocabulary), createTerm(modelText, vocabulary))).toBe(
      expected,
    );
  });
});
