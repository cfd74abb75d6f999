import { drawPage, readPageLines } from '@test/draw-page';

import { segmentRecognizedPage, segmentTextLayer } from '@/features/extraction/layout/segment-page';
import type { RecognizedLine, TextFragment } from '@/types/extraction';

const PAGE_SIZE = { width: 600, height: 800 };
const BASE = { text: '10', left: 50, top: 200, width: 10, height: 10 };

function listSegmentTexts(fragments: TextFragment[]) {
  return segmentTextLayer({ ...PAGE_SIZE, fragments }).fragments.map(({ text }) => text);
}

function buildLine(
  text: string,
  lineIndex: number,
  { degrees = 0, confidence = 0.9 } = {},
): RecognizedLine {
  const angle = (degrees * Math.PI) / 180;
  const rotatePoint = (x: number, y: number) => ({
    x: 300 + x * Math.cos(angle) - y * Math.sin(angle),
    y: 400 + x * Math.sin(angle) + y * Math.cos(angle),
  });
  const [right, top] = [text.length * 5, lineIndex * 12];
  return {
    text,
    confidence,
    corners: [
      rotatePoint(0, top),
      rotatePoint(right, top),
      rotatePoint(right, top + 10),
      rotatePoint(0, top + 10),
    ],
  };
}

describe('segmentTextLayer', () => {
  it.each([
    ['a raised digit as an exponent', { text: '9', top: 198 }, '10⁹'],
    ['a lowered digit as a subscript', { text: '2', top: 205 }, '10₂'],
    ['a raised ordinal ending as plain letters', { text: 'th', top: 198 }, '10th'],
  ])('reads %s', (_name, script, expectedText) => {
    expect(listSegmentTexts([BASE, { ...script, left: 60, width: 4, height: 7 }])).toEqual([
      expectedText,
    ]);
  });

  it('reads text with a shadow once', () => {
    expect(listSegmentTexts([BASE, { ...BASE, left: 50.5, top: 200.5 }])).toEqual(['10']);
  });

  it('restores bullets that a symbol font stores as a letter', () => {
    expect(listSegmentTexts(drawPage(['q Igneous', 'q Sedimentary']).fragments)).toEqual([
      '• Igneous',
      '• Sedimentary',
    ]);
  });

  it('leaves a single line that starts with a letter', () => {
    expect(listSegmentTexts(drawPage(['y España']).fragments)).toEqual(['y España']);
  });
});

describe('segmentRecognizedPage', () => {
  it.each([-12, 7, 90, 180])(
    'reads a page that is turned by %d degrees in order',
    async (degrees) => {
      const lines = ['Tides', 'The Moon pulls the oceans towards it and so', 'raises them.']
        .map((text, lineIndex) => buildLine(text, lineIndex, { degrees }))
        .toReversed();

      expect(await readPageLines(segmentRecognizedPage({ ...PAGE_SIZE, lines }))).toEqual([
        'Tides',
        'The Moon pulls the oceans towards it and so raises them.',
      ]);
    },
  );

  it('drops specks and ruled lines', () => {
    const lines = [
      buildLine('Tides', 0),
      buildLine('i,', 1, { confidence: 0.2 }),
      buildLine('|', 2),
    ];

    expect(segmentRecognizedPage({ ...PAGE_SIZE, lines }).fragments).toMatchObject([
      { text: 'Tides' },
    ]);
  });

  it('takes the confidence of the page from its least certain lines', () => {
    const lines = [0.99, 0.4, 0.99].map((confidence, index) =>
      buildLine('Spring tide', index, { confidence }),
    );

    expect(segmentRecognizedPage({ ...PAGE_SIZE, lines }).confidence).toBeCloseTo(0.4);
  });
});
