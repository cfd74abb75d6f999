import { listExamples } from './list-examples';

const NOTES = 'Spit: a ridge of sand that grows out from the shore';
const RATING = {
  topic: null,
  prompt: 'Which term means “a ridge of sand that grows out from the shore”?',
  options: [],
  answer: 'Spit',
  isAcceptable: false,
};

describe('listExamples', () => {
  it('pairs a rating with the signals of its question', async () => {
    expect(await listExamples(NOTES, [RATING])).toMatchObject([
      { signals: { termWordCount: 1 }, isAcceptable: false },
    ]);
  });

  it('skips a rating of a question that the notes do not give', async () => {
    expect(await listExamples(NOTES, [{ ...RATING, prompt: 'What is a spit?' }])).toEqual([]);
  });
});
