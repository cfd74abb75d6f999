import { uniq } from 'es-toolkit';

import type { Fact } from '@/features/generation/facts/fact';
import { countWords, splitWords } from '@/features/generation/language/text';
import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import { getRevealedShare } from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { hasAlternativeAnswer } from '@/features/generation/questions/could-be-correct';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { findTopic } from '@/features/generation/questions/topic';
import { explainFact, formatPrompt } from '@/features/generation/questions/wording';
import { findSurname } from '@/features/generation/terms/name-lists';
import type { Term } from '@/features/generation/terms/term';
import { isSpecificWord } from '@/features/generation/terms/vague-terms';
import { MAX_SHORT_ANSWER_WORD_COUNT } from '@/features/generation/validate-question';

/** With no options to choose from, a mere description may have several natural answers. */
const OPEN_CLUE_PENALTY = 1.5;
const MIN_DESCRIPTIVE_SCORE = 6;
/** A shorter clue, such as "hunts at night", fits too many things. */
const MIN_SPECIFIC_WORD_COUNT = 3;
const PURPOSE_NOUN = /\b(?:approach|method|model|procedure|technique)s?\b(?! of| for| to)/;
const NAMING_VERB = / (?:called|known as)/;
const MAX_REVEALED_SHARE = 0.5;
const WORD_CUE_PENALTY = 2;
const PENALTY_PER_EXTRA_WORD = 0.5;

export const buildShortAnswer: QuestionBuilder = (fact, index) => {
  const { term } = fact;
  const wordCount = countWords(term.text);
  const prompt = formatPrompt(fact, term.article);
  const hasOneSpelling = term.kind !== 'date' && term.kind !== 'phrase';
  if (!prompt || !hasOneSpelling || wordCount > MAX_SHORT_ANSWER_WORD_COUNT) return null;

  const revealedShare = getRevealedShare(term, fact);
  if (revealedShare > MAX_REVEALED_SHARE || !hasOneAnswer(fact, index)) return null;

  const topic = findTopic(fact, [term], index.vocabulary);
  if (!topic && needsTopic(fact)) return null;

  const penalty =
    (fact.specificity === 'descriptive' || fact.isRemark ? OPEN_CLUE_PENALTY : 0) +
    Math.max(0, wordCount - 2) * PENALTY_PER_EXTRA_WORD +
    WORD_CUE_PENALTY * revealedShare;
  return {
    fact,
    score: fact.score - penalty,
    isWeak: fact.specificity === 'descriptive' && fact.clueStems.length < MIN_SPECIFIC_WORD_COUNT,
    question: {
      ...fact.span,
      type: 'short',
      topic,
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

function hasOneAnswer(fact: Fact, index: FactIndex): boolean {
  // In prose, a description fits more things than the one that the sentence is about.
  const isSpecific =
    fact.score >= MIN_DESCRIPTIVE_SCORE &&
    (index.isFactList || ['person', 'name'].includes(fact.term.kind));
  return (fact.specificity !== 'descriptive' || isSpecific) && !hasAlternativeAnswer(fact, index);
}

/** "The most popular method" relies on its section to say what the method is for. */
function needsTopic({ specificity, clue }: Fact): boolean {
  const words = splitWords(clue.toLowerCase().replace(NAMING_VERB, ''));
  return (
    specificity === 'defining' &&
    PURPOSE_NOUN.test(clue) &&
    words.filter(isSpecificWord).length < MIN_SPECIFIC_WORD_COUNT
  );
}

function listOtherSpellings({ kind, text }: Term): string[] {
  switch (kind) {
    case 'person':
      if (text.includes(' and ')) return [text.split(' and ').reverse().join(' and ')];
      return [findSurname(text) ?? text];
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
