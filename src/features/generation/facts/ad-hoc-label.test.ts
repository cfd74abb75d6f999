import { analyzeText } from '@test/generation';

import { getAdHocLabelPenalty } from '@/features/generation/facts/ad-hoc-label';
import { extractFacts } from '@/features/generation/facts/extract-facts';

async function getPenalty(text: string) {
  const { sentences, vocabulary } = await analyzeText(`# Sailing\nWe met on Monday.\n${text}`);
  const [fact] = sentences
    .flatMap((sentence) => extractFacts(sentence, vocabulary, sentences.length))
    .filter(({ isRemark }) => isRemark);
  return getAdHocLabelPenalty(fact!, vocabulary);
}

const ENTRIES = '- Reach: the wind comes from the side\n- Run: the wind comes from behind';

describe('getAdHocLabelPenalty', () => {
  it.each([
    ['a list whose title names a family', `## Points of sail\n${ENTRIES}`],
    ['a heading that is the subject of its bullet', '## Ballast\n- Keeps the boat upright'],
    ['a dictionary word in bold', '## The crossing\n- **Reach**: the wind comes from the side'],
  ])('is zero for %s', async (_, text) => {
    expect(await getPenalty(text)).toBe(0);
  });

  it.each([
    ['a list under a story', `## The crossing\n${ENTRIES}`],
    [
      'a heading that only titles a section',
      '## Early life\n- Hard childhood in a poor fishing village',
    ],
  ])('is positive for %s', async (_, text) => {
    expect(await getPenalty(text)).toBeGreaterThan(0);
  });
});
