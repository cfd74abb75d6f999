import { range } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import type { NotesProfile } from '@/features/generation/facts/notes-profile';
import { matchQuestionAndAnswer } from '@/features/generation/facts/patterns/question-and-answer';
import { isUniqueDescription } from '@/features/generation/facts/uniqueness';
import { tagWords } from '@/features/generation/language/tag-words';
import { getStem } from '@/features/generation/language/text';
import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { listCategoryMembers } from '@/features/generation/terms/categories';
import { createTerm, createTermFromLabel } from '@/features/generation/terms/create-term';
import type { Term } from '@/features/generation/terms/term';
import { listMentions } from '@/features/generation/terms/vocabulary';
import { MCQ_OPTION_COUNT } from '@/features/questions/question-format';
import { shuffleItems, type RandomSource } from '@/lib/random';

const NUMBER = /\d[\d,]*(?:\.(\d+))?/;
const NAMING_QUESTION = /\b(?:called|known as|named|most|least)\b|\b(?:is|the) \w+est\b/;
const YEAR_STEPS = [2, 3, 4, 6];
const RECENT_YEAR = 2005;
const MAX_PERCENTAGE = 100;

/**
 * Supplies wrong answers where the notes hold too few of the answer's kind. Only a fact with one
 * possible answer gets any, because the notes cannot show that an outside term is wrong.
 */
export function listSupplementaryTerms(
  fact: Fact,
  { vocabulary, isFactList }: NotesProfile,
  random: RandomSource,
): Term[] {
  const { term } = fact;
  const identifiesPerson =
    term.kind === 'person' && fact.specificity === 'defining' && / (?:is|was) the /.test(fact.clue);
  if (fact.specificity !== 'unique' && !identifiesPerson) return [];
  if (term.kind === 'year' || term.kind === 'quantity') {
    return listNearbyNumbers(term, random).map((text) => createTerm(text, vocabulary));
  }
  // "Mercury" is a planet only where the clue speaks of one.
  const isCategoryNamed = fact.clueStems.includes(getStem(term.category ?? ''));
  if ((!isFactList && !isCategoryNamed) || isOpenCard(fact)) return [];
  return shuffleItems(listCategoryMembers(term), random)
    .map((member) => createTermFromLabel(member, vocabulary))
    .filter((member) => listMentions(vocabulary, member.key).length === 0);
}

/** "Which planet has rings?" has more answers than the one on its card. */
function isOpenCard({ pattern, clue }: Fact): boolean {
  return (
    pattern === matchQuestionAndAnswer &&
    !NAMING_QUESTION.test(clue) &&
    !isUniqueDescription(tagWords(clue))
  );
}

/** Returns evenly spaced numbers, among which the answer is as likely to be an end as a middle. */
function listNearbyNumbers(term: Term, random: RandomSource): string[] {
  const [digits = '', decimals = ''] = NUMBER.exec(term.text) ?? [];
  if (/\d[-–]\d/.test(term.text)) return [];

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
