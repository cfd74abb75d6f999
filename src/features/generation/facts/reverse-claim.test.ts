import { parseFirstClause } from '@test/generation';

import { reverseClaim } from '@/features/generation/facts/false-statement';

function reverseSentence(sentence: string) {
  const { words, verbIndex } = parseFirstClause(sentence);
  return reverseClaim(words, verbIndex)?.text;
}

describe('reverseClaim', () => {
  it('fits the article to the new word', () => {
    expect(reverseSentence('Salt causes an increase in density.')).toBe(
      'Salt causes a decrease in density.',
    );
  });

  it('leaves a part that comes with its opposite', () => {
    expect(reverseSentence('A battery has a positive terminal.')).toBeUndefined();
  });

  it('leaves a word that only bounds a count', () => {
    expect(reverseSentence('Varnish hardens after two days.')).toBeUndefined();
  });
});
