import type { NoteSentence } from '@/features/generation/analyze-notes';
import { listEarlierSentences } from '@/features/generation/facts/earlier-sentences';
import type { FactPattern } from '@/features/generation/facts/fact';
import { refersOutside } from '@/features/generation/facts/outside-reference';
import { getContextPenalty } from '@/features/generation/facts/self-contained';
import {
  findTemplate,
  findValueRange,
  type Template,
} from '@/features/generation/facts/sentence-template';
import { findVerbLemma } from '@/features/generation/language/lexicon';
import {
  countWords,
  isContentWord,
  splitWords,
  trimFinalPunctuation,
} from '@/features/generation/language/text';
import { COPULAS } from '@/features/generation/language/word-lists';
import { listAdjacentNodes } from '@/features/generation/outline/build-outline';
import { createPhraseTerm } from '@/features/generation/terms/create-term';

const SCORES = { equation: 7, relation: 5.5 };
const MAX_SENTENCE_WORD_COUNT = 10;
const MAX_VALUE_WORD_COUNT = 5;
const NEIGHBOR_COUNT = 4;
const DENIED_VALUE = /^(?:never|not?) /;
/** What precedes the only value that a thing has. What a word "means" has synonyms. */
const EQUATING_OPENINGS = [
  / (?:equals|stands for) $/,
  /^the .+ (?:for|of) .+ is $/i,
  / in [A-Z]\w+ is $| is [A-Z]\w+ for $/, // a translation
  /\d is $/, // a calculation
];

/** One of several brief sentences with the same wording: "Vela means sail", "Ancla means anchor". */
export const matchParallelSentence: FactPattern = (sentence, vocabulary) => {
  const text = trimFinalPunctuation(sentence.text);
  if (!vocabulary.language.isEnglish || !isBrief(text)) return [];
  if (sentence.reference || sentence.words.slice(0, 1).some(refersOutside)) return [];

  const template = findTemplate(text, listNeighborTexts(sentence), (candidate) =>
    statesRelation(candidate, text),
  );
  const range = template && findValueRange(text, template);
  const value = range ? text.slice(range.start, range.end) : '';
  if (!template || !range || countWords(value) > MAX_VALUE_WORD_COUNT || DENIED_VALUE.test(value))
    return [];

  const [before, after] = [text.slice(0, range.start), `${text.slice(range.end)}.`];
  const isOnlyValue = EQUATING_OPENINGS.some((pattern) => pattern.test(before));
  // The slots of a translation may hold any word, "this" and "before" too.
  const score =
    isOnlyValue || before.endsWith(' means ')
      ? SCORES.equation
      : SCORES.relation - getContextPenalty(sentence.words);
  return [
    {
      term: createPhraseTerm(value, vocabulary),
      clue: before + after,
      question: null,
      frame: { before, after, takesArticle: false },
      specificity: 'unique',
      score,
      types: isOnlyValue ? ['mcq', 'tf'] : ['mcq'],
      isRemark: !isOnlyValue,
      pool: `values of ${template.opening}…${template.link}`,
    },
  ];
};

function isBrief(text: string): boolean {
  return countWords(text) <= MAX_SENTENCE_WORD_COUNT && !/[,:;?]/.test(text);
}

/** Sentences that share only "is" are not parallel, unless they are calculations. */
function statesRelation({ opening, link, ending }: Template, text: string): boolean {
  const hasVerb = splitWords(link).some((word) => COPULAS.has(word) || findVerbLemma(word));
  return (
    hasVerb && (splitWords(opening + link + ending).some(isContentWord) || /\d is \d/.test(text))
  );
}

function listNeighborTexts(sentence: NoteSentence): string[] {
  const { node, index } = sentence;
  const earlierSentences = listEarlierSentences(sentence, NEIGHBOR_COUNT);
  const laterSentences = [
    ...node.sentences.slice(index + 1),
    ...listAdjacentNodes(node, 'next', NEIGHBOR_COUNT).flatMap(({ sentences }) => sentences),
  ];
  return [...earlierSentences.slice(-NEIGHBOR_COUNT), ...laterSentences.slice(0, NEIGHBOR_COUNT)]
    .map(({ text }) => trimFinalPunctuation(text))
    .filter(isBrief);
}
