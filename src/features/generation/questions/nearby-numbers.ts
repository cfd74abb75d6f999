import { range } from 'es-toolkit';

import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import type { Term } from '@/features/generation/terms/term';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';
import { shuffleItems, type RandomSource } from '@/lib/random';

const NUMBER = /\d[\d,]*(?:\.(\d+))?/;
const RANGE = /^(\d+)([-–]| to )(\d+)(?![.,]\d)/;
const YEAR_STEPS = [2, 3, 4, 6];
const RECENT_YEAR = 2005;
const MAX_PERCENTAGE = 100;

/** Returns evenly spaced numbers, among which the answer is as likely to be an end as a middle. */
export function listNearbyNumbers(term: Term, random: RandomSource): string[] {
  const [digits = '', decimals = ''] = NUMBER.exec(term.text) ?? [];
  if (/\d(?:[-–]| to )\d/.test(term.text)) return listAdjacentRanges(term);

  const value = digits
    ? Number(digits.replaceAll(',', ''))
    : NUMBER_WORDS.indexOf(term.text.toLowerCase());
  const step =
    term.kind === 'year' ? getYearStep(term, value, random) : getStep(value, decimals.length);
  const maxValue = getMaxValue(term, value);
  const lowerCount = Math.floor(random() * MCQ_OPTION_COUNT);
  const offsets = [
    ...range(-lowerCount, MCQ_OPTION_COUNT + 1),
    ...range(-lowerCount - 1, -MCQ_OPTION_COUNT, -1),
  ];
  return offsets
    .map((offset) => value + offset * step)
    .filter(
      (number) =>
        number !== value &&
        number > (term.kind === 'quantity' && step === 1 ? 1 : 0) &&
        number <= maxValue,
    )
    .map((number) => {
      if (!digits) return NUMBER_WORDS[number] ?? '';
      const text = number.toFixed(decimals.length);
      return term.text.replace(
        digits,
        digits.includes(',') ? text.replace(/\B(?=(\d{3})+\b)/g, ',') : text,
      );
    });
}

/** "20 to 30" gives "10 to 20", "30 to 40" and so on. */
function listAdjacentRanges(term: Term): string[] {
  const [match, lowDigits, link, highDigits] = RANGE.exec(term.text) ?? [];
  if (!match) return [];

  const width = Number(highDigits) - Number(lowDigits);
  return [-1, 1, -2, 2, -3, 3]
    .map((offset) => Number(lowDigits) + offset * width)
    .filter((low) => low > 0 && width > 0 && low + width <= getMaxValue(term, Number(highDigits)))
    .slice(0, MCQ_OPTION_COUNT - 1)
    .map((low) => term.text.replace(match, `${low}${link}${low + width}`));
}

/** A round year of antiquity is approximate, so a few years more or less would not be wrong. */
function getYearStep({ category }: Term, year: number, random: RandomSource): number {
  const isBeforeCommonEra = /^bc/i.test(category ?? '');
  if (isBeforeCommonEra && year % 50 === 0) return year % 100 === 0 ? getStep(year, 0) : 100;
  return shuffleItems(YEAR_STEPS, random)[0] ?? 1;
}

/** About a fifth of the value, and as round as the value itself. */
function getStep(value: number, decimalCount: number): number {
  if (value === 0) return 10;

  const trailingZeroCount = /(?<=\d)0*$/.exec(String(value))?.[0].length ?? 0;
  const precision = decimalCount > 0 ? 10 ** -decimalCount : 10 ** trailingZeroCount;
  if (value === precision && value > 1) return value / 5;
  const step = precision * Math.max(1, Math.round(value / precision / 6));
  return value % 2 === 0 && value > 4 && step % 2 === 1 ? step + 1 : step;
}

function getMaxValue({ kind, category, text }: Term, value: number): number {
  if (kind === 'year') return Math.max(value, RECENT_YEAR);
  if (!/\d/.test(text)) return NUMBER_WORDS.length - 1;
  return /^(?:%|percent)/.test(category ?? '') ? Math.max(value, MAX_PERCENTAGE) : Infinity;
}
