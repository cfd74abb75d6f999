import { listCandidates } from '@test/generation';
import { uniq } from 'es-toolkit';

const NOTES = `Norway is a kingdom. Norway borders Sweden. Oil made Norway rich.
The currency is the krone. Cod is an export of Norway.`;

describe('addImpliedTopic', () => {
  it('names the main subject of untitled notes where the question does not', async () => {
    expect(await listCandidates(NOTES, 'short')).toContainEqual(
      expect.objectContaining({ topic: 'Norway', prompt: 'What is the currency?' }),
    );
  });

  it('names no subject that the notes mention only once', async () => {
    const questions = await listCandidates(
      'Norway is a kingdom. The currency is the krone.',
      'short',
    );

    expect(uniq(questions.map(({ topic }) => topic))).toEqual([null]);
  });
});
