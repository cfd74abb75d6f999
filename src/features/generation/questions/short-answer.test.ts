import { listCandidates } from '@test/generation';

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
    ['has an alternative in the notes', 'Gulls eat small fish.\nTerns eat small fish.'],
  ])('does not ask for a term that %s', async (_, text) => {
    const answers = (await listCandidates(text, 'short')).map(({ answer }) => answer);

    expect(answers.filter((answer) => text.startsWith(answer))).toEqual([]);
  });

  it.each([
    ['does not ask a vague description without a topic', '', 0],
    ['asks a vague description under a topic', '# Mooring\n', 1],
  ])('%s', async (_, heading, expectedCount) => {
    const text = `${heading}The oldest known method is called kedging.`;

    expect(await listCandidates(text, 'short')).toHaveLength(expectedCount);
  });
});
