import { hasProAccess } from '@/features/billing/tier-checks';
import { getLibrary, type Library } from '@/features/library/library-repository';
import { listSubjects } from '@/features/subjects/subject-repository';
import type { StorageServices } from '@/types/services';
import type { Subject } from '@/types/subject';

export type LibraryData = { now: number; library: Library; subjects: Subject[]; isPro: boolean };

export async function loadLibrary({ database, clock }: StorageServices): Promise<LibraryData> {
  return {
    now: clock.getNow(),
    library: await getLibrary(database),
    subjects: await listSubjects(database),
    isPro: await hasProAccess(database),
  };
}
