import { indexText } from '@test/generation';

import { swapTerm } from '@/features/generation/questions/swap-term';

// Sentences that depend on each other keep a text from counting as a list of facts.
const FILLER = 'It matters. This is why. They all agree on that. These come next. ';
const HAWSER = 'A hawser is a thick braided rope that moors a large cargo ship to the stone quay. ';

async function getSwap(text: string, answer: string) {
  const { index, getFact } = await indexText(text);
  const fact = getFact(answer);
  return swapTerm(fact, fact.frame!, index);
}

describe('swapTerm', () => {
  it('inserts a term that the notes define differently', async () => {
    const text = `${HAWSER}${FILLER}A fender is a soft cushion that protects the paint from knocks.`;

    expect((await getSwap(text, 'hawser'))?.distractor.term.text).toBe('fender');
  });

  it('does not insert a term whose definition shares several words', async () => {
    const text = `${HAWSER}${FILLER}A fender is a braided cushion that protects a ship from knocks.`;

    expect(await getSwap(text, 'hawser')).toBeNull();
  });

  it('does not insert a term where a list of facts does not contradict the result', async () => {
    const text = 'Gannets dive for fish.\nPuffins nest in burrows.\nTerns migrate to Antarctica.';

    expect(await getSwap(text, 'Gannets')).toBeNull();
  });

  it('inserts no term whose definition rewords the opening of the clue', async () => {
    const text = `A hawser is a rope that moors a large cargo ship to the stone quay. ${FILLER}A warp is a long hauling rope that moves a boat along a canal.`;

    expect(await getSwap(text, 'hawser')).toBeNull();
  });
});
