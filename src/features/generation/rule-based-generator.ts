import { sortBy } from 'es-toolkit';

import { indexNotes } from '@/features/generation/index-notes';
import { buildCandidates } from '@/features/generation/questions/build-candidate';
import type { Candidate } from '@/features/generation/questions/candidate';
import { buildShortlist } from '@/features/generation/selection/build-shortlist';
import { selectRound } from '@/features/generation/selection/select-round';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { createRandomSource, shuffleItems } from '@/lib/random';
import { createTimeSlicer } from '@/lib/time-slicer';
import type { GenerationRequest, QuestionGenerator } from '@/types/generation';
import type { QuestionDraft } from '@/types/question';
import type { PageText } from '@/types/source';

/** The share of the progress bar that reading the notes takes. */
const INDEXING_SHARE = 0.7;
const MIN_ROUND_SIZE = 5;
const PROGRESS_STEP = 0.02;

export const ruleBasedGenerator: QuestionGenerator = { generateQuestions };

/** Returns every question that the rules can make from `pages`, one for each identity. */
export async function listCandidateQuestions(
  pages: readonly PageText[],
  signal: AbortSignal,
): Promise<QuestionDraft[]> {
  const slicer = createTimeSlicer(signal);
  const notes = await indexNotes(pages, slicer);
  const questionLists = await slicer.mapItems(notes.passages, (passage) =>
    buildCandidates(passage, QUESTION_TYPES, notes).map(({ question }) => question),
  );
  return questionLists.flat();
}

async function generateQuestions(request: GenerationRequest): Promise<QuestionDraft[]> {
  const { count, seed, signal, onProgress } = request;
  const slicer = createTimeSlicer(signal);
  const reportProgress = createProgressReporter(onProgress);
  await slicer.yieldToInterface();

  const notes = await indexNotes(request.pages, slicer, (fraction) =>
    reportProgress(fraction * INDEXING_SHARE, 0),
  );
  // The first question also indexes the word lists, so it starts a slice of its own.
  await slicer.yieldToInterface();
  const layout = { sentenceCount: notes.index.sentenceCount, regionCount: count };
  const shortlist = await buildShortlist(notes, {
    ...request,
    layout,
    slicer,
    onProgress: (fraction) =>
      reportProgress(
        INDEXING_SHARE + fraction * (1 - INDEXING_SHARE),
        Math.floor(fraction * count),
      ),
  });

  // With one type there is no better way to ask a fact, and a short list is meant to be asked whole.
  const needsFullRound = request.types.length === 1 || notes.index.isShortFactList;
  const round = await selectRound(shortlist, {
    count,
    minCount: needsFullRound ? count : Math.max(MIN_ROUND_SIZE, count / 2),
    layout,
    slicer,
  });
  onProgress({ fraction: 1, readyCount: round.length });
  return orderRound(round, seed).map(({ question }) => question);
}

/** A last-resort prompt may quote the sentences before its own, so it follows their questions. */
function orderRound(round: readonly Candidate[], seed: number): Candidate[] {
  return sortBy(shuffleItems(round, createRandomSource(seed)), [
    ({ fact }) => (fact.isLastResort ? fact.sentence.position : -1),
  ]);
}

/** Reports only visible steps, because every report redraws the screen. */
function createProgressReporter(
  onProgress: GenerationRequest['onProgress'],
): (fraction: number, readyCount: number) => void {
  let reportedFraction = 0;
  return (fraction, readyCount) => {
    if (fraction - reportedFraction < PROGRESS_STEP) return;
    reportedFraction = fraction;
    onProgress({ fraction, readyCount });
  };
}
