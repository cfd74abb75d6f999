import { analyzeText } from '@test/generation';

import { readCard } from '@/features/generation/facts/card';

async function readSecondBack(firstBack: string, secondBack: string) {
  const text = `Which rope raises a sail?\n${firstBack}\n\nWhat is the result?\n${secondBack}`;
  return readCard((await analyzeText(text)).sentences.at(-1)!)?.back;
}

describe('readCard', () => {
  it.each(['-cos t', '>64', 'D-ring'])('keeps the opening of the back %j', async (back) => {
    expect(await readSecondBack('Halyard', back)).toBe(back);
  });

  it('reads no card where ">" could be a sign or a quote marker', async () => {
    expect(await readSecondBack('Halyard', '> 64')).toBeUndefined();
  });

  it('takes ">" for a quote marker where it also opens a worded back', async () => {
    expect(await readSecondBack('> Halyard', '> 64')).toBe('64');
  });
});
