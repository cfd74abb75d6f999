import { mean, round, sumBy, uniq } from 'es-toolkit';

import {
  convertToProbability,
  type LogisticModel,
} from '@/features/generation/ranking/logistic-model';
import type { Signals } from '@/features/generation/ranking/signals/signals';

export type Example = { signals: Signals; isAcceptable: boolean };

/** One signal across all examples. `values` are centred on `meanValue`, which speeds up convergence. */
type Column = {
  name: string;
  values: number[];
  meanValue: number;
  penalty: number;
  weight: number;
};

const PASS_COUNT = 60;
/** The L2 penalty on a signal that runs from 0 to 1. */
const UNIT_PENALTY = 2;
const DECIMAL_COUNT = 3;

/** Fits a logistic regression by coordinate descent. */
export function fitLogisticModel(examples: readonly Example[]): LogisticModel {
  const names = uniq(examples.flatMap(({ signals }) => Object.keys(signals))).sort();
  const columns = names.map((name) => createColumn(name, examples));
  const intercept = {
    name: 'intercept',
    values: examples.map(() => 1),
    meanValue: 0,
    penalty: 0,
    weight: 0,
  };
  let logOdds = examples.map(() => 0);

  for (let pass = 0; pass < PASS_COUNT; pass++) {
    for (const column of [intercept, ...columns]) {
      const step = getNewtonStep(column, examples, logOdds);
      column.weight += step;
      logOdds = logOdds.map((value, index) => value + step * (column.values[index] ?? 0));
    }
  }

  const centringOffset = sumBy(columns, ({ weight, meanValue }) => weight * meanValue);
  return {
    intercept: round(intercept.weight - centringOffset, DECIMAL_COUNT),
    weights: Object.fromEntries(
      columns.map(({ name, weight }) => [name, round(weight, DECIMAL_COUNT)]),
    ),
  };
}

function createColumn(name: string, examples: readonly Example[]): Column {
  const values = examples.map(({ signals }) => Number(signals[name] ?? 0));
  const meanValue = mean(values);
  const range = Math.max(...values) - Math.min(...values) || 1;
  return {
    name,
    values: values.map((value) => value - meanValue),
    meanValue,
    penalty: UNIT_PENALTY * range ** 2,
    weight: 0,
  };
}

function getNewtonStep(
  { values, penalty, weight }: Column,
  examples: readonly Example[],
  logOdds: readonly number[],
): number {
  let gradient = -penalty * weight;
  let curvature = penalty;
  examples.forEach(({ isAcceptable }, index) => {
    const value = values[index] ?? 0;
    const probability = convertToProbability(logOdds[index] ?? 0);
    gradient += value * (Number(isAcceptable) - probability);
    curvature += value ** 2 * probability * (1 - probability);
  });
  return gradient / curvature;
}
