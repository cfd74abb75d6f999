import { partition } from 'es-toolkit';

import { suitsType } from '@/features/generation/facts/fact';
import type { IndexedNotes, Passage } from '@/features/generation/index-notes';
import { formatIdentity, getPassageKey } from '@/features/generation/question-identity';
import { buildCandidates } from '@/features/generation/questions/build-candidate';
import type { Candidate } from '@/features/generation/questions/candidate';
import { createCandidateRater } from '@/features/generation/ranking/rate-candidate';
import { rankPassages, type RegionLayout } from '@/features/generation/selection/rank-passages';
import { QUESTION_TYPES } from '@/features/questions/question-format';
import type { TimeSlicer } from '@/lib/time-slicer';
import type { GenerationRequest } from '@/types/generation';
import type { QuestionDraft, QuestionType } from '@/types/question';

/** Questions are built for more passages than requested, to leave a choice. */
const SPARE_PASSAGE_COUNT = 3;
const MIN_PASSAGE_COUNT = 18;
/** A passage with no regular question counts for less, so that the search for better ones goes on. */
const RESERVE_PASSAGE_WEIGHT = 0.5;
const ASKED_PASSAGE_PENALTY = 6;
/** Checking a distractor reads all its mentions, so trying every row of a long table is quadratic. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 150;

type ShortlistRequest = Pick<GenerationRequest, 'count' | 'types' | 'existingQuestions'> & {
  layout: RegionLayout;
  slicer: TimeSlicer;
  onProgress: (fraction: number) => void;
};

/** Builds new questions for the most promising passages, those never asked about first. */
export async function buildShortlist(
  notes: IndexedNotes,
  { count, types, existingQuestions, layout, slicer, onProgress }: ShortlistRequest,
): Promise<Candidate[]> {
  const identities = new Set(
    await slicer.mapItems(existingQuestions, (question) => identifyQuestion(question, notes)),
  );
  const hasQuestion = ({ key }: Passage, type: QuestionType): boolean =>
    identities.has(formatIdentity(type, key));
  const isAsked = (passage: Passage): boolean =>
    QUESTION_TYPES.some((type) => hasQuestion(passage, type));
  const [askedPassages, newPassages] = partition(rankPassages(notes.passages, layout), isAsked);

  const maxPassageCount = Math.max(MIN_PASSAGE_COUNT, count + SPARE_PASSAGE_COUNT);
  const rateCandidate = createCandidateRater(notes);
  const shortlist: Candidate[] = [];
  let passageCount = 0;
  let failureCount = 0;
  await slicer.mapItems([...newPassages, ...askedPassages], (passage) => {
    if (passageCount >= maxPassageCount || failureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return;
    const openTypes = types.filter((type) => !hasQuestion(passage, type));
    if (!openTypes.some((type) => passage.facts.some((fact) => suitsType(fact, type)))) return;

    const penalty = isAsked(passage) ? ASKED_PASSAGE_PENALTY : 0;
    const candidates = buildCandidates(passage, openTypes, notes)
      .map(rateCandidate)
      .map((candidate) => ({ ...candidate, score: candidate.score - penalty }));
    failureCount = candidates.length === 0 ? failureCount + 1 : 0;
    if (candidates.length === 0) return;

    shortlist.push(...candidates);
    passageCount += candidates.some(({ isReserve }) => !isReserve) ? 1 : RESERVE_PASSAGE_WEIGHT;
    onProgress(Math.min(1, passageCount / maxPassageCount));
  });
  return shortlist;
}

function identifyQuestion(question: QuestionDraft, { pages }: IndexedNotes): string | null {
  const page = pages.get(question.pageIndex);
  return page ? formatIdentity(question.type, getPassageKey(question, page)) : null;
}
