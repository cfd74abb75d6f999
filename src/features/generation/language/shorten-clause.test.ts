import { trimTrailingClause } from '@/features/generation/language/shorten-clause';
import { tagWords } from '@/features/generation/language/tag-words';
import { joinWords } from '@/features/generation/language/word';

const CLAIM = 'holds the tall wooden mast upright against the wind';

function trimPredicate(predicate: string, subjectLength = 8) {
  return joinWords(trimTrailingClause(tagWords(predicate), subjectLength));
}

describe('trimTrailingClause', () => {
  it.each([
    ['a relative clause', ', which can be very strong'],
    ['a participle phrase', ', making the boat much safer'],
    ['a remark after a dash', ' — a hard job in winter'],
  ])('cuts %s from a long clause', (_, ending) => {
    expect(trimPredicate(CLAIM + ending)).toBe(CLAIM);
  });

  it('keeps a clause that resumes with an adverb after an example', () => {
    const predicate = `${CLAIM}, whereas soft ropes, such as hemp, slowly lose their shape`;

    expect(trimPredicate(predicate)).toBe(predicate);
  });

  it('keeps a short clause whole', () => {
    const predicate = `${CLAIM}, which is strong`;

    expect(trimPredicate(predicate, 2)).toBe(predicate);
  });

  it.each([
    [
      'the correction of a denial',
      'is not a rope for raising the sail, but a wire for holding the mast',
    ],
    ['the condition of "only"', 'holds the tall mast only in a calm, when the sails are down'],
    [
      'the verb of a reported claim',
      'shows that the tall mast of the yacht, which is hollow, can bend',
    ],
    [
      'the main clause after "that while"',
      'shows that while the tall mast can bend a little, which is normal, the boom cannot',
    ],
    [
      'the words after an example',
      'leaves a narrow gap that allows small boats, such as dinghies, to pass',
    ],
  ])('keeps %s', (_, predicate) => {
    expect(trimPredicate(predicate)).toBe(predicate);
  });

  it('cuts right after a short object that is a name', () => {
    const predicate =
      'the Merchant Shipping Act, which made every owner paint a load line on the side of each hull';

    expect(joinWords(trimTrailingClause(tagWords(predicate), 4))).toBe('the Merchant Shipping Act');
  });
});
