import { MONTHS } from '@/features/generation/language/word-lists';

const ERA = '(?:BCE|BC|CE|AD|bce|bc|ce|ad)';
const YEAR = `(?:\\d{1,4} ?${ERA}\\b|AD \\d{1,4}|(?:1\\d|20)\\d\\d)`;
/** Three digits are a year only in a phrase such as "fell in 476". */
const EARLY_YEAR = '(?<=\\b[Ii]n )\\d{3}(?=$|[,.])';
const MONTH = `(?:${[...MONTHS].join('|')})\\.?`;
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const FULL_DATE = `(?:${DAY} ${MONTH}|${MONTH}(?: ${DAY})?),? ${YEAR}`;
const YEAR_RANGE = `\\d{1,4}[-–]\\d{1,4} ${ERA}|AD \\d{1,4}[-–]\\d{1,4}|\\d{3,4} ?[-–] ?\\d{2,4}(?: ${ERA})?`;
const PERIOD = `${YEAR_RANGE}|${YEAR}s|(?:${DAY} and )?${DAY} centur(?:y|ies)(?: ${ERA})?`;

/** What precedes a date without changing its year: "c.", "late" or the "15-" of "15-24 July". */
const QUALIFIER = `(?:ca?\\. ?|(?:circa|early|mid|late|spring|summer|autumn|winter) |${DAY}[-–](?=${DAY} ${MONTH}))`;

const WHOLE_YEAR = new RegExp(`^${YEAR}$`);
const WHOLE_DATE = new RegExp(
  `^${QUALIFIER}?(?:${FULL_DATE}|${PERIOD}|${YEAR}(?:,? \\(?${MONTH}\\)?)?)$`,
  'i',
);
const YEAR_IN_TEXT = new RegExp(
  `(?<![\\w.,$£€/–-])(?:${YEAR}|${EARLY_YEAR})(?![\\w%/–-]|[.,]\\d)`,
  'g',
);
const RANGE_IN_TEXT = new RegExp(YEAR_RANGE, 'g');

const DATE_OPENING = new RegExp(
  `^${QUALIFIER}?(${FULL_DATE}|${YEAR_RANGE}|${YEAR}(?:, ${MONTH})?)(?: ?[-–—:] ?|,? )(?=\\D)`,
  'i',
);
const BRACKETED_YEAR = /^[[(](\d{3,4})[\])]/;
const MONTH_OPENING = new RegExp(
  `^(?:${DAY} ${MONTH}|${MONTH} \\d{1,2}|${MONTH}(?: ${DAY})?(?=[:,]| [-–]|(?<=\\.) ))(?:[:,]| [-–])? `,
  'i',
);

export function isYear(text: string): boolean {
  return WHOLE_YEAR.test(text);
}

/** True for "1066", "c. 1450", "14 July 1789", "1918 (Nov)", "1914–18" and "1920s". */
export function isDate(text: string): boolean {
  return WHOLE_DATE.test(text);
}

/** Finds the years that stand alone; the ends of a range and decades are left out. */
export function listYears(text: string): { text: string; index: number }[] {
  return [...text.matchAll(YEAR_IN_TEXT)].map((match) => ({ text: match[0], index: match.index }));
}

/** Splits "c. 450 BC Laws written" or "AD 43: Invasion" into its date and the rest. */
export function splitOpeningDate(text: string): { date: string; rest: string } | null {
  const [opening, date] = DATE_OPENING.exec(text) ?? [];
  return opening && date ? { date, rest: text.slice(opening.length) } : null;
}

/** Returns the other ways to type a year with its era: "AD 43" gives "43", "43 AD" and "43 CE". */
export function listYearSpellings(year: string): string[] {
  const digits = year.replace(/\D/g, '');
  if (!isYear(year) || digits === year) return [];

  const spellings = /bc/i.test(year)
    ? [`${digits} BC`, `${digits} BCE`]
    : [digits, `AD ${digits}`, `${digits} AD`, `${digits} CE`];
  return spellings.filter((spelling) => spelling !== year);
}

/** Drops the brackets around a year that opens `text`: "[1805] …". */
export function removeYearBrackets(text: string): string {
  return text.replace(BRACKETED_YEAR, '$1');
}

/** Drops the month and day that open an event of a known year: "Oct. 21: …". */
export function removeOpeningMonth(text: string): string {
  return text.replace(MONTH_OPENING, '');
}

/** Tells whether `text` has `year` as an end of a range, such as "793 - 1066". */
export function isEndOfRange(year: string, text: string): boolean {
  return text.match(RANGE_IN_TEXT)?.some((range) => range.includes(year)) ?? false;
}
