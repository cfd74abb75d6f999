import { range } from 'es-toolkit';
import fc from 'fast-check';

import { parsePage } from '@/features/generation/analyze-notes';
import {
  MAX_PASSAGE_LENGTH,
  splitIntoPassages,
} from '@/features/generation/on-device/model-passages';

function listPassageTexts(text: string) {
  return splitIntoPassages(parsePage({ pageIndex: 0, text })).map((passage) => passage.text);
}

it('keeps headings, lists and tables on their own lines, without markup', () => {
  const notes =
    '# Clouds\n\n- **Cirrus**\n  - Made of ice\n\n| Cloud | Level |\n|---|---|\n| Stratus | Low |';

  expect(listPassageTexts(notes)).toEqual([
    'Clouds\n- Cirrus\n  - Made of ice\nCloud | Level\nStratus | Low',
  ]);
});

it('splits a long paragraph between sentences and loses none', () => {
  const notes = range(100)
    .map((index) => `Station ${index} reports the rainfall every hour.`)
    .join(' ');

  const texts = listPassageTexts(notes);

  expect(texts).toHaveLength(3);
  expect(texts.join(' ')).toBe(notes);
});

it('never exceeds the passage length', () => {
  const sentence = fc
    .tuple(fc.integer({ min: 1, max: 400 }), fc.constantFrom('. ', '.\n\n', '\n- ', '\n# '))
    .map(([wordCount, ending]) => `Rain${' rain'.repeat(wordCount)}${ending}`);

  fc.assert(
    fc.property(fc.array(sentence), (sentences) => {
      for (const text of listPassageTexts(sentences.join(''))) {
        expect(text.length).toBeLessThanOrEqual(MAX_PASSAGE_LENGTH);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
