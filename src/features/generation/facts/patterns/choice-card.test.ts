import { applyPattern, generateRound, listCandidates } from '@test/generation';

import { matchChoiceCard } from '@/features/generation/facts/patterns/choice-card';

const TICKED_CARD =
  '### Which rope raises a sail?\n- [ ] Sheet\n- [x] Halyard\n- [ ] Painter\n- [ ] Warp';

describe('matchChoiceCard', () => {
  it.each([
    ['a tick', TICKED_CARD],
    [
      'an answer line',
      '1. Which rope raises a sail?\nA) Sheet\nB) Halyard\nC) Painter\nD) Warp\nAnswer: B',
    ],
    [
      'an answer line in lowercase',
      'Q1: Which rope raises a sail?\na. Sheet\nb. Halyard\nc. Painter\nd. Warp\nCorrect answer: b',
    ],
  ])('keeps the question and options of a card with %s', async (_, text) => {
    const [question] = await listCandidates(text, 'mcq');

    expect({ ...question, options: question?.options.sort() }).toMatchObject({
      prompt: 'Which rope raises a sail?',
      answer: 'Halyard',
      options: ['Halyard', 'Painter', 'Sheet', 'Warp'],
    });
  });

  it.each([
    ['several right options', TICKED_CARD.replace('[ ]', '[x]')],
    ['a key that refers to the other options', TICKED_CARD.replace('Halyard', 'All of the above')],
    [
      'no question, which is a checklist',
      TICKED_CARD.replace('Which rope raises a sail?', 'To buy'),
    ],
  ])('ignores a list with %s', async (_, text) => {
    expect(await applyPattern(matchChoiceCard, text)).toEqual([]);
  });

  it('takes no fact from a wrong option', async () => {
    const text =
      'What is a halyard?\n- [ ] A halyard is a spar that holds the foot of a sail.\n- [x] A rope';

    expect(await generateRound(text)).toEqual([]);
  });

  it.each([
    ['written out', 'b) Ketch', 'Answer: Ketch'],
    ['given after a wrong attempt', 'b) Ketch', 'Your answer: a\nCorrect answer: b'],
    ['starred', 'b) Ketch *', ''],
    ['noted in brackets', 'b) Ketch (correct)', ''],
  ])('reads a key that is %s', async (_, option, answerLine) => {
    const text = `Which rig has two masts?\na) Sloop\n${option}\nc) Cutter\nd) Catboat\n${answerLine}`;

    expect(await applyPattern(matchChoiceCard, text)).toEqual([
      ['Which rig has two masts?', 'Ketch'],
    ]);
  });

  it('does not take the first option for the back of a card', async () => {
    const text =
      '1. Which rope raises a sail?\nAnswer: Halyard\n2. Which rig has two masts?\nA) Sloop\nB) Ketch\nC) Cutter';
    const questions = await listCandidates(text, 'short');

    expect(questions.map(({ answer }) => answer)).toEqual(['Halyard']);
  });

  it('ignores a key that is the letter of one option and the text of another', async () => {
    const text = 'Which flag means yes?\na) C\nb) D\nc) N\nd) K\nAnswer: C';

    expect(await applyPattern(matchChoiceCard, text)).toEqual([]);
  });

  it.each(['Halyard ✓', '**Halyard**'])('takes the option %j for the key', async (option) => {
    const [question] = await listCandidates(
      `Which part hoists a sail?\nA. Boom\nB. ${option}\nC. Keel\nD. Tiller`,
      'mcq',
    );

    expect(question?.answer).toBe('Halyard');
  });
});
