import { analyzeNotes } from '@/features/generation/analyze-notes';
import type { FactPattern } from '@/features/generation/facts/fact';
import { MIN_FACT_SCORE } from '@/features/generation/facts/score-fact';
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

/** Returns every askable fact that `pattern` finds in `text`. */
export async function listMatches(pattern: FactPattern, text: string) {
  const { sentences, vocabulary } = await analyzeNotes(createPages(text), createTimeSlicer(signal));
  return sentences
    .flatMap((sentence) => pattern(sentence, vocabulary))
    .filter((match) => match.score >= MIN_FACT_SCORE);
}

/** Returns the prompt and the answer of each of `listMatches`. */
export async function applyPattern(pattern: FactPattern, text: string) {
  const matches = await listMatches(pattern, text);
  return matches.map((match) => [formatPrompt(match, match.term.article), match.term.text]);
}
