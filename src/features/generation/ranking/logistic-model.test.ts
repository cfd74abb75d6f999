import { predictProbability } from '@/features/generation/ranking/logistic-model';

const MODEL = { intercept: -1, weights: { isDefined: 1, wordCount: 0.5 } };

describe('predictProbability', () => {
  it('counts a true signal as 1', () => {
    expect(predictProbability(MODEL, { isDefined: true })).toBe(0.5);
  });

  it('adds up the weighted signals as log odds', () => {
    expect(predictProbability(MODEL, { isDefined: true, wordCount: 4 })).toBeCloseTo(0.881);
  });

  it('ignores a signal that has no weight', () => {
    expect(predictProbability(MODEL, { isDefined: true, isNew: true })).toBe(0.5);
  });
});
