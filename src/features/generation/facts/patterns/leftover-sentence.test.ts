import { applyPattern, listCandidates } from '@test/generation';

import { matchLeftoverSentence } from '@/features/generation/facts/patterns/leftover-sentence';

const listQuestions = (text: string) => applyPattern(matchLeftoverSentence, text);

describe('matchLeftoverSentence', () => {
  it('asks for a subject that has a relative clause', async () => {
    expect(await listQuestions('A rope that is wet shrinks.')).toContainEqual([
      'A(n) _____ that is wet shrinks.',
      'rope',
    ]);
  });

  it('asks a sentence that addresses the reader', async () => {
    expect(await listQuestions('You use a sextant to find where you are.')).toContainEqual([
      'You use a(n) _____ to find where you are.',
      'sextant',
    ]);
  });

  it('does not ask for the subject of a negated sentence', async () => {
    expect(await listQuestions('Barges cannot tack.')).toEqual([]);
  });

  it('shows the previous sentence before an ambiguous pronoun', async () => {
    expect(
      await listQuestions('Cassiterite is the ore of tin. It melts at 232 degrees.'),
    ).toContainEqual(['Cassiterite is the ore of tin. It melts at _____ degrees.', '232']);
  });

  it('skips a pronoun without an antecedent', async () => {
    expect(await listQuestions('It melts at 232 degrees.')).toEqual([]);
  });

  it('gives no question outside a short fact list', async () => {
    const labels = ['Bow: front', 'Stern: back', 'Port: left', 'Starboard: right'].join('\n');
    const questions = await listCandidates(
      `Cassiterite is the ore of tin. It melts at 232 degrees.\n\n${labels}`,
      'mcq',
    );
    expect(questions.map(({ answer }) => answer)).not.toContain('232');
  });
});
