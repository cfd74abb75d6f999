import { indexNotes } from '@/features/generation/index-notes';
import { buildCandidates } from '@/features/generation/questions/build-candidate';
import { createSignalReader } from '@/features/generation/ranking/measure-signals';
import { splitPastedText } from '@/features/notes/split-pasted-text';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { createTimeSlicer } from '@/lib/time-slicer';
import type { QuestionDraft } from '@/types/question';

import type { Example } from './fit-logistic-model';

type Rating = Pick<QuestionDraft, 'topic' | 'prompt' | 'options' | 'answer'> & {
  isAcceptable: boolean;
};

/** Pairs each rating with the signals of its question. A question that `text` no longer gives is skipped. */
export async function listExamples(text: string, ratings: readonly Rating[]): Promise<Example[]> {
  const verdictsByKey = new Map(
    ratings.map((rating) => [getQuestionKey(rating), rating.isAcceptable]),
  );
  const pages = splitPastedText(text).map((pageText, pageIndex) => ({ pageIndex, text: pageText }));
  const notes = await indexNotes(pages, createTimeSlicer(new AbortController().signal));
  const readSignals = createSignalReader(notes);

  return notes.passages
    .flatMap((passage) => buildCandidates(passage, QUESTION_TYPES, notes))
    .flatMap((candidate) => {
      const isAcceptable = verdictsByKey.get(getQuestionKey(candidate.question));
      return isAcceptable === undefined ? [] : { signals: readSignals(candidate), isAcceptable };
    });
}

function getQuestionKey({ topic, prompt, options, answer }: Omit<Rating, 'isAcceptable'>): string {
  return JSON.stringify([topic, prompt, options, answer]);
}
