import { analyzeText } from '@test/generation';

import { tagWords } from '@/features/generation/language/tag-words';
import { createTermFromWords } from '@/features/generation/terms/create-term';
import { matchNumber } from '@/features/generation/terms/inflect-term';

async function inflectPhrase(phrase: string, modelPhrase: string, notes = '') {
  const { vocabulary } = await analyzeText(notes);
  const term = createTermFromWords(tagWords(phrase), vocabulary);
  const model = createTermFromWords(tagWords(modelPhrase), vocabulary);
  return matchNumber(term, model, vocabulary).text;
}

describe('matchNumber', () => {
  it.each([
    ['a neap tide', 'neap tides'],
    ['an estuary', 'estuaries'],
    ['a winch', 'winches'],
  ])('makes %j plural', async (phrase, expectedText) => {
    expect(await inflectPhrase(phrase, 'sails')).toBe(expectedText);
  });

  it.each([
    ['ballast', 'ballast'],
    ['a point of sail', 'point of sail'],
    ['a helmsman', 'helmsman'],
    ['a shelf', 'shelf'],
    ['a vitamin C', 'vitamin C'],
  ])('leaves %j singular', async (phrase, expectedText) => {
    expect(await inflectPhrase(phrase, 'sails')).toBe(expectedText);
  });

  it.each([
    ['a rare noun', 'Halyards', '', 'Halyard'],
    ['a common noun that the notes use so', 'leaves', 'A leaf can leave a mark.', 'leaf'],
  ])('makes %s singular', async (_, phrase, notes, expectedText) => {
    expect(await inflectPhrase(phrase, 'a sail', notes)).toBe(expectedText);
  });

  it('leaves a common noun plural where the notes have no singular', async () => {
    expect(await inflectPhrase('resources', 'a sail')).toBe('resources');
  });

  it('leaves a fixed compound that only looks plural', async () => {
    expect(await inflectPhrase('the vena cava', 'the aorta')).toBe('vena cava');
  });
});
