import { splitSentences } from '@/features/notes/split-sentences';

describe('splitSentences', () => {
  it.each([
    ['spaced initials', 'The crew admired H. W. Tilman for years.'],
    ['a short unit', 'The lake covers 40 sq. miles of moor.'],
    ['a spaced ellipsis', 'The log reads “we drift . . . and wait” twice.'],
    ['an approximate year', 'The cog appeared c. 1150 in Frisia.'],
    ['a shortened name', 'The fleet of Den. was lost in a gale.'],
    ['a company name', 'Hull Works Inc. built the yacht.'],
    ['a shortened opening word', 'Elev. pressure brings calm weather.'],
    ['a shortened adjective', 'Reef the sm. jib first.'],
    ['initials before a name', 'The crew called the U.S. Coast Guard.'],
  ])('does not split at %s', (_, text) => {
    expect(splitSentences(text, 0)).toMatchObject([{ text }]);
  });

  it('does not split at initials that open an emphasis', () => {
    expect(splitSentences('_H.W. Tilman_ sailed south.', 0)).toHaveLength(1);
  });

  it('splits after a short name where a pronoun opens the next sentence', () => {
    expect(splitSentences('We sail to Rio. it lies in the west.', 0)).toHaveLength(2);
  });

  it('splits between initials and a pronoun', () => {
    expect(splitSentences('The yacht was built in the U.S. It sank twice.', 0)).toHaveLength(2);
  });

  it('drops a space before a comma', () => {
    expect(splitSentences('Reef early , reef deep.', 0)).toMatchObject([
      { text: 'Reef early, reef deep.' },
    ]);
  });

  it('splits after a short name that has an article', () => {
    expect(splitSentences('Take a sight of the Sun. sextants measure angles.', 0)).toHaveLength(2);
  });
});
