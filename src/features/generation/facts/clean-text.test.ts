import { analyzeText } from '@test/generation';

import { isCleanText } from '@/features/generation/facts/clean-text';

async function checkText(text: string): Promise<boolean> {
  const { vocabulary } = await analyzeText(text);
  return isCleanText(text, vocabulary.language);
}

describe('isCleanText', () => {
  it.each([
    ['an unclosed single quote', 'the art ‘of steering a ship'],
    ['a bullet before a sentence', '-spring tides follow a full moon'],
  ])('rejects %s', async (_, text) => {
    expect(await checkText(text)).toBe(false);
  });

  it.each([
    ['a closed single quote', 'the art of ‘steering’ a ship'],
    ['a suffix', '-ward'],
    ['a sentence about a suffix', '-ward means in the direction of'],
  ])('accepts %s', async (_, text) => {
    expect(await checkText(text)).toBe(true);
  });
});
