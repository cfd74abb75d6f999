import { importFiles, type ImportInput } from '@/features/extraction/import-files';
import { listPages } from '@/features/sources/page-repository';
import { getSource } from '@/features/sources/source-repository';
import type { PickedFile } from '@/types/extraction';
import type { StorageServices } from '@/types/services';

export async function readStoredSource({ database }: StorageServices, sourceId: string) {
  return { ...(await getSource(database, sourceId)), pages: await listPages(database, sourceId) };
}

/** Imports `files`, by default for a quick quiz, and returns each source with its pages. */
export async function runImport(
  services: Parameters<typeof importFiles>[0],
  files: PickedFile[],
  overrides: Partial<ImportInput> = {},
) {
  const sourceIds = await importFiles(services, {
    files,
    subjectId: null,
    signal: new AbortController().signal,
    onProgress: () => {},
    requestPageRange: async () => null,
    ...overrides,
  });
  return Promise.all(sourceIds.map((sourceId) => readStoredSource(services, sourceId)));
}
