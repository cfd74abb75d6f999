import { capitalizeText, getStem } from '@/features/generation/language/text';

describe('capitalizeText', () => {
  it('capitalises a word', () => {
    expect(capitalizeText('oar')).toBe('Oar');
  });

  it.each(['pH', 'm', 'km', 'kg/m3', 'cos(x)'])('keeps the case of %j', (text) => {
    expect(capitalizeText(text)).toBe(text);
  });
});

describe('getStem', () => {
  it.each([
    ['walrus', 'walruses'],
    ['torpedo', 'torpedoes'],
    ['cause', 'causes'],
  ])('is equal for %j and %j', (singular, plural) => {
    expect(getStem(plural)).toBe(getStem(singular));
  });
});
