import { hasQuota } from '@/features/billing/tier-checks';
import { type ExamReport, getExamReport } from '@/features/exam/exam-report';
import { getSessionResults, type SessionResults } from '@/features/quiz/session-results';
import { listSources } from '@/features/sources/source-repository';
import { listSubjects } from '@/features/subjects/subject-repository';
import type { StorageServices } from '@/types/services';
import type { Subject } from '@/types/subject';

export type ResultsData = SessionResults & {
  examReport: ExamReport | null;
  unlockedSubjects: Subject[];
  canAddSubject: boolean;
  hasLockedSource: boolean;
  canAddMisses: boolean;
};

export async function loadResults(
  { database }: StorageServices,
  sessionId: string,
): Promise<ResultsData> {
  const results = await getSessionResults(database, sessionId);
  const subjects = await listSubjects(database);
  const sources = await listSources(database, results.session.sourceIds);
  return {
    ...results,
    examReport: results.session.mode === 'exam' ? await getExamReport(database, results) : null,
    unlockedSubjects: subjects.filter((subject) => !subject.isLocked),
    canAddSubject: await hasQuota(database, 'subjects', 1),
    canAddMisses: await hasQuota(database, 'reviewItems', results.unscheduledMissCount),
    hasLockedSource: sources.some((source) => source.isLocked),
  };
}
