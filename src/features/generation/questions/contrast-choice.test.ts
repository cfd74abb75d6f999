import { indexText } from '@test/generation';

import { buildContrastChoice } from '@/features/generation/questions/contrast-choice';

const PAIR = `Flood tide: the period in which the sea climbs up the shore
Ebb tide: the hours when water drains back from a beach`;

async function listOptions(text: string, answer: string) {
  const { index, getFact } = await indexText(text);
  return buildContrastChoice(getFact(answer), index)?.question.options.sort();
}

describe('buildContrastChoice', () => {
  it('offers a pair with "both" and "neither"', async () => {
    expect(await listOptions(PAIR, 'Flood tide')).toEqual([
      'Both ebb tide and flood tide',
      'Ebb tide',
      'Flood tide',
      'Neither ebb tide nor flood tide',
    ]);
  });

  it('offers a trio with "none of these"', async () => {
    const text = `${PAIR}\nSlack tide: the short pause with no current in either direction`;

    expect(await listOptions(text, 'Flood tide')).toEqual([
      'Ebb tide',
      'Flood tide',
      'None of these',
      'Slack tide',
    ]);
  });

  it('does not pair terms of different kinds', async () => {
    const text =
      'A halyard is a rope that hoists a sail up the mast. Nansen was an explorer who crossed Greenland on skis.';

    expect(await listOptions(text, 'halyard')).toBeUndefined();
  });
});
