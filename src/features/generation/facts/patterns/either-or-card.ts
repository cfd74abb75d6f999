import { readCard } from '@/features/generation/facts/card';
import { removeElaboration } from '@/features/generation/facts/card-answer';
import type { FactPattern } from '@/features/generation/facts/fact';
import { describeSwap } from '@/features/generation/facts/false-statement';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { removeLeadingArticle } from '@/features/generation/language/articles';
import { isNounPhrase } from '@/features/generation/language/noun-phrase';
import { tagWords } from '@/features/generation/language/tag-words';
import { capitalizeText } from '@/features/generation/language/text';
import { createPhraseTerm } from '@/features/generation/terms/create-term';
import { listCollectiveOptions } from '@/features/questions/collective-options';
import { CLOZE_GAP } from '@/features/questions/question-format';

const SCORE = 7.5;
const ALTERNATIVE_QUESTION = /^(is|are|was|were) (.+?) (an? )?([\w-]+) or (an? )?([\w-]+)\?$/i;

/** The learner's own card that offers two answers: "Is a keel heavy or light?". */
export const matchEitherOrCard: FactPattern = (sentence, vocabulary) => {
  const card = readCard(sentence);
  const [, verb, subject, firstArticle = '', first, secondArticle = '', second] =
    ALTERNATIVE_QUESTION.exec(card?.front ?? '') ?? [];
  if (!card || !verb || !subject || !first || !second) return [];
  if (
    !firstArticle !== !secondArticle ||
    !isNounPhrase(tagWords(`the ${removeLeadingArticle(subject)}`))
  )
    return [];

  const alternatives = [
    { article: firstArticle, word: first },
    { article: secondArticle, word: second },
  ];
  const answer = removeLeadingArticle(removeElaboration(card.back)).toLowerCase();
  const right = alternatives.find(({ word }) => word.toLowerCase() === answer);
  const wrong = alternatives.find((alternative) => alternative !== right);
  if (!right || !wrong) return [];

  const opening = `${capitalizeText(subject)} ${verb.toLowerCase()} `;
  const prompt = `${opening}${right.article && 'a(n) '}${CLOZE_GAP}.`;
  const wrongOptions = [wrong.word, ...listCollectiveOptions([first, second])];
  return [
    {
      term: createPhraseTerm(right.word, vocabulary),
      clue: subject,
      question: prompt,
      frame: { before: opening + right.article, after: '.', takesArticle: false },
      specificity: 'unique',
      score: SCORE - getContextPenalty(tagWords(opening + right.word)),
      types: ['mcq', 'tf'],
      claim: {
        reversal: {
          text: `${opening}${wrong.article}${wrong.word}.`,
          change: describeSwap(right.word, wrong.word),
        },
        isPredictable: false,
        choice: { prompt, answer: right.word, wrongOptions },
      },
      pool: 'either-or cards',
      relatedSpan: card.frontSentence,
      quote: `${card.front} ${card.back}`,
    },
  ];
};
