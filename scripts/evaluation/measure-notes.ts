import { sumBy } from 'es-toolkit';

import { getPhraseKey } from '@/features/generation/language/text';
import { findQuestionFault } from '@/features/generation/validate-question';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import type { QuestionDraft } from '@/types/question';

import { BASELINES } from './baselines';
import { generateFromText } from './generate-from-text';

/** `count` out of `total`, so that the measures of several files can be added up. */
export type Measure = { name: string; count: number; total: number };

const DEFAULT_COUNT = 10;
const MAX_COUNT = 30;

/** Counts come from a default round; every other measure from a round of the largest size. */
export async function measureNotes(text: string, keyTerms: readonly string[]): Promise<Measure[]> {
  const mixedRound = await generateFromText(text, { count: DEFAULT_COUNT, types: QUESTION_TYPES });
  const mcqRound = await generateFromText(text, { count: DEFAULT_COUNT, types: ['mcq'] });
  const { pages, questions } = await generateFromText(text, {
    count: MAX_COUNT,
    types: QUESTION_TYPES,
  });

  const faults = questions.map((question) =>
    findQuestionFault(question, pages[question.pageIndex] ?? ''),
  );
  const measureRecall = (name: string, isAsked: typeof mentionsTerm): Measure => ({
    name,
    count: keyTerms.filter((term) => questions.some((question) => isAsked(question, term))).length,
    total: keyTerms.length,
  });
  return [
    { name: 'mixed', count: mixedRound.questions.length, total: DEFAULT_COUNT },
    { name: 'mcq only', count: mcqRound.questions.length, total: DEFAULT_COUNT },
    {
      name: 'grounded',
      count: faults.filter((fault) => fault === null).length,
      total: faults.length,
    },
    {
      name: 'leaks',
      count: faults.filter((fault) => fault === 'answerLeak').length,
      total: faults.length,
    },
    measureRecall('terms mentioned', mentionsTerm),
    measureRecall('terms asked', hasTermAsAnswerOrSubject),
    ...BASELINES.map(({ name, type, getCredit }) => {
      const questionsOfType = questions.filter((question) => question.type === type);
      return { name, count: sumBy(questionsOfType, getCredit), total: questionsOfType.length };
    }),
  ];
}

/** A term counts in any inflection, in the answer or the prompt, but not as a distractor. */
function mentionsTerm({ prompt, acceptedAnswers }: QuestionDraft, term: string): boolean {
  return [prompt, ...acceptedAnswers].some((text) =>
    ` ${getPhraseKey(text)} `.includes(` ${getPhraseKey(term)} `),
  );
}

/** The subject is what a statement or a cloze opens with, or what a question quotes. */
function hasTermAsAnswerOrSubject(
  { prompt, acceptedAnswers }: QuestionDraft,
  term: string,
): boolean {
  const getKey = (text: string): string => getPhraseKey(text.replace(/^(?:the|an?) /i, ''));
  return (
    [...acceptedAnswers, ...(prompt.match(/“[^”]+”/g) ?? [])].map(getKey).includes(getKey(term)) ||
    getKey(prompt).startsWith(`${getKey(term)} `)
  );
}
