import type { FactPattern } from '@/features/generation/facts/fact';
import { hasArrow, splitAtArrows } from '@/features/generation/language/arrows';
import { isKnownVerb, tagWords } from '@/features/generation/language/tag-words';
import { countWords, quoteText } from '@/features/generation/language/text';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { applyMidSentenceCase, createPhraseTerm } from '@/features/generation/terms/create-term';

const SCORE = 5.5;
const MIN_WORD_COUNT = 2;
const MAX_WORD_COUNT = 9;
const COMPARATIVE = /^(?:more|less|fewer|higher|lower|faster|slower|bigger|larger|smaller) /i;
/** "Frayed ropes -> replace them" is a step of a procedure, not a consequence. */
const INSTRUCTION = /^\w+[^s] (?:it|them)$/;
const LABEL_OR_FORMULA_MARK = /[:=+(]/;

/** Shorthand for a consequence: "warm water -> less oxygen", "ban trawling → protect the seabed". */
export const matchCauseAndEffect: FactPattern = ({ node, text }, vocabulary) => {
  if (!isBodyNode(node) || !hasArrow(text)) return [];

  const [cause = '', effect = ''] = splitAtArrows(text);
  if (!isConsequence(cause, effect)) return [];

  return [
    {
      term: createPhraseTerm(effect, vocabulary),
      clue: cause,
      question: `Which result do your notes give for ${quoteText(applyMidSentenceCase(cause, vocabulary))}?`,
      frame: null,
      specificity: 'unique',
      score: SCORE,
      pool: 'effects',
    },
  ];
};

function isConsequence(cause: string, effect: string): boolean {
  if (!isShortPhrase(cause) || INSTRUCTION.test(effect)) return false;
  return isShortPhrase(effect) && [effect, cause].some(describesChange);
}

function isShortPhrase(text: string): boolean {
  const wordCount = countWords(text);
  return (
    wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT && !LABEL_OR_FORMULA_MARK.test(text)
  );
}

/** Arrows also join the steps of a route or a menu, which are nouns. */
function describesChange(phrase: string): boolean {
  const [word] = tagWords(phrase);
  if (!word) return false;
  return (
    COMPARATIVE.test(phrase) ||
    word.tag === 'VERB' ||
    (word.text === word.lowercase && isKnownVerb(word.text))
  );
}
