import { hasProAccess } from '@/features/billing/tier-checks';
import { listSubjectSources, type SourceSummary } from '@/features/sources/source-repository';
import { getSubject } from '@/features/subjects/subject-repository';
import { type SubjectSummary, summarizeSubject } from '@/features/subjects/subject-summary';
import type { StorageServices } from '@/types/services';

type SubjectDetail = {
  now: number;
  subject: SubjectSummary;
  sources: SourceSummary[];
  isPro: boolean;
};

export async function loadSubjectDetail(
  { database, clock }: StorageServices,
  subjectId: string,
): Promise<SubjectDetail> {
  const now = clock.getNow();
  return {
    now,
    subject: await summarizeSubject(database, await getSubject(database, subjectId), now),
    sources: await listSubjectSources(database, subjectId),
    isPro: await hasProAccess(database),
  };
}
