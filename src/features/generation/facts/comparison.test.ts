import { listCandidates } from '@test/generation';

const NOTES = 'Sloop\n- speed: high\n- crew: two\nBarge\n- speed: low\n- crew: five';

async function findCrewQuestion(type: 'mcq' | 'tf') {
  const questions = await listCandidates(NOTES, type);
  return questions.find(({ prompt }) => prompt.includes('“Crew: five”'));
}

describe('askForComparedTerm', () => {
  it('offers the two terms, both and neither', async () => {
    const question = await findCrewQuestion('mcq');

    expect(question?.options.slice().sort()).toEqual([
      'Barge',
      'Both barge and sloop',
      'Neither barge nor sloop',
      'Sloop',
    ]);
  });

  it('explains the other term with its own point', async () => {
    const question = await findCrewQuestion('mcq');

    expect(question?.optionExplanations).toContainEqual({
      option: 'Sloop',
      explanation: 'On sloop, your notes say: “crew: two”',
    });
  });

  it('shows neither term as the topic of a statement', async () => {
    expect((await findCrewQuestion('tf'))?.topic).toBeNull();
  });
});
