import { buildExcerpt } from '@/features/notes/build-excerpt';

function buildExcerptOf(passage: string, pageText: string) {
  const spanStart = pageText.indexOf(passage);
  return buildExcerpt(pageText, { spanStart, spanEnd: spanStart + passage.length });
}

describe('buildExcerpt', () => {
  it('adds one sentence on each side', () => {
    expect(buildExcerptOf('Four.', 'One. Two. Three. Four. Five. Six. Seven.')).toEqual({
      before: 'Three. ',
      highlight: 'Four.',
      after: ' Five.',
    });
  });

  it('highlights only the span within its sentence', () => {
    expect(buildExcerptOf('Moon', 'The **Moon** pulls the sea.')).toEqual({
      before: 'The ',
      highlight: 'Moon',
      after: ' pulls the sea.',
    });
  });

  it.each([
    [
      'headings and bullets',
      '## Tides\n- *Neap*: weak\n- Spring: strong',
      'Tides\nNeap: weak\nSpring: strong',
    ],
    ['a table', '| Tide | Range |\n|---|---|\n| Neap | small |', 'Range\nNeap – small'],
    ['a formula', 'Neap tides follow $h_{min}$.', 'Neap tides follow (formula).'],
  ])('reads %s as plain text', (_, pageText, expectedText) => {
    const { before, highlight, after } = buildExcerptOf('Neap', pageText);

    expect(before + highlight + after).toBe(expectedText);
  });

  it('shortens the context in text without sentences', () => {
    const { before, after } = buildExcerptOf(
      'Moon',
      `${'sea '.repeat(500)}Moon${' sea'.repeat(500)}`,
    );

    expect((before + after).length).toBeLessThan(350);
  });
});
