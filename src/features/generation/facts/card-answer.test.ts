import { removeElaboration } from '@/features/generation/facts/card-answer';

describe('removeElaboration', () => {
  it('drops a relative clause after a brief answer', () => {
    expect(removeElaboration('The keel, which stops the drift')).toBe('The keel');
  });

  it.each([
    'Two things - a sound hull and a rested crew',
    'A scientist, the Norwegian explorer Fridtjof Nansen',
  ])('keeps %j, whose opening only announces the answer', (back) => {
    expect(removeElaboration(back)).toBe(back);
  });
});
