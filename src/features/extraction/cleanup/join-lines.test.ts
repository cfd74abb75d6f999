import { collectVocabulary, joinLines } from '@/features/extraction/cleanup/join-lines';

it.each([
  ['insu-', 'lin', 'insulin'],
  ['5-', '10 mg', '5-10 mg'],
  ['Anglo-', 'Saxon', 'Anglo-Saxon'],
  ['DNA-', 'binding', 'DNA-binding'],
  ['self-', 'esteem', 'self-esteem'],
  ['x-', 'axis', 'x-axis'],
  ['energy-', 'efficient', 'energy-efficient'],
  ['short-', 'and long-term', 'short- and long-term'],
  ['two', 'words', 'two words'],
  ['细胞的', '能量', '细胞的能量'],
])('joins "%s" and "%s" as "%s"', (line, nextLine, expectedText) => {
  const lines = [line, nextLine];

  expect(joinLines(lines, collectVocabulary([lines]))).toBe(expectedText);
});

it.each(['co-factor', 'cofactor'])('follows the spelling "%s" elsewhere in the source', (word) => {
  const lines = ['co-', 'factor'];

  expect(joinLines(lines, collectVocabulary([lines, [`Zinc is a ${word}.`]]))).toBe(word);
});
