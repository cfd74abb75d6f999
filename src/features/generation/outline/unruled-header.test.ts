import { isUnruledHeader } from '@/features/generation/outline/unruled-header';
import { parseBlocks } from '@/features/notes/parse-blocks';

describe('isUnruledHeader', () => {
  it('finds a second header between rows of names', () => {
    const blocks = parseBlocks(
      'Country\tCapital\tLanguage\nNorway\tOslo\tNorwegian\nSpain\tMadrid\tSpanish\nRiver\tContinent\tMouth\nNile\tAfrica\tMediterranean',
    );

    expect(blocks.map((_, index) => isUnruledHeader(blocks, index))).toEqual([
      true,
      false,
      false,
      true,
      false,
    ]);
  });

  it('takes no row for a header whose neighbour has as many field names', () => {
    const blocks = parseBlocks(
      'Part\tType\tCount\nRib\tBone\t24\nHeart\tOrgan\tOne\nLung\tOrgan\t2',
    );

    expect(isUnruledHeader(blocks, 2)).toBe(false);
  });
});
