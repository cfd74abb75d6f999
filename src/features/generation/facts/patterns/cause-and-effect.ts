import type { FactPattern } from '@/features/generation/facts/fact';
import { listNounClasses } from '@/features/generation/language/lexicon';
import { isKnownVerb, tagWords } from '@/features/generation/language/tag-words';
import { countWords, quoteText, trimFinalPunctuation } from '@/features/generation/language/text';
import { isBodyNode } from '@/features/generation/outline/build-outline';
import { applyMidSentenceCase, createPhraseTerm } from '@/features/generation/terms/create-term';

const SCORE = 5.5;
const MIN_WORD_COUNT = 2;
const MAX_WORD_COUNT = 9;
const COMPARATIVE = /^(?:more|less|fewer|higher|lower|faster|slower|bigger|larger|smaller) /i;
/** "Frayed ropes -> replace them" is a step of a procedure, not a consequence. */
const INSTRUCTION = /^\w+[^s] (?:it|them)$/;
const ARROW = / ?(?:→|⇒|[-=]+>) ?/;

/** Shorthand for a consequence: "warm water -> less oxygen", "ban trawling → protect the seabed". */
export const matchCauseAndEffect: FactPattern = ({ node, text }, vocabulary) => {
  if (!/[→⇒>]/.test(text)) return [];

  const [cause = '', effect = ''] = text.split(ARROW, 2).map(trimFinalPunctuation);
  if (
    !isBodyNode(node) ||
    INSTRUCTION.test(effect) ||
    !isShortPhrase(cause) ||
    !(isOutcomeNoun(effect) || (isShortPhrase(effect) && [effect, cause].some(describesChange)))
  )
    return [];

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

/** True for "fatigue" and "disorder". */
function isOutcomeNoun(text: string): boolean {
  return /^[a-z]+$/.test(text) && listNounClasses(text).includes('state');
}

function isShortPhrase(text: string): boolean {
  const wordCount = countWords(text);
  return wordCount >= MIN_WORD_COUNT && wordCount <= MAX_WORD_COUNT && !/[:=+(]/.test(text);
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
