import { parseFirstClause } from '@test/generation';

import { resolveSubjectPronoun } from '@/features/generation/language/resolve-pronoun';
import { joinWords } from '@/features/generation/language/word';

function resolveSentence(previousSentence: string, sentence: string) {
  const clause = resolveSubjectPronoun(
    parseFirstClause(sentence),
    parseFirstClause(previousSentence),
  );
  return clause && joinWords(clause.words);
}

describe('resolveSubjectPronoun', () => {
  it.each([
    ['The keel is a heavy fin.', 'It prevents drift.', 'the keel prevents drift'],
    ['Shrouds are strong wires.', 'They hold the mast.', 'Shrouds hold the mast'],
    ['James Cook was a navigator.', 'He mapped the coast.', 'James Cook mapped the coast'],
  ])('after %j resolves %j', (previousSentence, sentence, expectedText) => {
    expect(resolveSentence(previousSentence, sentence)).toBe(expectedText);
  });

  it.each([
    ['"it" after a person’s act', 'Harrison invented the chronometer.', 'It keeps time at sea.'],
    ['a pronoun of another number', 'The mast has four shrouds.', 'They are made of wire.'],
    ['"he" after two names', 'Nelson defeated Villeneuve.', 'He lost the fleet.'],
    ['a pronoun after a given name', 'The front is called the bow.', 'It cuts the waves.'],
  ])('leaves %s', (_, previousSentence, sentence) => {
    expect(resolveSentence(previousSentence, sentence)).toBeNull();
  });

  it('leaves an "it" that stands for the rest of its own sentence', () => {
    expect(
      resolveSentence('The lookout is a sailor.', 'It is the duty of the mate to keep the log.'),
    ).toBeNull();
  });
});
