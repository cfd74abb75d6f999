import { listCandidates } from '@test/generation';

async function listAnswers(text: string) {
  return (await listCandidates(text, 'mcq')).map(({ answer }) => answer);
}

describe('buildTermChoice', () => {
  it('does not offer men for a clue that describes a woman', async () => {
    const answers = await listAnswers(
      [
        '| Person | Role |',
        '|---|---|',
        '| Anne Holt | Daughter of the harbour master |',
        '| Peter Lund | Builder of the first lighthouse |',
        '| Henry Moss | Captain of the lifeboat |',
        '| James Reed | Founder of the ferry line |',
      ].join('\n'),
    );

    expect(answers).toContain('Peter Lund');
    expect(answers).not.toContain('Anne Holt');
  });

  it('does not offer an answer that alone has the initials in the clue', async () => {
    const answers = await listAnswers(
      [
        'Q: What is VHF?\nA: Very High Frequency',
        'Q: What shows the depth under a boat?\nA: Echo Sounder Display',
        'Q: What sends a distress position?\nA: Emergency Radio Beacon',
        'Q: What steers a boat unattended?\nA: Wind Vane Gear',
      ].join('\n\n'),
    );

    expect(answers).toContain('Wind Vane Gear');
    expect(answers).not.toContain('Very High Frequency');
  });
});
