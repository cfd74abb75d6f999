import { indexText } from '@test/generation';

import {
  overlapsOnlyAnswer,
  revealsModifier,
  revealsOwnAnswer,
} from '@/features/generation/questions/answer-cues';

const NOTES = `- Anchorage: a bay where ships wait for a berth
- Mooring: a place where a boat is moored
- Voice pipe (speaking tube): a tube for speaking between decks
- Isobar: a line of equal pressure
- Isobath: a line of equal depth that is drawn like an isobar
- Storm sail: a small cloth that is set in a storm
- Mizzen sail: the sail that is set behind the mast
- Storm anchor: a weight that is kept for bad weather`;

describe('revealsOwnAnswer', () => {
  it.each([
    [true, 'another form of the answer', 'Mooring'],
    [true, 'the words of an alias', 'Voice pipe'],
    [false, 'a similar term that has its own definition', 'Isobath'],
    [false, 'one of the answer’s two words', 'Storm sail'],
  ])('is %s for a clue with %s', async (expected, _, answer) => {
    const { index, getFact } = await indexText(NOTES);

    expect(revealsOwnAnswer(getFact(answer), index)).toBe(expected);
  });
});

describe('revealsModifier', () => {
  it.each([
    [true, 'modifier', 'Storm sail'],
    [false, 'head noun', 'Mizzen sail'],
  ])('is %s for a clue with the answer’s %s', async (expected, _, answer) => {
    const { getFact } = await indexText(NOTES);

    expect(revealsModifier(getFact(answer))).toBe(expected);
  });
});

describe('overlapsOnlyAnswer', () => {
  it.each([
    [true, 'lacks', 'Anchorage'],
    [false, 'shares', 'Storm anchor'],
  ])('is %s when the distractor %s the word in the clue', async (expected, _, option) => {
    const { getFact } = await indexText(NOTES);

    expect(overlapsOnlyAnswer(getFact('Storm sail'), [getFact(option).term])).toBe(expected);
  });

  it('counts the noun after "Which"', async () => {
    const { getFact } = await indexText(
      '- Harbour Ordinance: established a scale of mooring fees\n- Pilotage Act: required a licence for every pilot',
    );

    expect(overlapsOnlyAnswer(getFact('Harbour Ordinance'), [getFact('Pilotage Act').term])).toBe(
      true,
    );
  });
});
