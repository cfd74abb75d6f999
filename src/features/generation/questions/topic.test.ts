import { listCandidates } from '@test/generation';

describe('findTopic', () => {
  it.each([
    ['Rigging', 'Rigging'],
    ['Halyards', null],
    ['rigging-week-two.md', null],
    ['My Notes', null],
    ['Back to top', null],
  ])('turns the heading %j into %j', async (heading, expectedTopic) => {
    const [question] = await listCandidates(
      `# ${heading}\nA halyard is a rope that hoists a sail up the mast of a boat.`,
      'short',
    );

    expect(question?.topic).toBe(expectedTopic);
  });
});
