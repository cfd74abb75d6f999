import { range } from 'es-toolkit';

import { predictProbability } from '@/features/generation/ranking/logistic-model';

import { fitLogisticModel } from './fit-logistic-model';

function createExamples(signals: Record<string, boolean>, acceptableCount: number) {
  return range(1000).map((index) => ({ signals, isAcceptable: index < acceptableCount }));
}

describe('fitLogisticModel', () => {
  it.each([
    [false, 0.9],
    [true, 0.3],
  ])('predicts the acceptable share of the examples where isVague is %s', (isVague, expected) => {
    const model = fitLogisticModel([
      ...createExamples({ isVague: false }, 900),
      ...createExamples({ isVague: true }, 300),
    ]);

    expect(predictProbability(model, { isVague })).toBeCloseTo(expected, 1);
  });

  it('gives no weight to a signal that never varies', () => {
    expect(fitLogisticModel(createExamples({ isVague: true }, 700)).weights).toEqual({
      isVague: 0,
    });
  });

  it('gives little weight to a signal that only one example has', () => {
    const model = fitLogisticModel([
      ...createExamples({}, 900),
      { signals: { isRare: true }, isAcceptable: false },
    ]);

    expect(model.weights.isRare).toBeGreaterThan(-0.5);
  });
});
