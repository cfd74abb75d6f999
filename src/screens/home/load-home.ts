import { listResumePoints, type ResumePoint } from '@/features/quiz/resume-points';
import {
  countReviewItemsDueBy,
  countSuspendedReviewItems,
  findNextDueAt,
} from '@/features/review/review-queue-repository';
import { listSubjects } from '@/features/subjects/subject-repository';
import { type SubjectSummary, summarizeSubject } from '@/features/subjects/subject-summary';
import type { StorageServices } from '@/types/services';

type HomeData = {
  now: number;
  subjects: SubjectSummary[];
  dueCount: number;
  suspendedCount: number;
  nextDueAt: number | null;
  resumePoints: ResumePoint[];
};

export async function loadHome({ database, clock }: StorageServices): Promise<HomeData> {
  const now = clock.getNow();
  const subjects: SubjectSummary[] = [];
  // Queries run in call order, so with `Promise.all` a write would wait for every summary.
  for (const subject of await listSubjects(database)) {
    subjects.push(await summarizeSubject(database, subject, now));
  }
  return {
    now,
    subjects,
    dueCount: await countReviewItemsDueBy(database, now),
    suspendedCount: await countSuspendedReviewItems(database),
    nextDueAt: await findNextDueAt(database, now),
    resumePoints: await listResumePoints(database),
  };
}
