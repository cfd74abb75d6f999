import { isEqual, uniq } from 'es-toolkit';

import { containsExpansion } from '@/features/generation/language/acronyms';
import { countWords } from '@/features/generation/language/text';
import { containsPhrase } from '@/features/notes/find-passage';
import { FORMULA_PLACEHOLDER } from '@/features/notes/strip-markup';
import {
  CLOZE_GAP,
  MCQ_OPTION_COUNT,
  TRUE_FALSE_OPTIONS,
} from '@/features/questions/question-format';
import { getAnswerKey } from '@/features/quiz/grade-short-answer';
import type { QuestionDraft } from '@/types/question';

type QuestionFault = 'invalidSpan' | 'invalidOptions' | 'answerNotInSpan' | 'answerLeak' | 'markup';

export const MAX_SHORT_ANSWER_WORD_COUNT = 4;

const MARKUP = /\*\*|__|==|`|\]\(|<\/?[a-z][^>]*>|\\[a-z]{2}|&#?\w+;|^#+ |\|/;

/** Returns the first reason to discard a question, or null. Every generator's output passes here. */
export function findQuestionFault(question: QuestionDraft, pageText: string): QuestionFault | null {
  const { type, spanStart, spanEnd, answer } = question;
  const passage = pageText.slice(spanStart, spanEnd);
  if (spanStart < 0 || spanEnd > pageText.length || passage.trim() === '') return 'invalidSpan';
  if (!hasValidOptions(question)) return 'invalidOptions';
  if (type !== 'tf' && !containsPhrase(passage, answer)) return 'answerNotInSpan';
  if (type !== 'tf' && leaksAnswer(question)) return 'answerLeak';
  return hasMarkup(question) ? 'markup' : null;
}

function hasValidOptions({ type, options, answer, acceptedAnswers }: QuestionDraft): boolean {
  if (!acceptedAnswers.includes(answer)) return false;
  switch (type) {
    case 'mcq':
      return (
        options.length === MCQ_OPTION_COUNT && options.includes(answer) && areDistinct(options)
      );
    case 'tf':
      return isEqual(options, TRUE_FALSE_OPTIONS) && options.includes(answer);
    case 'short':
      return options.length === 0 && countWords(answer) <= MAX_SHORT_ANSWER_WORD_COUNT;
  }
}

function areDistinct(options: readonly string[]): boolean {
  const keys = options.map(getAnswerKey).filter((key) => key !== '');
  return uniq(keys).length === options.length;
}

function leaksAnswer({ prompt, topic, acceptedAnswers }: QuestionDraft): boolean {
  return acceptedAnswers.some((answer) =>
    [prompt, topic ?? ''].some(
      (text) => containsPhrase(text, answer) || containsExpansion(text, answer),
    ),
  );
}

function hasMarkup({ prompt, topic, options }: QuestionDraft): boolean {
  return [prompt.replaceAll(CLOZE_GAP, ''), topic ?? '', ...options].some(
    (text) => MARKUP.test(text) || text.includes(FORMULA_PLACEHOLDER),
  );
}
