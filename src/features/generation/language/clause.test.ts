import { parseWords } from '@test/generation';

import { getSubjectWords, parseClauses } from '@/features/generation/language/clause';
import { joinWords } from '@/features/generation/language/word';

function listSubjects(sentence: string) {
  return parseClauses(parseWords(sentence)).map((clause) => joinWords(getSubjectWords(clause)));
}

describe('parseClauses', () => {
  it.each([
    ['The keel stops drift and the rudder is a blade.', ['The keel', 'the rudder']],
    ['Currents explain why Norway and Iceland are mild.', ['Currents']],
    ['For this reason, ships carry ballast.', ['ships']],
    ['The keel, then, is a fin.', ['The keel']],
    [
      'In a calm, the sails hang loose, whereas in a gale, the hull is pressed down.',
      ['the sails', 'the hull'],
    ],
    [
      'All of the tight gaps between planks and frames are sealed.',
      ['All of the tight gaps between planks and frames'],
    ],
    ['At dawn the wind drops sharply.', ['the wind']],
    ['A year later the ship sank.', ['the ship']],
    ['A final hazard, fog, hides the coast.', ['fog']],
  ])('finds the subjects of %j', (sentence, expectedSubjects) => {
    expect(listSubjects(sentence)).toEqual(expectedSubjects);
  });
});
