import { hasQuota } from '@/features/billing/tier-checks';
import { getSessionResults, type SessionResults } from '@/features/quiz/session-results';
import { listSubjects } from '@/features/subjects/subject-repository';
import type { StorageServices } from '@/types/services';
import type { Subject } from '@/types/subject';

export type ResultsData = SessionResults & { unlockedSubjects: Subject[]; canAddSubject: boolean };

export async function loadResults(
  { database }: StorageServices,
  sessionId: string,
): Promise<ResultsData> {
  const subjects = await listSubjects(database);
  return {
    ...(await getSessionResults(database, sessionId)),
    unlockedSubjects: subjects.filter((subject) => !subject.isLocked),
    canAddSubject: await hasQuota(database, 'subjects', 1),
  };
}
