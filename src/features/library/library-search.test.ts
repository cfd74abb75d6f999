import { addQuestion, addSource, addSubject } from '@test/builders';
import { createTestServices } from '@test/create-test-services';

import { getLibrary } from '@/features/library/library-repository';
import { createLibrarySearch } from '@/features/library/library-search';

async function searchPrompts(prompts: string[], query: string) {
  const services = createTestServices();
  const subject = await addSubject(services);
  const source = await addSource(services, { subjectId: subject.id, title: 'Organelles' });
  for (const [index, prompt] of prompts.entries()) {
    await addQuestion(services, { sourceId: source.id, prompt, answer: 'Golgi', spanStart: index });
  }
  return createLibrarySearch(await getLibrary(services.database))(query);
}

async function listMatchingPrompts(prompts: string[], query: string) {
  const { questions } = await searchPrompts(prompts, query);
  return questions.map((question) => question.prompt);
}

it.each([
  ['another case', 'MEMBRANE', 'The membrane is thin.', ['membrane']],
  ['an unfinished word', 'membr', 'The membrane is thin.', ['membr']],
  ['a missing letter', 'membrne', 'The membrane is thin.', ['membrane']],
  ['two wrong letters', 'fotosynthesis', 'Photosynthesis needs light.', ['Photosynthesis']],
  ['swapped letters', 'lviers', 'Livers store glycogen.', ['Livers']],
  ['a typo in a short word', 'lever', 'The liver stores glycogen.', ['liver']],
  ['words in another order', 'thin membrane', 'The membrane is thin.', ['membrane', 'thin']],
  ['missing accents', 'ecole', 'Une e\u0301cole, deux écoles', ['e\u0301cole', 'école']],
  ['a straight apostrophe', "ohm's", 'State Ohm’s law.', ['Ohm’s']],
  ['a plain digit for a subscript', 'co2', '🌱 ﬁxes CO₂ by day.', ['CO₂']],
  ['symbols of regular expressions', 'c++ (', 'Who designed C++?', ['C++']],
  ['a single letter', 'vitamin a', 'Carrots have vitamin A.', ['vitamin', 'A']],
  ['a script without spaces', '细胞', '线粒体是细胞的动力', ['细胞']],
])('finds and highlights a match for a query with %s', async (_case, query, prompt, expected) => {
  const { questions, findMatches } = await searchPrompts([prompt], query);

  expect(questions).toHaveLength(1);
  expect(findMatches!(prompt).map(({ start, end }) => prompt.slice(start, end))).toEqual(expected);
});

it('leaves a word uncorrected if the library has it', async () => {
  expect(await listMatchingPrompts(['Define mitosis.', 'Define meiosis.'], 'mitosis')).toEqual([
    'Define mitosis.',
  ]);
});

it('does not correct a number', async () => {
  expect(await listMatchingPrompts(['The war ended in 1918.'], '1914')).toEqual([]);
});

it('requires every word of the query', async () => {
  expect(await listMatchingPrompts(['A cell wall', 'A cell membrane'], 'cell wall')).toEqual([
    'A cell wall',
  ]);
});

it('ranks a whole word above part of a word', async () => {
  expect(await listMatchingPrompts(['Define respiration.', 'Define an ion.'], 'ion')).toEqual([
    'Define an ion.',
    'Define respiration.',
  ]);
});

it('finds a question by its answer', async () => {
  expect(await listMatchingPrompts(['What packs proteins?'], 'golgi')).toHaveLength(1);
});

it('finds a source by its misspelt title', async () => {
  expect((await searchPrompts([], 'organeles')).sources).toHaveLength(1);
});

it('returns everything for a blank query', async () => {
  expect(await listMatchingPrompts(['First', 'Second'], '  ')).toEqual(['First', 'Second']);
});
