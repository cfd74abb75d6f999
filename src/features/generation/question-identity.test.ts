import { getQuestionIdentity } from '@/features/generation/question-identity';

describe('getQuestionIdentity', () => {
  it('widens a span to its sentence', () => {
    const identity = getQuestionIdentity(
      { type: 'mcq', spanStart: 16, spanEnd: 20 },
      'Tides turn. The Moon pulls the sea.',
    );

    expect(identity).toBe('mcq:the moon pulls the sea');
  });

  it('ignores markup, case and line breaks', () => {
    const pageText = '- The **MOON** pulls the\n  sea';

    expect(
      getQuestionIdentity({ type: 'tf', spanStart: 0, spanEnd: pageText.length }, pageText),
    ).toBe('tf:the moon pulls the sea');
  });
});
