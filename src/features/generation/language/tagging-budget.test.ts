import { range } from 'es-toolkit';

import { selectSentencesToTag } from '@/features/generation/language/tagging-budget';

function repeatSentence(text: string, count: number) {
  return range(count).map(() => ({ text }));
}

describe('selectSentencesToTag', () => {
  it('selects every sentence of short notes', () => {
    const sentences = repeatSentence('A ketch is a boat with two masts.', 120);

    expect(selectSentencesToTag(sentences).size).toBe(120);
  });

  it('selects the definition among the many sentences of long notes', () => {
    const definition = { text: 'A ketch is a boat with two masts.' };
    const sentences = [
      ...repeatSentence('The crew sailed on through the night.', 1000),
      definition,
    ];

    expect(selectSentencesToTag(sentences).has(definition)).toBe(true);
  });
});
