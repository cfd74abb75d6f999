import { countQuestionsBySubject } from '@/features/exam/exam-repository';
import { listSubjects } from '@/features/subjects/subject-repository';
import type { StorageServices } from '@/types/services';
import type { Subject } from '@/types/subject';

export type ExamSubject = Subject & { questionCount: number };

export async function loadExamSetup({ database }: StorageServices): Promise<ExamSubject[]> {
  const subjects = await listSubjects(database);
  const questionCounts = await countQuestionsBySubject(database);
  return subjects.map((subject) => ({
    ...subject,
    questionCount: questionCounts.get(subject.id) ?? 0,
  }));
}
