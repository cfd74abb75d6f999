import { indexText, listCandidates } from '@test/generation';

import { buildShortAnswer } from '@/features/generation/questions/short-answer';

describe('buildShortAnswer', () => {
  it.each([
    ['an acronym', 'Dead reckoning (DR): a way of finding position from speed and time', 'DR'],
    ['a second name', 'Stern / transom: the back end of a boat', 'transom'],
    ['a surname', 'Herman Melville wrote Moby Dick.', 'Melville'],
    ['digits for a number word', 'The Kraken has eight arms.', '8'],
  ])('also accepts %s', async (_, text, alias) => {
    const [question] = await listCandidates(text, 'short');

    expect(question?.acceptedAnswers).toContain(alias);
  });

  it.each([
    ['is longer than four words', 'Law of the open sea lanes: a treaty on passage between oceans'],
    ['occurs in its own definition', 'Tide: the rise of the tide twice a day'],
    ['is described only vaguely', 'The oldest known method is called kedging.'],
    ['has an alternative in the notes', 'Gulls eat small fish.\nTerns eat small fish.'],
  ])('does not ask for a term that %s', async (_, text) => {
    const answers = (await listCandidates(text, 'short')).map(({ answer }) => answer);

    expect(answers.filter((answer) => text.startsWith(answer))).toEqual([]);
  });

  it.each([
    ['a qualifier', 'Mooring (general): a way of holding a boat at one spot', ['Mooring']],
    ['a complement', '- Draught (of a boat): the depth of water that a hull needs', ['Draught']],
  ])('does not accept %s in brackets as a second name', async (_, text, expectedAnswers) => {
    const [question] = await listCandidates(text, 'short');

    expect(question?.acceptedAnswers).toEqual(expectedAnswers);
  });

  it('gives both alternatives the noun that they share', async () => {
    const text = '- Standing / fixed rigging: the wires that hold a mast upright';

    const [question] = await listCandidates(text, 'short');

    expect(question?.acceptedAnswers).toEqual(['fixed rigging', 'Standing rigging']);
  });

  it('keeps an abbreviated genus with its species', async () => {
    const [question] = await listCandidates('Q: Which eel spawns at sea?\nA: A. anguilla', 'short');

    expect(question?.answer).toBe('A. anguilla');
  });

  it('takes the end of a list for no definition', async () => {
    const text =
      'Every harbour has floating pontoons, quays or jetties that shelter the whole fleet.';

    expect(await listCandidates(text, 'short')).toEqual([]);
  });

  it('keeps the argument of a function in the answer', async () => {
    const [question] = await listCandidates(
      'Q: How fast is a binary search?\nA: O(log n)',
      'short',
    );

    expect(question?.answer).toBe('O(log n)');
  });

  it('asks for the second of two terms that one sentence defines', async () => {
    const text = 'A rising tide is called a flood, while a falling coastal tide is called an ebb.';

    expect(await listCandidates(text, 'short')).toMatchObject([{ answer: 'ebb' }]);
  });

  it.each([
    ['its modifier', true, 'a small cloth that is set in a storm'],
    ['its head noun', false, 'a small sail that is set in a gale'],
  ])('when the clue shows %s, marks a term as reserve: %s', async (_, isReserve, clue) => {
    const { index, getFact } = await indexText(`- Storm sail: ${clue}`);

    expect(buildShortAnswer(getFact('Storm sail'), index)?.isReserve).toBe(isReserve);
  });

  it('does not accept the bare surname for a wife', async () => {
    const [question] = await listCandidates(
      'Lady Nelson wrote the first account of the voyage.',
      'short',
    );

    expect(question?.acceptedAnswers).toEqual(['Lady Nelson']);
  });
});
