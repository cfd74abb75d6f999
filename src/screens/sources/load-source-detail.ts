import { listSourceQuestions } from '@/features/questions/question-repository';
import { type EditablePage, listEditablePages } from '@/features/sources/page-draft-repository';
import { getSource, type SourceSummary } from '@/features/sources/source-repository';
import { getSubject } from '@/features/subjects/subject-repository';
import type { Question } from '@/types/question';
import type { StorageServices } from '@/types/services';
import type { Subject } from '@/types/subject';

export type SourceDetail = {
  now: number;
  source: SourceSummary;
  subject: Subject | null;
  pages: EditablePage[];
  questions: Question[];
};

export async function loadSourceDetail(
  { database, clock }: StorageServices,
  sourceId: string,
): Promise<SourceDetail> {
  const source = await getSource(database, sourceId);
  return {
    now: clock.getNow(),
    source,
    subject: source.subjectId === null ? null : await getSubject(database, source.subjectId),
    pages: await listEditablePages(database, sourceId),
    questions: await listSourceQuestions(database, sourceId),
  };
}
