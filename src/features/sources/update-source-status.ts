import { resolveImportSubjectId } from '@/features/sources/resolve-import-subject';
import { updateSource } from '@/features/sources/source-repository';
import type { Transaction } from '@/types/database';
import type { Source, SourceErrorCode } from '@/types/source';

/** Stores `source` as failed with `errorCode`, or as ready if `errorCode` is null. */
export async function updateSourceStatus(
  transaction: Transaction,
  source: Source,
  errorCode: SourceErrorCode | null,
): Promise<void> {
  // A failed source uses no quota, so it needs some to stay in its subject once it is ready.
  const needsQuota = source.status === 'failed' && errorCode === null;
  await updateSource(transaction, {
    ...source,
    status: errorCode === null ? 'ready' : 'failed',
    errorCode,
    subjectId: needsQuota
      ? await resolveImportSubjectId(transaction, source.subjectId)
      : source.subjectId,
  });
}
