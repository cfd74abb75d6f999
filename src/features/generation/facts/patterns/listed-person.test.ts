import { listCandidates } from '@test/generation';

describe('matchListedPerson', () => {
  it('offers the people whose own bullets make no question', async () => {
    const text = `- Thomas Archer\n  - built the polar ship Fram in Larvik\n- Otto Sverdrup\n  - captain
- Adolf Juell\n  - cook\n- Peter Henriksen\n  - harpooner`;

    const [question] = await listCandidates(text, 'mcq');

    expect(question.options.sort()).toEqual([
      'Adolf Juell',
      'Otto Sverdrup',
      'Peter Henriksen',
      'Thomas Archer',
    ]);
  });
});
