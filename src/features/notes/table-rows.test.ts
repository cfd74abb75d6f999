import { parseBlocks } from '@/features/notes/parse-blocks';
import { isCsv } from '@/features/notes/table-rows';

const CSV = `front,back
Halyard,A rope that raises a sail
"Which sail, if any, is set first?",The main
Tack,"A turn called ""going about"""`;

describe('table rows', () => {
  it('reads the cells of a comma-separated export', () => {
    const rows = parseBlocks(CSV).map(({ sentences }) => sentences.map(({ text }) => text));

    expect(rows.slice(2)).toEqual([
      ['Which sail, if any, is set first?', 'The main'],
      ['Tack', 'A turn called "going about"'],
    ]);
  });

  it('locates a quoted cell in the page', () => {
    const [cell] = parseBlocks(CSV)[2]!.sentences;

    expect(CSV.slice(cell!.spanStart, cell!.spanEnd)).toBe(cell!.text);
  });

  it.each([
    ['prose', 'Ropes stretch, fray and rot.\n'],
    ['thousands', 'The ship carried 1,200 tonnes.\n'],
  ])('does not take the commas of %s for separators', (_, line) => {
    expect(isCsv(line.repeat(5))).toBe(false);
  });

  it('reads the cells of a semicolon-separated export', () => {
    const [row] = parseBlocks('Halyard;A rope, often of wire\nCleat;A fitting\nBoom;A spar');

    expect(row?.sentences.map(({ text }) => text)).toEqual(['Halyard', 'A rope, often of wire']);
  });

  it('reads cells with no space around their bar', () => {
    expect(parseBlocks('1805|Trafalgar')[0]?.sentences).toHaveLength(2);
  });
});
