import { listCandidates, listMatches } from '@test/generation';

import { matchVerdictCard } from '@/features/generation/facts/patterns/verdict-card';

describe('matchVerdictCard', () => {
  it.each([
    ['Q: True or false: a ketch has two masts\nA: True', 'A ketch has two masts.', 'True'],
    ['Q: A sloop has three masts.\nA: False', 'A sloop has three masts.', 'False'],
    ['Q: Does cork sink?\nA: No, it floats.', 'The answer to “Does cork sink?” is yes.', 'False'],
  ])('keeps the verdict of %j', async (text, prompt, answer) => {
    expect(await listCandidates(text, 'tf')).toMatchObject([{ prompt, answer }]);
  });

  it.each([
    ['an answer that only opens with "No"', 'Q: Does a raft have a keel?\nA: No keel at all'],
    ['an open question', 'Q: What does a raised flag return?\nA: True'],
    ['a statement about something unseen', 'Q: This rig is faster.\nA: True'],
  ])('ignores %s', async (_, text) => {
    expect(await listMatches(matchVerdictCard, text)).toEqual([]);
  });

  it.each(['1. A ketch has one mast. (F)', 'Q: True or false - a ketch has one mast.\nA: False'])(
    'states %j as false',
    async (text) => {
      const questions = await listCandidates(text, 'tf');

      expect(questions.map(({ prompt, answer }) => [prompt, answer])).toEqual([
        ['A ketch has one mast.', 'False'],
      ]);
    },
  );
});
