import { cutText } from '@/features/generation/facts/cloze';
import type { FactMatch, FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { getSubjectWords, type Clause } from '@/features/generation/language/clause';
import { invertClause } from '@/features/generation/language/direct-question';
import { isOneOf, joinWords } from '@/features/generation/language/word';
import { createWordSet, MONTHS } from '@/features/generation/language/word-lists';
import { createYearTerm } from '@/features/generation/terms/create-term';
import { isYear, listYears } from '@/features/generation/terms/dates';

const DIRECT_SCORE = 7;
const CLOZE_SCORE = 6;
const MAX_QUESTION_LENGTH = 18;
const STATISTIC = /^as of | (?:was|were) \d|[$£€]\d|\d(?:%| percent| times| \w+ per | [mb]illion)/i;
const TIME_PREPOSITIONS = createWordSet('in of until from to year');
const YEAR_PARTS = createWordSet('early late');
const LAST_WORD_AND_DAY = /([a-z]+)(?: \d{1,2}\w{0,2})?,? $/;
/** "The Act of 1707 was passed" says only that it exists. */
const BARE_ENACTMENT = /^ was (?:enacted|passed|signed)(?! (?:by|in|to)\b)/;
const SECOND_YEAR = /^ (?:and|or) \d{4}/;
const TIME_OPENING = /^in (.+?),?$/i;

/** A sentence that dates an event: "The Berlin Wall fell in 1989". */
export const matchYearStatement: FactPattern = (sentence, vocabulary) => {
  if (!/\d/.test(sentence.text)) return [];

  return sentence.clauses.flatMap((clause) => {
    const text = joinWords(clause.words);
    // In "4 million cars were sold in 2012", the year only labels a statistic.
    const countsSubject = getSubjectWords(clause).some(
      (word) => word.tag === 'NUM' && !isYear(word.text),
    );
    if (countsSubject || STATISTIC.test(text) || text.includes(' same year')) return [];

    return listYears(text)
      .filter((year) => followsTimeWord(text.slice(0, year.index)))
      .filter((year) => canFollowYear(text.slice(year.index + year.text.length)))
      .map((year): FactMatch => {
        const question = askForYear(clause, year.text);
        return {
          term: createYearTerm(year.text, vocabulary),
          ...cutText(text, { start: year.index, end: year.index + year.text.length }),
          question,
          specificity: 'unique',
          score: (question ? DIRECT_SCORE : CLOZE_SCORE) - getContextPenalty(clause.words),
        };
      });
  });
};

function followsTimeWord(precedingText: string): boolean {
  const previousWord = LAST_WORD_AND_DAY.exec(precedingText.toLowerCase())?.[1] ?? '';
  return TIME_PREPOSITIONS.has(previousWord) || MONTHS.has(previousWord);
}

function canFollowYear(text: string): boolean {
  return !BARE_ENACTMENT.test(text) && !SECOND_YEAR.test(text);
}

/** Asks directly when "in <year>" opens or closes the clause. */
function askForYear(clause: Clause, year: string): string | null {
  const { words, subject } = clause;
  const phraseStart = words.length - 1 - year.split(' ').length;
  const closesClause =
    subject.start === 0 &&
    !isOneOf(words[phraseStart - 1], YEAR_PARTS) &&
    joinWords(words.slice(phraseStart)) === `in ${year}`;
  const opensClause = TIME_OPENING.exec(joinWords(words.slice(0, subject.start)))?.[1] === year;
  if (words.length > MAX_QUESTION_LENGTH || !(opensClause || closesClause)) return null;

  const invertedClause = invertClause(clause, closesClause ? phraseStart : words.length);
  return invertedClause && `In which year ${invertedClause}?`;
}
