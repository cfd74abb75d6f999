import { difference, isEqual } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { tokenizeAnswer } from '@/features/quiz/tokenize-answer';

/** A typo counts as correct. */
export type Grade = 'correct' | 'typo' | 'incorrect';

type ShortAnswer = {
  response: string;
  acceptedAnswers: readonly string[];
  /** The learner's notes. A near miss that is a word of the notes is another term, not a typo. */
  sourceText: string;
};

const MIN_TYPO_ANSWER_LENGTH = 6;
const ARTICLES = new Set(['a', 'an', 'the']);
const MULTI_LETTER_WORD = /^[\p{L}\p{M}]{2,}$/u;
const ROMAN_NUMERAL = /^m{0,3}(cm|cd|d?c{0,3})(xc|xl|l?x{0,3})(ix|iv|v?i{0,3})$/;
const SPACE_OUTSIDE_NUMBERS = /(?<!\d) | (?!\d)/g;

export function gradeShortAnswer({ response, acceptedAnswers, sourceText }: ShortAnswer): Grade {
  if (response.trim() === '') return 'incorrect';

  const grades = acceptedAnswers.map((answer) => gradeAgainstAnswer(response, answer, sourceText));
  if (grades.includes('correct')) return 'correct';
  return grades.includes('typo') ? 'typo' : 'incorrect';
}

/** Returns a key that is equal for two answers that differ only in ways that grading ignores. */
export function getAnswerKey(answer: string): string {
  return joinTokens(getGradedTokens(answer, hasLabelA(answer, '')));
}

function gradeAgainstAnswer(response: string, answer: string, sourceText: string): Grade {
  const keepsLetterA = hasLabelA(answer, sourceText);
  const answerTokens = getGradedTokens(answer, keepsLetterA);
  const responseTokens = getGradedTokens(response, keepsLetterA);
  if (responseTokens.length === 0) return response.trim() === answer ? 'correct' : 'incorrect';

  const editDistance = distance(joinTokens(responseTokens), joinTokens(answerTokens));
  if (editDistance === 0) return 'correct';

  const isTypo =
    editDistance === 1 &&
    answerTokens.join(' ').length >= MIN_TYPO_ANSWER_LENGTH &&
    isEqual(getExactTokens(responseTokens), getExactTokens(answerTokens)) &&
    !namesAnotherTerm(responseTokens, answerTokens, sourceText);
  return isTypo ? 'typo' : 'incorrect';
}

/** A capital "A" is a label, not an article, in mid-sentence: "Vitamin A", "the A band". */
function hasLabelA(answer: string, sourceText: string): boolean {
  const labelIndex = tokenizeAnswer(answer).lastIndexOf('A');
  if (labelIndex === -1) return false;
  if (labelIndex > 0) return true;
  return sourceText.includes(`the ${answer}`) || sourceText.includes(`The ${answer}`);
}

/** Returns the lowercase tokens of `text` without articles. An article must precede a word. */
function getGradedTokens(text: string, keepsLetterA: boolean): string[] {
  const tokens = tokenizeAnswer(text.toLowerCase());
  const hasArticleA = !keepsLetterA && /(^|\s)a\s/i.test(text);
  return tokens.filter((token, index) => {
    const nextToken = tokens[index + 1];
    if (!ARTICLES.has(token) || nextToken === undefined) return true;
    return token === 'a' && !hasArticleA;
  });
}

/** Joins tokens so that spacing is ignored, except between numbers: "5 10" is not "510". */
function joinTokens(tokens: readonly string[]): string {
  return tokens.join(' ').replace(SPACE_OUTSIDE_NUMBERS, '');
}

/** Returns the tokens that allow no typo: numbers, units, labels, symbols and Roman numerals. */
function getExactTokens(tokens: readonly string[]): string[] {
  return tokens.filter((token, index) => {
    const followsNumber = /\d$/.test(tokens[index - 1] ?? '');
    return followsNumber || !MULTI_LETTER_WORD.test(token) || ROMAN_NUMERAL.test(token);
  });
}

function namesAnotherTerm(
  responseTokens: readonly string[],
  answerTokens: readonly string[],
  sourceText: string,
): boolean {
  const changedWords = difference(responseTokens, answerTokens).filter(
    (word) => !answerTokens.some((token) => token === `${word}s` || word === `${token}s`),
  );
  if (changedWords.length === 0) return false;

  const sourceWords = new Set(tokenizeAnswer(sourceText.toLowerCase()));
  return changedWords.some((word) => sourceWords.has(word));
}
