import { hasProAccess } from '@/features/billing/tier-checks';
import { resolveImportSubjectId } from '@/features/sources/resolve-import-subject';
import { getSubject } from '@/features/subjects/subject-repository';
import type { SqlReader } from '@/types/database';
import type { Subject } from '@/types/subject';

type ImportTarget = {
  /** Null if the import runs as a quick quiz. */
  subject: Subject | null;
  isAtSourceLimit: boolean;
  isPro: boolean;
};

export async function loadImportTarget(
  reader: SqlReader,
  requestedSubjectId: string | null,
): Promise<ImportTarget> {
  const subjectId = await resolveImportSubjectId(reader, requestedSubjectId);
  return {
    subject: subjectId === null ? null : await getSubject(reader, subjectId),
    isAtSourceLimit: subjectId !== requestedSubjectId,
    isPro: await hasProAccess(reader),
  };
}
