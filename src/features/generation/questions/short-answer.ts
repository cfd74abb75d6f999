import { uniq } from 'es-toolkit';

import { countWords } from '@/features/generation/language/text';
import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { getRevealedShare } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { hasRivalAnswer } from '@/features/generation/questions/could-be-right';
import { findTopic } from '@/features/generation/questions/topic';
import { explainFact, formatPrompt } from '@/features/generation/questions/wording';
import type { Term } from '@/features/generation/terms/term';
import { MAX_SHORT_ANSWER_WORD_COUNT } from '@/features/generation/validate-question';

/** With no options to choose from, a mere description may have several natural answers. */
const DESCRIPTIVE_PENALTY = 1.3;
const MIN_DESCRIPTIVE_SCORE = 6;
const MAX_REVEALED_SHARE = 0.5;
const WORD_CUE_PENALTY = 2;
const PENALTY_PER_EXTRA_WORD = 0.5;

export const buildShortAnswer: QuestionBuilder = (fact, index) => {
  const { term } = fact;
  const wordCount = countWords(term.text);
  const prompt = formatPrompt(fact, term.article);
  const hasOneSpelling = term.kind !== 'date' && term.kind !== 'phrase';
  if (
    !prompt ||
    !hasOneSpelling ||
    wordCount > MAX_SHORT_ANSWER_WORD_COUNT ||
    hasRivalAnswer(fact, index)
  ) {
    return null;
  }

  const isWeakClue =
    fact.specificity === 'descriptive' && !index.isFactList && fact.score < MIN_DESCRIPTIVE_SCORE;
  if (isWeakClue || getRevealedShare(term, fact) > MAX_REVEALED_SHARE) return null;

  const penalty =
    (fact.specificity === 'descriptive' ? DESCRIPTIVE_PENALTY : 0) +
    Math.max(0, wordCount - 2) * PENALTY_PER_EXTRA_WORD +
    WORD_CUE_PENALTY * getRevealedShare(term, fact);
  return {
    fact,
    score: fact.score - penalty,
    question: {
      ...fact.span,
      type: 'short',
      topic: findTopic(fact, [term], index.vocabulary),
      prompt,
      options: [],
      answer: term.text,
      acceptedAnswers: uniq([term.text, ...term.aliases, ...listOtherSpellings(term)]),
      explanation: explainFact(fact),
      optionExplanations: [],
      generator: 'ruleBased',
    },
  };
};

function listOtherSpellings({ kind, text }: Term): string[] {
  switch (kind) {
    case 'person':
      if (text.includes(' and ')) return [text.split(' and ').reverse().join(' and ')];
      return /(?<= )(?![IVX]+$|the )[^\s\d]{3,}$/i.exec(text.replace(/ (?:the|of) .*/, '')) ?? [];
    case 'place':
      return [text.replace(/^(?:mount|lake|river) | (?:ocean|river|desert)$/i, '')];
    case 'quantity': {
      const value = NUMBER_WORDS.indexOf(text.toLowerCase());
      return value >= 0 ? [String(value)] : [NUMBER_WORDS[Number(text)] ?? text];
    }
    default:
      return [];
  }
}
