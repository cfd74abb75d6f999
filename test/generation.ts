import { maxBy } from 'es-toolkit';

import { analyzeNotes } from '@/features/generation/analyze-notes';
import type { FactPattern } from '@/features/generation/facts/fact';
import { MIN_FACT_SCORE } from '@/features/generation/facts/score-fact';
import { indexNotes } from '@/features/generation/index-notes';
import { parseClauses } from '@/features/generation/language/clause';
import { simplifyWords } from '@/features/generation/language/simplify-words';
import { tagWords } from '@/features/generation/language/tag-words';
import { buildCandidate } from '@/features/generation/questions/build-candidate';
import { formatPrompt } from '@/features/generation/questions/wording';
import {
  listCandidateQuestions,
  ruleBasedGenerator,
} from '@/features/generation/rule-based-generator';
import { splitPastedText } from '@/features/notes/split-pasted-text';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { createTimeSlicer } from '@/lib/time-slicer';
import type { GenerationRequest } from '@/types/generation';
import type { QuestionType } from '@/types/question';

const { signal } = new AbortController();

export function createPages(text: string) {
  return splitPastedText(text).map((pageText, pageIndex) => ({ pageIndex, text: pageText }));
}

export function generateRound(text: string, overrides: Partial<GenerationRequest> = {}) {
  return ruleBasedGenerator.generateQuestions({
    pages: createPages(text),
    count: 10,
    types: QUESTION_TYPES,
    existingQuestions: [],
    seed: 1,
    signal,
    onProgress: () => {},
    ...overrides,
  });
}

export async function listCandidates(text: string, type: QuestionType) {
  const questions = await listCandidateQuestions(createPages(text), signal);
  return questions.filter((question) => question.type === type);
}

export function analyzeText(text: string) {
  return analyzeNotes(createPages(text), createTimeSlicer(signal));
}

/** Indexes `text`. `getFact` returns the best askable fact with that answer, or throws. */
export async function indexText(text: string) {
  const { passages, index } = await indexNotes(createPages(text), createTimeSlicer(signal));
  const getFact = (answer: string) => {
    const fact = passages.flatMap(({ facts }) => facts).find(({ term }) => term.text === answer);
    if (!fact) throw new Error(`No askable fact has the answer "${answer}"`);
    return fact;
  };
  return { index, getFact };
}

export function parseWords(sentence: string) {
  return simplifyWords(tagWords(sentence));
}

export function parseFirstClause(sentence: string) {
  const [clause] = parseClauses(parseWords(sentence));
  if (!clause) throw new Error(`No clause was found in "${sentence}"`);
  return clause;
}

/** Returns every askable fact that `pattern` finds in `text`. */
export async function listMatches(pattern: FactPattern, text: string) {
  const { sentences, vocabulary } = await analyzeText(text);
  return sentences
    .flatMap((sentence) => pattern(sentence, vocabulary))
    .filter((match) => match.score >= MIN_FACT_SCORE);
}

/** Returns the prompt and the answer of each of `listMatches`. */
export async function applyPattern(pattern: FactPattern, text: string) {
  const matches = await listMatches(pattern, text);
  return matches.map((match) => [formatPrompt(match, match.term.article), match.term.text]);
}

/** Returns the question of `type` for the last askable passage of `text`, or throws. */
export async function buildLastCandidate(text: string, type: QuestionType) {
  const notes = await indexNotes(createPages(text), createTimeSlicer(signal));
  const passage = maxBy(notes.passages, ({ facts }) => facts[0].span.spanEnd);
  const candidate = passage && buildCandidate(passage, type, notes);
  if (!candidate) throw new Error(`The last passage gives no question of type "${type}"`);
  return { notes, candidate };
}
