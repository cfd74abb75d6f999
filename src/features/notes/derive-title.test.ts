import { deriveTitle } from '@/features/notes/derive-title';

describe('deriveTitle', () => {
  it.each([
    [
      'the first heading, without markup',
      '---\ntags: sea\n---\n# 🌊 **Tides**\nThey turn.',
      'Tides',
    ],
    ['the first sentence', 'The Moon pulls the sea. Tides follow.', 'The Moon pulls the sea'],
    ['the first words of a long sentence', 'wave '.repeat(30), `${'wave '.repeat(12).trim()}…`],
    ['a fallback for text without words', '*** ---', 'Untitled notes'],
  ])('returns %s', (_, text, expectedTitle) => {
    expect(deriveTitle(text)).toBe(expectedTitle);
  });
});
