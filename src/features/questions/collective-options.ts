import { partition } from 'es-toolkit';

import { type RandomSource, shuffleItems } from '@/lib/random';

const COLLECTIVE_OPTION = /^Both .+ and |^Neither .+ nor |^None of these$/;

/** Returns the options that fill two or three `terms` up to four. Their wording does not show which term is right. */
export function listCollectiveOptions(terms: readonly string[]): string[] {
  const [first, second, third, fourth] = [...terms].sort();
  if (fourth) return [];
  return third
    ? ['None of these']
    : [`Both ${first} and ${second}`, `Neither ${first} nor ${second}`];
}

/** Tells whether `option` speaks of the other options together. */
export function isCollectiveOption(option: string): boolean {
  return COLLECTIVE_OPTION.test(option);
}

export function isBothOption(option: string): boolean {
  return option.startsWith('Both ');
}

/** Shuffles `options`, but keeps "Both …" and "Neither …" last, where a reader expects them. */
export function arrangeOptions(options: readonly string[], random: RandomSource): string[] {
  const [collectiveOptions, otherOptions] = partition(options, isCollectiveOption);
  return [...shuffleItems(otherOptions, random), ...collectiveOptions.sort()];
}
