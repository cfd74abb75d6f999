import { parseFirstClause } from '@test/generation';

import { readDefinition } from '@/features/generation/facts/definition';
import { joinWords } from '@/features/generation/language/word';

function readDefinitionText(sentence: string) {
  const definition = readDefinition(parseFirstClause(sentence));
  return definition && joinWords(definition);
}

describe('readDefinition', () => {
  it.each([
    ['Draught refers to hull depth.', 'hull depth'],
    ['A berth is where a ship is tied up.', 'where a ship is tied up'],
    ['A spar is any pole that supports a sail.', 'any pole that supports a sail'],
    ['Canvas is a tightly woven cloth used for sails.', 'a tightly woven cloth used for sails'],
    [
      'A refit is the inspection, repair, and renewal of a ship.',
      'the inspection, repair, and renewal of a ship',
    ],
    [
      'A cleat is a metal horn for mooring ropes and is found on deck.',
      'a metal horn for mooring ropes',
    ],
    ['Flotsam is anything that floats from a wreck.', 'anything that floats from a wreck'],
    [
      'A bowline is an example of a knot that makes a fixed loop.',
      'a knot that makes a fixed loop',
    ],
  ])('reads %j', (sentence, expectedText) => {
    expect(readDefinitionText(sentence)).toBe(expectedText);
  });

  it.each([
    ['a bare class', 'A sloop is a boat.'],
    ['an opinion', 'A sloop is a great boat for a beginner.'],
    ['a relation', 'Drag is proportional to the square of the speed.'],
    ['a consequence', 'A red sky means that rain is coming.'],
    ['a denied meaning', 'Draught never refers to the width of a hull.'],
  ])('rejects %s', (_, sentence) => {
    expect(readDefinitionText(sentence)).toBeNull();
  });
});
