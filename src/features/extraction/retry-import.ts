import type { ImportProgress, ProgressOptions } from '@/features/extraction/import-progress';
import { extractSource } from '@/features/extraction/pipeline/extract-source';
import type { ReaderServices } from '@/features/extraction/pipeline/read-pages';
import { getSource } from '@/features/sources/source-repository';
import type { StorageServices } from '@/types/services';

/** Rereads the stored files of an interrupted source. A cancellation leaves it interrupted. */
export async function retryImport(
  services: StorageServices & ReaderServices,
  { sourceId, signal, onProgress }: ProgressOptions<ImportProgress> & { sourceId: string },
): Promise<void> {
  const { title, errorCode } = await getSource(services.database, sourceId);
  // Rereading any other source would replace its text and delete its questions.
  if (errorCode !== 'INTERRUPTED') return;

  await extractSource(services, sourceId, {
    signal,
    onProgress: (pageProgress) =>
      onProgress({ title, fileIndex: 0, fileCount: 1, ...pageProgress }),
  });
}
