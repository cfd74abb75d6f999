import { assertProAccess } from '@/features/billing/tier-checks';
import type { ImportProgress, ProgressOptions } from '@/features/extraction/import-progress';
import { discardSources } from '@/features/extraction/pipeline/discard-sources';
import { extractSource } from '@/features/extraction/pipeline/extract-source';
import type { SourcePlan } from '@/features/extraction/pipeline/plan-sources';
import type { ReaderServices } from '@/features/extraction/pipeline/read-pages';
import { UNNAMED_FILE_TITLE } from '@/features/extraction/pipeline/source-title';
import { stageSource } from '@/features/extraction/pipeline/stage-source';
import { clearScanDraft, type ScanDraft } from '@/features/extraction/scan/scan-draft-store';
import { assertNotCancelled } from '@/lib/cancellation';
import type { StorageServices } from '@/types/services';

type ScanImportInput = ProgressOptions<ImportProgress> & { draft: ScanDraft };

/**
 * Turns `draft` into a source and returns its id. A rejection before the source is staged keeps the
 * draft. A later one, such as a cancellation, leaves no rows or files.
 */
export async function importScanDraft(
  services: StorageServices & ReaderServices,
  { draft, signal, onProgress }: ScanImportInput,
): Promise<string> {
  if (draft.shotPaths.length > 1) await assertProAccess(services.database, 'batchImport');

  const plan: SourcePlan = {
    id: draft.sourceId,
    title: UNNAMED_FILE_TITLE,
    kind: 'scan',
    content: { type: 'storedImages', paths: draft.shotPaths },
  };
  await stageSource(services, plan, draft.subjectId);
  clearScanDraft();

  try {
    await extractSource(services, plan.id, {
      signal,
      onProgress: (pageProgress) =>
        onProgress({ title: plan.title, fileIndex: 0, fileCount: 1, ...pageProgress }),
    });
    assertNotCancelled(signal);
    return plan.id;
  } catch (error) {
    await discardSources(services, [plan]);
    throw error;
  }
}
