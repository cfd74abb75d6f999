import { applyPattern, listCandidates, listMatches } from '@test/generation';

import { matchParallelSentence } from '@/features/generation/facts/patterns/parallel-sentence';

const WORD_PAIRS = [
  ['sail', 'vela'],
  ['anchor', 'ancla'],
  ['oar', 'remo'],
  ['wave', 'ola'],
];
const DIETS = 'Gannets eat herring. Otters eat urchins. Walruses eat clams. Manatees eat seagrass.';

function fillTemplate(template: string) {
  return WORD_PAIRS.map(([english, spanish]) =>
    template.replace('EN', english).replace('ES', spanish),
  ).join('\n');
}

describe('matchParallelSentence', () => {
  it.each([
    ['The word ES means EN.', 'The word vela means _____.', 'sail'],
    ['The noun EN in Spanish is ES.', 'The noun sail in Spanish is _____.', 'vela'],
    ['The noun EN is ES in Spanish.', 'The noun sail is _____ in Spanish.', 'vela'],
  ])('asks for the second slot of %j', async (template, prompt, answer) => {
    expect(await applyPattern(matchParallelSentence, fillTemplate(template))).toContainEqual([
      prompt,
      answer,
    ]);
  });

  it('offers the values of the other sentences', async () => {
    const questions = await listCandidates(fillTemplate('The word ES means EN.'), 'mcq');

    expect(new Set(questions[0]?.options)).toEqual(new Set(['Anchor', 'Oar', 'Sail', 'Wave']));
  });

  it('makes no false statement where a thing may have several values', async () => {
    const [match] = await listMatches(matchParallelSentence, DIETS);

    expect(match?.types).toEqual(['mcq']);
  });

  it.each([
    ['three sentences', 'Vela means sail. Ancla means anchor. Remo means oar.'],
    [
      'sentences that share only "is"',
      'Cork is light. Lead is heavy. Tar is sticky. Teak is oily.',
    ],
  ])('ignores %s', async (_, text) => {
    expect(await applyPattern(matchParallelSentence, text)).toEqual([]);
  });

  it('does not take a denial for a value', async () => {
    const text = `${fillTemplate('The noun EN in Spanish is ES.')}\nThe noun mast in Spanish is not masa.`;

    expect(await applyPattern(matchParallelSentence, text)).toHaveLength(WORD_PAIRS.length);
  });
});
