import { drawPage, drawWords, readPageLines } from '@test/draw-page';
import fc from 'fast-check';

import { readBlocks } from '@/features/extraction/layout/read-blocks';

function readLines(lines: string[]) {
  return readPageLines(drawPage(lines));
}

describe('paragraphs', () => {
  it('joins wrapped lines and keeps the heading apart', async () => {
    const lines = await readLines([
      'The kidney',
      'Each nephron starts at a cup named after',
      'William Bowman, who described it.',
    ]);

    expect(lines).toEqual([
      'The kidney',
      'Each nephron starts at a cup named after William Bowman, who described it.',
    ]);
  });

  it('starts a paragraph at an indented line', async () => {
    const lines = await readLines([
      'Arteries carry blood away from the heart.',
      '   Veins bring it back under low pressure.',
    ]);

    expect(lines).toHaveLength(2);
  });

  it.each([
    [
      'facts without full stops',
      ['Lisbon is the capital of Portugal', 'Berlin is the capital of Germany'],
    ],
    [
      'lowercase labels',
      ['xylem: carries water from the roots', 'phloem: carries sugar from the leaves'],
    ],
  ])('keeps %s on their own lines', async (_name, notes) => {
    expect(await readLines(notes)).toEqual(notes);
  });
});

describe('lists', () => {
  it('joins the wrapped lines of an item', async () => {
    const lines = await readLines([
      '▪ Enzymes stop working above about',
      '  45 degrees in most animals',
      '▪ Cold only slows them',
    ]);

    expect(lines).toEqual([
      '• Enzymes stop working above about 45 degrees in most animals',
      '• Cold only slows them',
    ]);
  });

  it('indents nested items', async () => {
    const lines = await readLines(['1.   Cortex', '     - Capsules', '2.   Medulla']);

    expect(lines).toEqual(['1. Cortex', '  • Capsules', '2. Medulla']);
  });
});

describe('columns', () => {
  const COLUMNS = [
    'Rivers erode their banks.   load when the water slows',
    'They carry the sediment     down near the coast. This',
    'downstream and drop their   is how a delta is built.',
  ];
  const COLUMN_TEXT =
    'Rivers erode their banks. They carry the sediment downstream and drop their load when the water slows down near the coast. This is how a delta is built.';

  it('reads the left column before the right one', async () => {
    expect(await readLines(COLUMNS)).toEqual([COLUMN_TEXT]);
  });

  it('reads a heading over full-width text after both columns', async () => {
    const wideLine = 'Waves wear cliffs away and leave arches and stacks.';

    expect(await readLines([...COLUMNS, '', 'Coasts', wideLine])).toEqual([
      COLUMN_TEXT,
      'Coasts',
      wideLine,
    ]);
  });

  it('reads two lists on a slide one after the other', async () => {
    const lines = await readLines(['• Cheap      • Noisy', '• Clean      • Unreliable']);

    expect(lines).toEqual(['• Cheap', '• Clean', '• Noisy', '• Unreliable']);
  });

  it('keeps a sentence whole that flows around a sidebar', async () => {
    const lines = await readLines([
      'Glaciers move slowly. They    Ice covers a tenth',
      'grind the rock below them     of all the land.',
      'into a fine flour that colours the meltwater.',
    ]);

    expect(lines).toEqual([
      'Glaciers move slowly. They grind the rock below them into a fine flour that colours the meltwater.',
      'Ice covers a tenth of all the land.',
    ]);
  });
});

describe('tables', () => {
  it('reads a vocabulary list across', async () => {
    const lines = await readLines([
      'la maison est grande     the house is very big',
      'le chat dort souvent     the cat often sleeps',
    ]);

    expect(lines).toEqual([
      'la maison est grande | the house is very big',
      'le chat dort souvent | the cat often sleeps',
    ]);
  });

  it('joins the lines of a wrapped cell', async () => {
    const lines = await readLines([
      'Insulin      Pancreas    Lowers the level of',
      '                         glucose in the blood',
      'Thyroxine    Thyroid     Sets metabolic rate',
    ]);

    expect(lines).toEqual([
      'Insulin | Pancreas | Lowers the level of glucose in the blood',
      'Thyroxine | Thyroid | Sets metabolic rate',
    ]);
  });

  it('pairs a vertically centred label with its whole cell', async () => {
    const lines = await readLines([
      '             Water moves through',
      'Osmosis      a membrane towards',
      '             the stronger solution',
      '',
      'Diffusion    Particles spread out',
    ]);

    expect(lines).toEqual([
      'Osmosis | Water moves through a membrane towards the stronger solution',
      'Diffusion | Particles spread out',
    ]);
  });
});

it('writes a stacked fraction on one line', async () => {
  const fragments = [
    ...drawWords(['    v − u'], 193),
    ...drawWords(['a ='], 200),
    ...drawWords(['      t'], 207),
  ];

  expect(await readPageLines({ ...drawPage([]), fragments })).toEqual(['a = (v − u)/t']);
});

it('returns each segment exactly once, whatever the layout', () => {
  const box = fc.record({
    left: fc.nat(500),
    top: fc.nat(200),
    width: fc.nat(150),
    height: fc.integer({ min: 6, max: 20 }),
    suffix: fc.constantFrom('', '-long-enough-to-be-prose.'),
  });

  fc.assert(
    fc.property(fc.array(box, { maxLength: 40, size: 'max' }), (boxes) => {
      const segments = boxes.map(({ suffix, ...rest }, index) => ({
        ...rest,
        text: `word${index}${suffix}`,
      }));

      const words = readBlocks(segments)
        .flatMap((block) => (block.kind === 'tableRow' ? block.cells.flat() : block.lines))
        .flatMap((line) => line.split(' '));

      expect(words.sort()).toEqual(segments.map(({ text }) => text).sort());
    }),
    { seed: 1, numRuns: 300 },
  );
});
