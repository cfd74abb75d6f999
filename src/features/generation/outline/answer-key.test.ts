import { listCandidates } from '@test/generation';

const QUESTIONS =
  '1. Which rope hoists a sail?\n2. A boat with two hulls is a ______.\n3. Which spar holds the foot of a sail?';

async function listAnswers(text: string, type: 'mcq' | 'short' = 'short') {
  const questions = await listCandidates(text, type);
  return Object.fromEntries(questions.map(({ prompt, answer }) => [prompt, answer]));
}

describe('linkAnswerKeys', () => {
  it('answers each question from the item with its number', async () => {
    expect(await listAnswers(`${QUESTIONS}\n\nAnswers\n1. Halyard\n2. Catamaran\n3. Boom`)).toEqual(
      {
        'Which rope hoists a sail?': 'Halyard',
        'A boat with two hulls is a _____.': 'Catamaran',
        'Which spar holds the foot of a sail?': 'Boom',
      },
    );
  });

  it('resolves the letters of a key on one line', async () => {
    const options = 'a) Boom  b) Halyard  c) Keel  d) Tiller';
    const text = `1. Which part hoists a sail?\n${options}\n2. Which part turns the rudder?\n${options}\n\nAnswer key\n1. b  2. d`;

    expect(await listAnswers(text, 'mcq')).toEqual({
      'Which part hoists a sail?': 'Halyard',
      'Which part turns the rudder?': 'Tiller',
    });
  });

  it('ignores a key whose numbers differ from those of the questions', async () => {
    expect(await listAnswers(`${QUESTIONS}\n\nANSWER KEY\n1. Catamaran\n2. Boom`)).toEqual({});
  });

  it('does not take the line after unanswered questions for an answer', async () => {
    expect(await listAnswers(`${QUESTIONS}\n\nGood luck`)).toEqual({});
  });
});
