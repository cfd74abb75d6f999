import { indexText } from '@test/generation';

import { narrowGap } from '@/features/generation/questions/narrow-gap';

const TIDES = `A spring tide follows the full moon and floods the salt marsh.
In a neap tide, the pull of the sun partly cancels the pull of the moon.
Sailors plan for spring and neap alike.`;

async function getNarrowQuestion(text: string, answer: string) {
  const { index, getFact } = await indexText(text);
  return narrowGap(getFact(answer), index);
}

describe('narrowGap', () => {
  it('names the family in a question', async () => {
    expect((await getNarrowQuestion(TIDES, 'spring tide'))?.prompt).toBe(
      'Which type of tide follows the full moon and floods the salt marsh?',
    );
  });

  it('names the family after a gap', async () => {
    expect((await getNarrowQuestion(TIDES, 'neap tide'))?.prompt).toMatch(
      /^In a\(n\) _____ tide, /,
    );
  });

  it('accepts the modifier or the whole term', async () => {
    expect((await getNarrowQuestion(TIDES, 'neap tide'))?.term).toMatchObject({
      text: 'neap',
      aliases: ['neap tide'],
    });
  });

  it('shows the word of a term that its definition repeats', async () => {
    const text = 'Storm trysail: a small cloth that is set in a storm';

    expect((await getNarrowQuestion(text, 'Storm trysail'))?.prompt).toBe(
      '“Storm _____” means a small cloth that is set in a storm.',
    );
  });

  it('leaves a term with no family whole', async () => {
    expect(
      await getNarrowQuestion('A bilge pump empties water from the hull.', 'bilge pump'),
    ).toBeNull();
  });
});
