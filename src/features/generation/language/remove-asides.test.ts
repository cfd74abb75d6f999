import { parseWords } from '@test/generation';

import {
  removeConcessions,
  removeInterruption,
} from '@/features/generation/language/remove-asides';
import { joinWords } from '@/features/generation/language/word';

describe('removeConcessions', () => {
  it.each(['Unlike a raft, a yacht has a keel', 'a yacht has a keel, although it may be short'])(
    'shortens %j',
    (sentence) => {
      expect(joinWords(removeConcessions(parseWords(sentence)))).toBe('a yacht has a keel');
    },
  );

  it('drops an apposition before the subject', () => {
    const words = parseWords('Another useful knot, the bowline makes a loop');

    expect(joinWords(removeConcessions(words))).toBe('the bowline makes a loop');
  });

  it.each([
    ['the antecedent of a pronoun', 'Although a raft floats, it has no keel'],
    ['the source of a claim', 'The sea has an edge, according to legend'],
  ])('keeps %s', (_, sentence) => {
    expect(joinWords(removeConcessions(parseWords(sentence)))).toBe(sentence);
  });
});

describe('removeInterruption', () => {
  it.each([
    'The keel, which is made of lead, prevents drift',
    'The keel—a fin of lead—prevents drift',
    'The keel, meaning “ship,” prevents drift',
  ])('shortens %j', (sentence) => {
    expect(joinWords(removeInterruption(parseWords(sentence), 0))).toBe('The keel prevents drift');
  });
});
