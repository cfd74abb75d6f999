import { indexNotes, type IndexedNotes } from '@/features/generation/passages';
import { formatIdentity, getPassageKey } from '@/features/generation/question-identity';
import { buildCandidate } from '@/features/generation/questions/build-candidates';
import type { Candidate } from '@/features/generation/questions/candidate';
import { rankPassages } from '@/features/generation/selection/rank-passages';
import { selectRound } from '@/features/generation/selection/select-round';
import { createTimeSlicer } from '@/features/generation/time-slicer';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import { createRandomSource, shuffleItems } from '@/lib/random';
import type { GenerationRequest, QuestionGenerator } from '@/types/generation';
import type { QuestionDraft } from '@/types/question';
import type { PageText } from '@/types/source';

/** The share of the progress bar that reading the notes takes. */
const INDEXING_SHARE = 0.7;
const PROGRESS_STEP = 0.02;
/** Questions are built for this many passages more than requested, to leave a choice. */
const SPARE_PASSAGE_COUNT = 10;
const ASKED_PASSAGE_PENALTY = 4;

export const ruleBasedGenerator: QuestionGenerator = { generateQuestions };

/** Returns every question that the rules can make from `pages`, one for each identity. */
export async function listCandidateQuestions(
  pages: readonly PageText[],
  signal: AbortSignal,
): Promise<QuestionDraft[]> {
  const slicer = createTimeSlicer(signal);
  const notes = await indexNotes(pages, slicer);
  const questionLists = await slicer.mapItems(notes.passages, (passage) =>
    QUESTION_TYPES.flatMap((type) => buildCandidate(passage, type, notes)?.question ?? []),
  );
  return questionLists.flat();
}

async function generateQuestions(request: GenerationRequest): Promise<QuestionDraft[]> {
  const { count, types, seed, signal, onProgress } = request;
  const slicer = createTimeSlicer(signal);
  const reportProgress = createProgressReporter(onProgress);
  await slicer.yieldToInterface();

  const notes = await indexNotes(request.pages, slicer, (fraction) =>
    reportProgress(fraction * INDEXING_SHARE, 0),
  );
  const existingIdentities = new Set(
    await slicer.mapItems(request.existingQuestions, (question) =>
      identifyQuestion(question, notes),
    ),
  );
  const isAsked = (key: string): boolean =>
    QUESTION_TYPES.some((type) => existingIdentities.has(formatIdentity(type, key)));

  const layout = { sentenceCount: notes.index.sentenceCount, regionCount: count };
  const rankedPassages = rankPassages(notes.passages, layout);
  const passages = [
    ...rankedPassages.filter(({ key }) => !isAsked(key)),
    ...rankedPassages.filter(({ key }) => isAsked(key)),
  ];
  const shortlistSize = count + SPARE_PASSAGE_COUNT;
  const shortlist: Candidate[][] = [];
  await slicer.mapItems(passages, (passage) => {
    if (shortlist.length >= shortlistSize) return;
    const penalty = isAsked(passage.key) ? ASKED_PASSAGE_PENALTY : 0;
    const candidates = types
      .filter((type) => !existingIdentities.has(formatIdentity(type, passage.key)))
      .flatMap((type) => buildCandidate(passage, type, notes) ?? [])
      .map((candidate) => ({ ...candidate, score: candidate.score - penalty }));
    if (candidates.length > 0) shortlist.push(candidates);

    const share = Math.min(1, shortlist.length / shortlistSize);
    reportProgress(INDEXING_SHARE + share * (1 - INDEXING_SHARE), Math.floor(share * count));
  });

  const round = await selectRound(shortlist.flat(), { count, layout, slicer });
  onProgress({ fraction: 1, readyCount: round.length });
  return shuffleItems(round, createRandomSource(seed)).map(({ question }) => question);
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

function identifyQuestion(question: QuestionDraft, { pages }: IndexedNotes): string | null {
  const page = pages.get(question.pageIndex);
  return page ? formatIdentity(question.type, getPassageKey(question, page)) : null;
}
