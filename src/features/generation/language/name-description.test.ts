import { removeOpeningRelation } from '@/features/generation/language/name-description';
import { tagWords } from '@/features/generation/language/tag-words';
import { joinWords } from '@/features/generation/language/word';

describe('removeOpeningRelation', () => {
  it('leaves the name as the subject', () => {
    const words = removeOpeningRelation(tagWords('His brother, Leon Amundsen, kept the accounts'));
    expect(joinWords(words)).toBe('Leon Amundsen kept the accounts');
  });

  it('keeps a list of subjects', () => {
    const text = 'His brother, Leon, and the cook stayed ashore';
    expect(joinWords(removeOpeningRelation(tagWords(text)))).toBe(text);
  });
});
