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
    ['directly above its rows', '\n'],
    ['above a rule', '\n         -----    -----\n'],
  ])('keeps the empty corner of a lined-up header %s', (_, separator) => {
    const header = 'Rigs\n\n         Sloop    Ketch';
    const rows = 'Masts    one      two\nSails    two      three\nCrew     small    large';

    expect(listRows(header + separator + rows)[0]).toEqual(['', 'Sloop', 'Ketch']);
  });

  it.each([
    ['an empty cell', '| Yawl | two |\n| | masts |'],
    ['rules around it', '+---+---+\n| Gaff | two |\n| ketch | masts |'],
  ])('drops a wrapped row of a drawn table that has %s', (_, wrappedRow) => {
    const text = `+---+---+\n| Rig | Spars |\n+---+---+\n| Sloop | one mast |\n${wrappedRow}\n+---+---+`;

    expect(listRows(text)).toEqual([
      ['Rig', 'Spars'],
      ['Sloop', 'one mast'],
    ]);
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
