import { parseWords } from '@test/generation';

import { joinWords } from '@/features/generation/language/word';

describe('simplifyWords', () => {
  it.each([['The word yacht means hunter.'], ['The Dutch word yacht means hunter.']])(
    'drops what announces the term in %j',
    (sentence) => {
      expect(joinWords(parseWords(sentence))).toBe('yacht means hunter');
    },
  );
});
