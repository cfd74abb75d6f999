import type { Library, LibraryQuestion } from '@/features/library/library-repository';
import type { QuestionType } from '@/types/question';
import type { Source, SourceKind } from '@/types/source';

/** Null admits every value. `kind` applies to sources; `type` and `status` apply to questions. */
export type LibraryFilters = {
  subjectId: string | null;
  kind: SourceKind | null;
  type: QuestionType | null;
  status: 'inReview' | 'flagged' | null;
};

export const EMPTY_FILTERS: LibraryFilters = {
  subjectId: null,
  kind: null,
  type: null,
  status: null,
};

export function filterLibrary(
  { sources, questions }: Library,
  { subjectId, kind, type, status }: LibraryFilters,
): Library {
  const hasSubject = (source: Source): boolean =>
    subjectId === null || source.subjectId === subjectId;
  const hasKind = (source: Source): boolean => kind === null || source.kind === kind;
  const hasType = (question: LibraryQuestion): boolean => type === null || question.type === type;
  const hasStatus = (question: LibraryQuestion): boolean =>
    status === null || (status === 'flagged' ? question.flagged : question.isInReview);

  return {
    sources: sources.filter((source) => hasSubject(source) && hasKind(source)),
    questions: questions.filter(
      (question) => hasSubject(question.source) && hasType(question) && hasStatus(question),
    ),
  };
}
