import { cleanLabel, splitLabel } from '@/features/generation/outline/labels';

describe('splitLabel', () => {
  it.each(['Fresh breeze 17 - 21 knots', 'Fuel to oil 50 : 1', 'Chart scale 1: 75,000'])(
    'does not split the range or ratio in %j',
    (text) => {
      expect(splitLabel(text)).toBeNull();
    },
  );

  it.each([
    ['Step 1: 20 ml', 'Step 1'],
    ['Step 2 - 5 ml', 'Step 2'],
    ['Layer 2 - 802.1Q', 'Layer 2'],
    ['Apollo 11 - 1969', 'Apollo 11'],
    ['Force 8 - 9: a gale', 'Force 8 - 9'],
  ])('keeps the closing number in the label of %j', (text, expectedLabel) => {
    expect(splitLabel(text)?.label).toBe(expectedLabel);
  });

  it('does not split at a minus before the separator', () => {
    expect(splitLabel('Cl- = chloride')).toEqual({ label: 'Cl-', description: 'chloride' });
  });
});

describe('cleanLabel', () => {
  it.each(['OH-', 'Cl-', 'NO3-'])('keeps the minus of %j', (label) => {
    expect(cleanLabel(label)).toBe(label);
  });

  it('drops a dash after a word', () => {
    expect(cleanLabel('Knots-')).toBe('Knots');
  });
});
