import type { Signals } from '@/features/generation/ranking/signals/signals';

export type LogisticModel = { intercept: number; weights: Record<string, number> };

/** A signal without a weight counts for nothing. */
export function predictProbability(
  { intercept, weights }: LogisticModel,
  signals: Signals,
): number {
  let logOdds = intercept;
  for (const name in signals) logOdds += Number(signals[name]) * (weights[name] ?? 0);
  return convertToProbability(logOdds);
}

export function convertToProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}
