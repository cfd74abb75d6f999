import { removeCrossReferences } from '@/features/generation/facts/clean-text';
import { cutText } from '@/features/generation/facts/cloze';
import type { FactPattern } from '@/features/generation/facts/fact';
import { countWords } from '@/features/generation/language/text';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { createYearTerm } from '@/features/generation/terms/create-term';

const SCORE = 6;
const MIN_WORD_COUNT = 5;
const YEAR_AFTER_WORD = /(?<=\p{L} )(?:(?:1\d|20)\d\d(?=[ ,.]|$)|\d{3}(?= год))/u;
const NAME = / \p{Lu}/u;

/** Outside English: a sentence with a year and a name, such as "Colón llegó a América en 1492". */
export const matchForeignYear: FactPattern = (sentence, vocabulary) => {
  if (vocabulary.language.isEnglish || !isBodyNode(sentence.node)) return [];

  const text = removeCrossReferences(sentence.text);
  const year = YEAR_AFTER_WORD.exec(text);
  if (!year || !NAME.test(text) || countWords(text) < MIN_WORD_COUNT) return [];

  const cloze = cutText(text, { start: year.index, end: year.index + year[0].length });
  return [
    { term: createYearTerm(year[0], vocabulary), ...cloze, specificity: 'unique', score: SCORE },
  ];
};
