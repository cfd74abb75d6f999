import { assertProAccess } from '@/features/billing/tier-checks';
import { findLimitViolation, ImportLimitError } from '@/features/extraction/import-limits';
import type { ImportProgress, ProgressOptions } from '@/features/extraction/import-progress';
import { discardSources } from '@/features/extraction/pipeline/discard-sources';
import { extractSource } from '@/features/extraction/pipeline/extract-source';
import {
  type PlanInput,
  planSources,
  type SourcePlan,
} from '@/features/extraction/pipeline/plan-sources';
import { stageSource } from '@/features/extraction/pipeline/stage-source';
import { assertNotCancelled } from '@/lib/cancellation';
import { ignoreCleanupError } from '@/lib/ignore-cleanup-error';
import type { ExtractionServices, PickedFile } from '@/types/extraction';
import type { StorageServices } from '@/types/services';

export type { PageRangeRequest } from '@/features/extraction/pipeline/plan-sources';

type ImportServices = StorageServices & ExtractionServices;

/** A null `subjectId` imports for a quick quiz. */
export type ImportInput = PlanInput &
  ProgressOptions<ImportProgress> & { subjectId: string | null };

/**
 * Turns picked files into sources and returns their ids, failed sources included. A rejection
 * leaves no rows or files, except that a `TierLimitError` keeps the picked files for a rerun.
 */
export async function importFiles(services: ImportServices, input: ImportInput): Promise<string[]> {
  const violation = findLimitViolation(input.files);
  if (violation) {
    await discardPickedFiles(services, input.files);
    throw new ImportLimitError(violation);
  }
  if (input.files.length > 1) await assertProAccess(services.database, 'batchImport');

  let plans: SourcePlan[] = [];
  try {
    plans = await planSources(services, input);
    await importSources(services, plans, input);
    return plans.map((plan) => plan.id);
  } catch (error) {
    await discardSources(services, plans);
    throw error;
  } finally {
    await discardPickedFiles(services, input.files);
  }
}

async function importSources(
  services: ImportServices,
  plans: readonly SourcePlan[],
  { subjectId, signal, onProgress }: ImportInput,
): Promise<void> {
  // The whole batch is staged first, so that a restart loses none of its files.
  const readablePlans: SourcePlan[] = [];
  for (const plan of plans) {
    if ((await stageSource(services, plan, subjectId)) === 'extracting') readablePlans.push(plan);
    assertNotCancelled(signal);
  }

  for (const plan of readablePlans) {
    const file = { title: plan.title, fileIndex: plans.indexOf(plan), fileCount: plans.length };
    await extractSource(services, plan.id, {
      signal,
      onProgress: (pageProgress) => onProgress({ ...file, ...pageProgress }),
    });
    assertNotCancelled(signal);
  }
}

function discardPickedFiles(
  { filePicker }: ImportServices,
  files: readonly PickedFile[],
): Promise<void> {
  return filePicker.discardFiles(files).catch(ignoreCleanupError);
}
