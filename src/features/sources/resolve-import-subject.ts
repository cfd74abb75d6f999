import { hasQuota } from '@/features/billing/tier-checks';
import { getSubject } from '@/features/subjects/subject-repository';
import type { SqlReader } from '@/types/database';

/** Returns `subjectId` if it can take one more source, or null for a quick quiz. */
export async function resolveImportSubjectId(
  reader: SqlReader,
  subjectId: string | null,
): Promise<string | null> {
  if (subjectId === null) return null;
  const { isLocked } = await getSubject(reader, subjectId);
  return !isLocked && (await hasQuota(reader, 'sources', 1)) ? subjectId : null;
}
