import { listCandidates } from '@test/generation';

describe('buildInitialChoice', () => {
  it('offers nouns with the initial of the last word of an expansion', async () => {
    const [question] = await listCandidates('PFD stands for personal flotation device.', 'mcq');
    expect(question?.prompt).toBe('PFD stands for personal flotation _____.');
    expect(question?.options.map((option) => option.charAt(0))).toEqual(['D', 'D', 'D', 'D']);
  });
});
