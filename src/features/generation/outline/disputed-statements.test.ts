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
    ['a myth', `Myth: ${STATEMENT}.`],
    ['a list of misconceptions', `# Common misconceptions\n- ${STATEMENT}.`],
    ['a true-or-false exercise', `# True or false\n- ${STATEMENT}.`],
    ['an option', `Which of the following is true?\na) ${STATEMENT}.\nb) Eels fly.`],
    [
      'a lettered option with no key',
      `What keeps a boat upright?\n\nA) ${STATEMENT}\nB) Its flag\nC) Its name\nD) Its paint`,
    ],
  ])('keeps %s from being asked as a fact', async (_, text) => {
    expect(await listCandidates(text, 'short')).toEqual([]);
  });
});
