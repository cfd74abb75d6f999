import { deleteOrphanedFiles } from '@/features/extraction/delete-orphaned-files';
import { getErrorCode } from '@/features/extraction/extraction-error';
import { insertPendingPdf, type PendingPdf } from '@/features/extraction/extraction-repository';
import { getFileExtension } from '@/features/extraction/file-extension';
import type { SourcePlan } from '@/features/extraction/pipeline/plan-sources';
import { insertPages } from '@/features/sources/page-repository';
import { resolveImportSubjectId } from '@/features/sources/resolve-import-subject';
import { insertSource } from '@/features/sources/source-repository';
import type { Crypto, Services, StorageServices } from '@/types/services';
import type { SourceErrorCode, SourcePage, SourceStatus } from '@/types/source';

type StagingServices = StorageServices & Pick<Services, 'imageStore'>;

type StagedFiles = { pages: SourcePage[]; pendingPdf?: PendingPdf; errorCode?: SourceErrorCode };

/**
 * Moves a planned source's files into the image store and inserts its rows, after which the import
 * survives a restart. Returns the source's status: `extracting` or `failed`.
 */
export async function stageSource(
  services: StagingServices,
  plan: SourcePlan,
  subjectId: string | null,
): Promise<SourceStatus> {
  const { pages, pendingPdf, errorCode } = await saveFiles(services, plan).catch(
    async (error: unknown): Promise<StagedFiles> => {
      await deleteOrphanedFiles(services, plan.id);
      return { pages: [], errorCode: getErrorCode(error) };
    },
  );
  const status = errorCode ? 'failed' : 'extracting';

  await services.database.runTransaction(async (transaction) => {
    await insertSource(transaction, {
      ...plan,
      subjectId: await resolveImportSubjectId(transaction, subjectId),
      pageCount: pages.length,
      status,
      errorCode: errorCode ?? null,
      createdAt: services.clock.getNow(),
    });
    await insertPages(transaction, pages);
    if (pendingPdf) await insertPendingPdf(transaction, pendingPdf);
  });
  return status;
}

async function saveFiles(
  { imageStore, crypto }: StagingServices,
  { id: sourceId, content }: SourcePlan,
): Promise<StagedFiles> {
  switch (content.type) {
    case 'unreadable':
      return { pages: [], errorCode: content.errorCode };
    case 'pdf': {
      const path = `${sourceId}.pdf`;
      await imageStore.saveFile(content.file.uri, path);
      return { pages: [], pendingPdf: { sourceId, path, ...content.pageRange } };
    }
    case 'images': {
      const paths: string[] = [];
      for (const [pageIndex, file] of content.files.entries()) {
        const path = `${sourceId}-${pageIndex}${getFileExtension(file.uri)}`;
        await imageStore.saveFile(file.uri, path);
        paths.push(path);
      }
      return { pages: buildUnreadPages(crypto, sourceId, paths) };
    }
    case 'storedImages':
      return { pages: buildUnreadPages(crypto, sourceId, content.paths) };
  }
}

function buildUnreadPages(
  crypto: Crypto,
  sourceId: string,
  paths: readonly string[],
): SourcePage[] {
  return paths.map((imageUri, pageIndex) => ({
    id: crypto.createId(),
    sourceId,
    pageIndex,
    text: '',
    imageUri,
    ocrConfidence: 0,
  }));
}
