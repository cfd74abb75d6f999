import { parseBlocks } from '@/features/notes/parse-blocks';

function listRows(text: string) {
  return parseBlocks(text)
    .filter(({ kind }) => kind === 'tableRow')
    .map(({ sentences }) => sentences.map((cell) => text.slice(cell.spanStart, cell.spanEnd)));
}

const ROWS = [
  ['Rig', 'Masts', 'Origin'],
  ['Sloop', '1', 'Bermuda'],
  ['Ketch', '2', 'England'],
  ['Barquentine', '3', 'Europe'],
  ['Junk', '3', 'China'],
];

describe('tables in parseBlocks', () => {
  it('rebuilds rows that were pasted one cell to a line', () => {
    expect(listRows(ROWS.flat().join('\n\t'))).toEqual(ROWS);
  });

  it('does not take an indented list for cells', () => {
    const lines = [
      'Rigs',
      'Sloop',
      'Ketch',
      'Yawl',
      'Topsail schooner',
      'Three-masted barque',
      'Junk',
      'Brig',
      'Cutter',
      'Dhow',
    ];

    expect(listRows(lines.join('\n\t'))).toEqual([]);
  });

  it('reads columns that are lined up with spaces', () => {
    const text = ROWS.map((row) => row.map((cell) => cell.padEnd(14)).join('')).join('\n');

    expect(listRows(text)).toEqual(ROWS);
  });

  it('keeps the empty first cell of a header', () => {
    expect(listRows('Rigs\n\tSloop\tKetch\nMasts\tone\ttwo')[0]).toEqual(['', 'Sloop', 'Ketch']);
  });

  it.each([
    ['a separator', 'Bow -     the front\nStern -   the rear\nBeam -    the width'],
    [
      'a wrapped cell',
      'Bow     the front\nStern   the rear\nBeam    the width of\n        the hull',
    ],
  ])('does not take lined-up text with %s for a table', (_, text) => {
    expect(listRows(text)).toEqual([]);
  });
});
