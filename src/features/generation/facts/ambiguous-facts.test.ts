import { listCandidates } from '@test/generation';

describe('findAmbiguousFacts', () => {
  it('keeps a clue that the notes give for two terms from being asked', async () => {
    const questions = await listCandidates(
      '- Jib: a sail set before the mast\n- Genoa: a sail set before the mast\n- Halyard: a rope that raises a sail',
      'short',
    );

    expect(questions.map(({ answer }) => answer)).toEqual(['Halyard']);
  });
});
