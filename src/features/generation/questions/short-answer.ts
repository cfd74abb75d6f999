import { uniq } from 'es-toolkit';

import { measureInformation } from '@/features/generation/facts/clue-information';
import type { Fact } from '@/features/generation/facts/fact';
import { isTopicSentence } from '@/features/generation/facts/rate-description';
import { countWords } from '@/features/generation/language/text';
import { NUMBER_WORDS } from '@/features/generation/language/word-lists';
import {
  countRevealedWords,
  revealsMostOfAnswer,
} from '@/features/generation/questions/answer-cues';
import type { QuestionBuilder } from '@/features/generation/questions/candidate';
import { hasAlternativeAnswer } from '@/features/generation/questions/could-be-correct';
import type { FactIndex } from '@/features/generation/questions/fact-index';
import { narrowGap } from '@/features/generation/questions/narrow-gap';
import { findTopic } from '@/features/generation/questions/topic';
import { explainFact, formatPrompt } from '@/features/generation/questions/wording';
import { findSurname } from '@/features/generation/terms/name-lists';
import type { Term } from '@/features/generation/terms/term';
import { MAX_SHORT_ANSWER_WORD_COUNT } from '@/features/generation/validate-question';

/** With no options to choose from, a mere description may have several natural answers. */
const OPEN_CLUE_PENALTY = 1.5;
const MIN_DESCRIPTIVE_SCORE = 6;
/** A shorter clue, such as "hunts at night", fits too many things. */
const MIN_SPECIFIC_WORD_COUNT = 3;
const MIN_DEFINITION_INFORMATION = 1.75;
const MIN_DETAILED_INFORMATION = 6;
const PENALTY_PER_EXTRA_WORD = 0.5;
/** Without such a title, the surname names the husband. */
const SPOUSE_TITLE = /^(?:Lady|Madame|Mrs\.?) \S+$/;
const PLACE_NOUN = /^(?:mount|lake|river) | (?:ocean|river|desert)$/i;

export const buildShortAnswer: QuestionBuilder = (fact, index) => {
  const narrowQuestion = narrowGap(fact, index);
  const { term } = narrowQuestion ?? fact;
  const wordCount = countWords(term.text);
  const prompt = narrowQuestion?.prompt ?? formatPrompt(fact, term.article);
  const hasOneSpelling = term.kind !== 'date' && term.kind !== 'phrase';
  if (!prompt || !hasOneSpelling || wordCount > MAX_SHORT_ANSWER_WORD_COUNT) return null;

  if (!(narrowQuestion || isSpecific(fact, index)) || hasAlternativeAnswer(fact, index))
    return null;

  const penalty =
    (fact.specificity === 'descriptive' || fact.isRemark || narrowQuestion
      ? OPEN_CLUE_PENALTY
      : 0) +
    Math.max(0, wordCount - 2) * PENALTY_PER_EXTRA_WORD;
  return {
    fact,
    form: narrowQuestion ? 'narrowGap' : 'shortAnswer',
    score: fact.score - penalty,
    isReserve: narrowQuestion
      ? countRevealedWords(term.text, fact) > 0
      : isOpenDescription(fact, index) ||
        (fact.specificity !== 'unique' && revealsMostOfAnswer(fact)),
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

function isSpecific(fact: Fact, index: FactIndex): boolean {
  const { specificity, score, clueStems } = fact;
  if (specificity === 'unique') return true;
  if (specificity === 'defining')
    return measureInformation(fact, index) >= MIN_DEFINITION_INFORMATION;
  return score >= MIN_DESCRIPTIVE_SCORE && clueStems.length >= MIN_SPECIFIC_WORD_COUNT;
}

/** In prose, a description fits more things than its own term, unless it is rich in detail. */
function isOpenDescription(fact: Fact, index: FactIndex): boolean {
  const { specificity, term } = fact;
  if (specificity !== 'descriptive' || index.isFactList || isTopicSentence(fact)) return false;

  const isNamed = term.kind === 'person' || (term.kind === 'name' && term.category !== null);
  return !isNamed && measureInformation(fact, index) < MIN_DETAILED_INFORMATION;
}

function listOtherSpellings({ kind, text }: Term): string[] {
  switch (kind) {
    case 'person':
      if (text.includes(' and ')) return [text.split(' and ').reverse().join(' and ')];
      return SPOUSE_TITLE.test(text) ? [] : [findSurname(text) ?? text];
    case 'place':
      return [text.replace(PLACE_NOUN, '')];
    case 'quantity': {
      const value = NUMBER_WORDS.indexOf(text.toLowerCase());
      return value >= 0 ? [String(value)] : [NUMBER_WORDS[Number(text)] ?? text];
    }
    default:
      return [];
  }
}
