import { drawPage } from '@test/draw-page';

import { hasUsableText } from '@/features/extraction/pipeline/text-layer-quality';

it('accepts a page with a sentence', () => {
  expect(hasUsableText(drawPage(['Acids release hydrogen ions.']))).toBe(true);
});

it.each([
  ['no text', drawPage([])],
  ['only the stamp of a scanner app', drawPage([], { footer: 'Scanned with a mobile scanner' })],
  ['the symbols of an unmapped font', drawPage(['!"#$% &\'()* +,-#$ !%&"( )*+,- #$%&'])],
])('rejects a page with %s', (_name, page) => {
  expect(hasUsableText(page)).toBe(false);
});

it('accepts a blank page with a running header after a text page', () => {
  const page = drawPage([], { header: 'Chapter 2: Acids and bases' });

  expect(hasUsableText(page, { followsTextPage: true })).toBe(true);
});
