import { indexText, listCandidates } from '@test/generation';

import { buildDescriptionChoice } from '@/features/generation/questions/description-choice';

const GLOSSARY = `Leeway: the sideways drift of a boat under sail
Bosun: the officer who looks after the deck and its gear
Oakum: the loose fibre that seals the seams of a hull
Doldrums: a belt of calm weather close to the equator
`;

const FACT_LIST = `Gannets dive for fish.
The keel prevents sideways drift.
Scurvy weakens the gums.
Tar preserves the rigging.
`;

async function buildQuestion(text: string, term: string) {
  const { index, getFact } = await indexText(text);
  return buildDescriptionChoice(getFact(term), index)?.question;
}

describe('buildDescriptionChoice', () => {
  it('shows the term and asks for its definition', async () => {
    expect(await buildQuestion(GLOSSARY, 'Leeway')).toMatchObject({
      prompt: 'What is meant by “leeway”?',
      answer: 'The sideways drift of a boat under sail',
    });
  });

  it('names the term that a wrong option describes', async () => {
    expect((await buildQuestion(GLOSSARY, 'Leeway'))?.optionExplanations).toContainEqual({
      option: 'The loose fibre that seals the seams of a hull',
      explanation: 'Your choice describes “oakum”.',
    });
  });

  it.each([
    ['the definition of a broader term', 'Drift: the movement of a boat off its course'],
    ['a definition with a misspelt word', 'Heel: the lean of a boat in a strnog breeze'],
    ['a much shorter definition', 'Yaw: a turn of a bow'],
  ])('does not offer %s', async (_, line) => {
    const question = await buildQuestion(GLOSSARY + line, 'Leeway');

    expect(question?.options.join().toLowerCase()).not.toContain(line.split(': ')[1]);
  });

  it('makes no question where only the answer repeats a word of the term', async () => {
    const text = `${GLOSSARY}Anchor watch: the crew who stay awake while at anchor`;

    expect(await buildQuestion(text, 'Anchor watch')).toBeUndefined();
  });

  it('replaces terms of different kinds as the options', async () => {
    const questions = await listCandidates(GLOSSARY, 'mcq');

    expect(questions.map(({ prompt }) => prompt)).toContain('What is meant by “bosun”?');
  });

  it('offers the predicates of a list of facts in the number of its subject', async () => {
    expect((await buildQuestion(FACT_LIST, 'Gannets'))?.options.sort()).toEqual([
      'Dive for fish',
      'Preserve the rigging',
      'Prevent sideways drift',
      'Weaken the gums',
    ]);
  });

  it('does not offer a trait that another animal is likely to share', async () => {
    const question = await buildQuestion(`${FACT_LIST}Puffins lay one egg.`, 'Gannets');

    expect(question?.options).not.toContain('Lay one egg');
  });

  it('is not built where the right option is much the longest', async () => {
    const line =
      'Fetch: the length of open water over which a steady wind has blown before it reaches a coast';

    expect(await buildQuestion(GLOSSARY + line, 'Fetch')).toBeUndefined();
  });

  it('offers what only another member of the category is known for', async () => {
    const text = [
      'Japan is made up of islands.',
      'Russia spans eleven time zones.',
      'Canada has the longest coastline.',
      'Brazil is the largest country in South America.',
      'Iceland has many volcanoes.',
    ].join('\n');

    expect((await buildQuestion(text, 'Japan'))?.options.sort()).toEqual([
      'Has the longest coastline',
      'Is made up of islands',
      'Is the largest country in South America',
      'Spans eleven time zones',
    ]);
  });

  it('is a reserve where an option could not be said of such a subject', async () => {
    const { index, getFact } = await indexText(FACT_LIST);

    expect(buildDescriptionChoice(getFact('Gannets'), index)?.isReserve).toBe(true);
  });

  it('words the options for a singular name that ends in "s"', async () => {
    const question = await buildQuestion(`${FACT_LIST}Michaelmas is in September.`, 'Michaelmas');

    expect(question?.options).toContain('Weakens the gums');
  });
});
