import { listCandidates } from '@test/generation';

const STATEMENT = 'A young eel is called a tadpole';

describe('isDisputed', () => {
  it('lets an asserted statement be asked', async () => {
    expect(await listCandidates(`${STATEMENT}. False starts are common.`, 'short')).toHaveLength(1);
  });

  it.each([
    ['a numbered quiz item', `Q3: ${STATEMENT}.\n**Answer: False**`],
    ['a verdict on the next line', `1. ${STATEMENT}\n\nAnswer: False`],
    ['a verdict in the next sentence', `${STATEMENT}. False, as any angler knows.`],
    ['a verdict in brackets', `${STATEMENT} (false).`],
    ['a key of verdicts on one line', `1. ${STATEMENT}.\n2. Eels swim.\n\nAnswers: F, T`],
    ['a myth', `Myth: ${STATEMENT}.`],
    ['a list of misconceptions', `# Common misconceptions\n- ${STATEMENT}.`],
    ['a true-or-false exercise', `# True or false\n- ${STATEMENT}.`],
    ['an option', `Which of the following is true?\na) ${STATEMENT}.\nb) Eels fly.`],
    [
      'a lettered option with no key',
      `What keeps a boat upright?\n\nA) ${STATEMENT}\nB) Its flag\nC) Its name\nD) Its paint`,
    ],
    ['the premise of a question', `${STATEMENT}. Where does it live?`],
    ['a corrected statement', `${STATEMENT}. No wait, check the book.`],
    ['a denial in brackets', `${STATEMENT} (not true).`],
    ['a myth inside a paragraph', `Eels swim. Myth: ${STATEMENT}.`],
  ])('keeps %s from being asked as a fact', async (_, text) => {
    expect(await listCandidates(text, 'short')).toEqual([]);
  });

  it.each([
    ['assumptions', 0],
    ['findings', 1],
  ])('states an item of a list of %s as true %i times', async (title, expectedCount) => {
    const text = `The model has these ${title}:\n- Sea water has a constant density at every depth of the ocean\n- Sea water is salty`;
    const statements = await listCandidates(text, 'tf');

    expect(statements.filter(({ prompt }) => prompt.includes('density'))).toHaveLength(
      expectedCount,
    );
  });
});
