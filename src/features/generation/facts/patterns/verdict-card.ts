import type { NoteSentence } from '@/features/generation/analyze-notes';
import { readCard, removeFrontMarker, type Card } from '@/features/generation/facts/card';
import type { FactPattern } from '@/features/generation/facts/fact';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import { tagWords } from '@/features/generation/language/tag-words';
import {
  capitalizeText,
  quoteText,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import {
  readInlineVerdict,
  readVerdict,
  removeTrueOrFalse,
} from '@/features/generation/outline/verdicts';
import { createPhraseTerm } from '@/features/generation/terms/create-term';

const SCORE = 7.5;
const CLOSED_QUESTION = /^(?:are|can|did|do|does|has|have|is|must|should|was|were|will) .*\?$/i;

/** The learner's own card with "True", "False", "Yes" or "No" on its back. */
export const matchVerdictCard: FactPattern = (sentence, vocabulary) => {
  const card = readJudgedStatement(sentence) ?? readCard(sentence);
  const verdict = readVerdict(card?.back ?? '');
  if (!card || verdict === undefined) return [];

  const front = capitalizeText(trimFinalPunctuation(removeTrueOrFalse(card.front)));
  const isQuestion = CLOSED_QUESTION.test(front);
  if (front.endsWith('?') && !isQuestion) return [];

  const statement = isQuestion ? `The answer to ${quoteText(front)} is yes` : front;
  const isFalse = !verdict;
  const reversal = isFalse ? { text: `${statement}.`, change: 'Your own card denies this.' } : null;
  return [
    {
      term: createPhraseTerm(statement, vocabulary),
      clue: `${statement}.`,
      question: null,
      frame: { before: '', after: '.', takesArticle: false },
      specificity: 'unique',
      score: SCORE - getContextPenalty(tagWords(front)),
      types: ['tf'],
      claim: { reversal, isPredictable: false, isAlwaysReversed: isFalse },
      pool: 'verdicts',
      relatedSpan: card.frontSentence,
      quote: `${card.front} – ${card.back}`,
    },
  ];
};

/** Reads "A ketch has one mast. (F)", whose last sentence this is. */
function readJudgedStatement({
  node,
  index,
  text,
}: NoteSentence): Pick<Card, 'front' | 'back' | 'frontSentence'> | null {
  const [statement] = node.sentences;
  const verdict = index === 1 && isBodyNode(node) ? readInlineVerdict(text) : undefined;
  if (!statement || verdict === undefined) return null;
  return {
    front: removeFrontMarker(statement.text),
    back: verdict ? 'True' : 'False',
    frontSentence: statement,
  };
}
