import { deleteOrphanedFiles } from '@/features/extraction/delete-orphaned-files';
import type { SourcePlan } from '@/features/extraction/pipeline/plan-sources';
import { deleteSourceRows } from '@/features/sources/source-repository';
import type { Services } from '@/types/services';

/** Deletes whatever rows and files have been stored for `plans`. */
export async function discardSources(
  services: Pick<Services, 'database' | 'imageStore'>,
  plans: readonly SourcePlan[],
): Promise<void> {
  const sourceIds = plans.map((plan) => plan.id);
  await services.database.runTransaction((transaction) => deleteSourceRows(transaction, sourceIds));
  for (const sourceId of sourceIds) await deleteOrphanedFiles(services, sourceId);
}
