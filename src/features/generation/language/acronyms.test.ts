import { hasInitials } from '@/features/generation/language/acronyms';

describe('hasInitials', () => {
  it.each([
    ['an article before the acronym', 'United Nations', 'the UN'],
    ['an article before the phrase', 'the United Nations', 'UN'],
    ['an article that gives an initial', 'The Ocean Race', 'TOR'],
    ['a last word that the acronym omits', 'Transport Layer Security Protocol', 'TLS'],
  ])('accepts %s', (_, phrase, acronym) => {
    expect(hasInitials(phrase, acronym)).toBe(true);
  });

  it('rejects a further word after only two initials', () => {
    expect(hasInitials('United Nations Charter', 'UN')).toBe(false);
  });
});
