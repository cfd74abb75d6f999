import { listCandidates } from '@test/generation';

const CAPITALS = Object.entries({
  Peru: 'Lima',
  Ghana: 'Accra',
  Cuba: 'Havana',
  Norway: 'Oslo',
  Kenya: 'Nairobi',
  Latvia: 'Riga',
})
  .map(([country, capital]) => `The capital of ${country} is ${capital}.`)
  .join('\n');

describe('buildTrueFalse', () => {
  it('marks a statement true exactly when the notes make it', async () => {
    const questions = await listCandidates(CAPITALS, 'tf');

    const expectedAnswers = questions.map(({ prompt }) =>
      CAPITALS.includes(prompt) ? 'True' : 'False',
    );
    expect(questions).toHaveLength(6);
    expect(questions.map(({ answer }) => answer)).toEqual(expectedAnswers);
  });

  it('says what was changed in a false statement', async () => {
    const questions = await listCandidates(CAPITALS, 'tf');

    expect(questions.find(({ answer }) => answer === 'False')?.explanation).toMatch(
      /^It’s “(\w+)”, not “\w+”\. Your notes say: “The capital of \w+ is \1\.”$/,
    );
  });

  it.each([
    ['a hedge', 'Gulls may steal food.\nTerns sometimes dive deep.'],
    ['a condition', 'Gulls fly inland if storms come.\nTerns leave when winter starts.'],
  ])('changes no statement under %s', async (_, text) => {
    const questions = await listCandidates(text, 'tf');

    expect(questions.filter(({ answer }) => answer === 'False')).toEqual([]);
  });

  it('never pairs a term with a definition that repeats its modifier', async () => {
    const text =
      'Storm sail: a small cloth that is set in a storm\nLight sail: a thin cloth for calm days';

    const [question] = await listCandidates(text, 'tf');

    expect(question).toMatchObject({
      prompt: expect.stringMatching(/^“Light sail”/),
      answer: 'False',
    });
  });
});
