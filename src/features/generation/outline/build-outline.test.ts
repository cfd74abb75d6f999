import { analyzeText } from '@test/generation';

async function findParentText(notes: string, text: string) {
  const { sentences } = await analyzeText(notes);
  return sentences.find((sentence) => sentence.text === text)?.node.parent?.text;
}

describe('buildOutline', () => {
  it.each([
    [
      'an indented line',
      'Sloop\n\tFast and light\nKetch\n\tSlow and steady',
      'Fast and light',
      'Sloop',
    ],
    [
      'alternating lines',
      'Parts\n\nbow\nthe front end\nstern\nthe rear end\nbeam\nthe greatest width',
      'the rear end',
      'stern',
    ],
    [
      'a lettered outline',
      'I. Rigs\n  A. Sloop\n    1. One mast\n  B. Ketch\nII. Knots\n  A. Bowline',
      'One mast',
      'Sloop',
    ],
    [
      'a slide',
      'Slide 1: Rigs\nA sloop is fast.\nSlide 2: Why reef?\n- Less heel',
      'Less heel',
      'Slide 2: Why reef?',
    ],
    [
      'a second table',
      'Rig\tMasts\tOrigin\nSloop\t1\tBermuda\n\nKnot\tUse\tStrength\nBowline\tloop\thigh',
      'Bowline',
      'Knot Use Strength',
    ],
  ])('finds the parent in %s', async (_, notes, text, expectedParent) => {
    expect(await findParentText(notes, text)).toBe(expectedParent);
  });

  it('leaves out a line that adjoins every page number', async () => {
    const slides = ['Rigs', 'Knots', 'Tides'].map(
      (title, index) => `${title}\nHarbour School\n${index + 1}`,
    );

    const { sentences } = await analyzeText(slides.join('\n\n'));

    expect(sentences.map(({ text }) => text)).toEqual(['Rigs', 'Knots', 'Tides']);
  });
});
