import { normalizeLayout } from '@/features/notes/normalize-layout';
import { parseBlocks } from '@/features/notes/parse-blocks';

const FIRST_LINE = 'Tides follow the Moon. Twice a month, when the Sun and';
const CASES = [
  [
    'a running header inside a sentence',
    `${FIRST_LINE}\nthe Moon are in line, the range of the tide is at\n\nTides and Currents   41\n\nits greatest.`,
    'Twice a month, when the Sun and the Moon are in line, the range of the tide is at its greatest.',
  ],
  [
    'a word broken at a line end',
    'A sextant measures the angle of a star above the hori-\nzon at dusk.',
    'A sextant measures the angle of a star above the horizon at dusk.',
  ],
  [
    'a compound broken at its hyphen',
    'Most modern lifeboats are built to be completely self-\nrighting in a swell.',
    'Most modern lifeboats are built to be completely self-righting in a swell.',
  ],
  [
    'a definition block',
    'Definition 2.1 (Leeway).\nThe sideways drift of a boat.',
    'Leeway: The sideways drift of a boat.',
  ],
  ['the notes of a slide', 'Speaker notes: Tides turn.', 'Tides turn.'],
  ['a drawn table', '┌───────┬──────┐\n│ Sloop │ fast │\n└───────┴──────┘', 'fast'],
];

describe('normalizeLayout', () => {
  it.each(CASES)('reads %s', (_, text, expectedSentence) => {
    expect(parseBlocks(text).at(-1)?.sentences.at(-1)?.text).toBe(expectedSentence);
  });

  it.each(CASES)('keeps the length of %s', (_, text) => {
    expect(normalizeLayout(text)).toHaveLength(text.length);
  });
});
