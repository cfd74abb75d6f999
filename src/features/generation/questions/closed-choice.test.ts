import { listCandidates } from '@test/generation';

async function listChoices(text: string) {
  const questions = await listCandidates(text, 'mcq');
  return questions.map(({ prompt, answer, options }) => [
    prompt,
    answer,
    options.filter((option) => option !== answer).sort(),
  ]);
}

describe('buildClosedChoice', () => {
  it('offers the ways that a quantity can go', async () => {
    expect(await listChoices('As the depth increases, the visibility decreases.')).toEqual([
      [
        'As the depth increases, the visibility _____.',
        'Decreases',
        ['Increases', 'Stays the same', 'Varies at random'],
      ],
    ]);
  });

  it('offers effects that fit a plural verb with an object', async () => {
    expect(await listChoices('Higher winds increase the drift of a raft.')).toEqual([
      [
        'Higher winds _____ the drift of a raft.',
        'Increase',
        ['Decrease', 'Do not affect', 'Eliminate'],
      ],
    ]);
  });

  it('does not take the noun "increase" for a verb', async () => {
    const choices = await listChoices('Salt causes an increase in density.');

    expect(choices.map(([, answer]) => answer)).not.toContain('Increase');
  });

  it('offers comparatives for the second half of a correlative', async () => {
    expect(await listChoices('The longer the hull, the higher the hull speed.')).toEqual([
      [
        'The longer the hull, the _____ the hull speed.',
        'Higher',
        ['Lower', 'More constant', 'More variable'],
      ],
    ]);
  });
});
