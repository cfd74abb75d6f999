import { indexText } from '@test/generation';

import { listSupplementaryTerms } from '@/features/generation/questions/supplementary-terms';
import { createRandomSource } from '@/lib/random';

async function listOptions(text: string, answer: string) {
  const { index, getFact } = await indexText(text);
  const terms = listSupplementaryTerms(getFact(answer), index, createRandomSource(1));
  return terms.map((term) => term.text);
}

describe('listSupplementaryTerms', () => {
  it.each([
    ['the place of an event', 'Grieg was born in Bergen.', 'Bergen', 'Oslo'],
    ['a material', 'The breakwater is made of shale.', 'shale', 'granite'],
    ['a unit, in the plural', 'Depth is measured in fathoms.', 'fathoms', 'joules'],
    [
      'a definition',
      'An embargo is an order that halts all trade with a port.',
      'embargo',
      'tariff',
    ],
    ['a range', 'A fresh breeze is 17 to 21 knots.', '17 to 21', '13 to 17'],
  ])('supplies others of its kind for %s', async (_, text, answer, expectedOption) => {
    expect(await listOptions(text, answer)).toContain(expectedOption);
  });

  it('supplies no year beside the end of a range', async () => {
    expect(await listOptions('The Age of Sail ran from 1571 - 1862.', '1571')).toEqual([]);
  });

  it('puts the nearest places first', async () => {
    expect((await listOptions('Grieg was born in Bergen.', 'Bergen'))[0]).toBe('Oslo');
  });

  it('supplies nothing where the sentence may hold for other places too', async () => {
    expect(await listOptions('Puffins breed in Iceland.', 'Iceland')).toEqual([]);
  });
});
