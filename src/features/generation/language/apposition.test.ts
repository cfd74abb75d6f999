import { parseWords } from '@test/generation';

import { readApposition } from '@/features/generation/language/apposition';
import { joinWords } from '@/features/generation/language/word';

function readAppositionText(sentence: string) {
  const words = parseWords(sentence);
  const apposition = readApposition(
    words,
    words.findIndex(({ tag }) => tag === 'PUNCT'),
  );
  return apposition && joinWords(apposition.words);
}

describe('readApposition', () => {
  it.each([
    ['The keel, a fin under the hull, is heavy.', 'a fin under the hull'],
    ['Masts need shrouds, wires that hold them upright.', 'wires that hold them upright'],
    [
      'Ships carry ballast, which is heavy material stored in the hull.',
      'heavy material stored in the hull',
    ],
    ['Crews learn kedging—moving a boat with its anchor.', 'moving a boat with its anchor'],
    ['Cork is buoyant, meaning that it floats on still water.', 'it floats on still water'],
    [
      'Crews ate hardtack, which is a biscuit made of flour, water, and salt.',
      'a biscuit made of flour, water, and salt',
    ],
  ])('reads %j', (sentence, expectedText) => {
    expect(readAppositionText(sentence)).toBe(expectedText);
  });

  it.each([
    ['a bare noun phrase', 'The keel, a heavy fin, is bolted on.'],
    ['an item of a list', 'Pack a chart, a coil of strong rope, a torch and a knife.'],
    [
      'the last item but one',
      'It took fair winds, the skill of the crew, and the luck of the tide.',
    ],
    ['a second clause', 'The wind drops, the crew of the yacht starts the engine.'],
  ])('rejects %s', (_, sentence) => {
    expect(readAppositionText(sentence)).toBeNull();
  });
});
