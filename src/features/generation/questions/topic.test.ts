import { listCandidates } from '@test/generation';

describe('findTopic', () => {
  it.each([
    ['Rigging', 'Rigging'],
    ['Halyards', null],
    ['rigging-week-two.md', null],
    ['My Notes', null],
    ['Back to top', null],
    ['Rigging – Unit 3 Practice Test', 'Rigging'],
    ['Rigging (cont.)', 'Rigging'],
    ['Rigging test on Monday', null],
    ['The end', null],
    ['Rigging (Pg 60-62)', 'Rigging'],
  ])('turns the heading %j into %j', async (heading, expectedTopic) => {
    const [question] = await listCandidates(
      `# ${heading}\nA halyard is a rope that hoists a sail up the mast of a boat.`,
      'short',
    );

    expect(question?.topic).toBe(expectedTopic);
  });

  it.each([
    ['the name of the student', 'Ingrid Solheim\nMr. Okoye, Period 2:\n'],
    ['a line of shorthand', 'sheet = trims sail\nspinnaker downwind only\n'],
  ])('does not take %s for a topic', async (_, opening) => {
    const questions = await listCandidates(
      `${opening}A halyard is a rope that hoists a sail up the mast of a boat.`,
      'short',
    );

    expect(questions.find(({ answer }) => answer === 'halyard')?.topic).toBeNull();
  });

  it('hides a heading that holds the acronym of the answer', async () => {
    const [question] = await listCandidates(
      '# Using DR\nDead reckoning is a method that finds a position from speed and time.',
      'short',
    );

    expect(question?.topic).toBeNull();
  });

  it('does not take a question for a topic', async () => {
    const questions = await listCandidates(
      '- What is rigging?\n  - Ropes\n  - A halyard is a rope that hoists a sail up the mast of a boat.',
      'short',
    );

    expect(questions.at(-1)?.topic).toBeNull();
  });
});
