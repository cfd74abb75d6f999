import { applyPattern } from '@test/generation';

import { matchQuestionAndAnswer } from '@/features/generation/facts/patterns/question-and-answer';

describe('matchQuestionAndAnswer', () => {
  it.each([
    [
      'a marked card',
      'Q: Which knot makes a fixed loop?\nA: Bowline.',
      'Which knot makes a fixed loop?',
      'Bowline',
    ],
    [
      'questions with the answer on the next line',
      'Which side is port?\nLeft\n\nWhich light is green?\nStarboard',
      'Which side is port?',
      'Left',
    ],
    [
      'a definition, turned round',
      'Q: What is a halyard?\nA: A rope that raises a sail.',
      'Which term means “a rope that raises a sail”?',
      'halyard',
    ],
    [
      'an answer without its preposition',
      'Q: Where is ballast kept?\nA: In the keel.',
      'Where is ballast kept?',
      'keel',
    ],
  ])('asks about %s', async (_, text, prompt, answer) => {
    expect(await applyPattern(matchQuestionAndAnswer, text)).toContainEqual([prompt, answer]);
  });

  it('ignores a rhetorical question', async () => {
    const matches = await applyPattern(
      matchQuestionAndAnswer,
      'So what keeps a boat afloat? Think about a bath.',
    );

    expect(matches).toEqual([]);
  });
});
