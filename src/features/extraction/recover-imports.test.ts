import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '@test/create-test-services';
import { buildImageFile, buildPdfFile } from '@test/fakes/fake-files';
import { RECOGNIZED_TEXT } from '@test/fakes/fake-text-recognizer';
import { readStoredSource, runImport } from '@test/run-import';

import { recoverImports } from '@/features/extraction/recover-imports';
import { retryImport } from '@/features/extraction/retry-import';
import { deleteSources } from '@/features/sources/delete-sources';
import { listUnsavedSources } from '@/features/sources/source-repository';
import { CancelledError } from '@/lib/cancellation';
import type { PickedFile } from '@/types/extraction';

const SCANNED_PDF = buildPdfFile({ pages: [{}] });

/** Abandons an import during recognition, as a killed app does, and starts up again. */
async function restartDuringImport(file: PickedFile) {
  const services = createTestServices();
  await new Promise<void>((resolve) => {
    const textRecognizer = { recognizeText: () => new Promise<never>(() => resolve()) };
    void runImport({ ...services, textRecognizer }, [file]);
  });
  await recoverImports(services);
  const [source] = await listUnsavedSources(services.database);
  return { services, source };
}

it('marks an unfinished extraction as interrupted after a restart', async () => {
  const { source } = await restartDuringImport(buildImageFile());

  expect(source).toMatchObject({ status: 'failed', errorCode: 'INTERRUPTED' });
});

it('deletes only the files that no source refers to', async () => {
  const services = createTestServices();
  const [{ pages }] = await runImport(services, [buildImageFile()]);
  await services.imageStore.saveFile(buildImageFile().uri, 'orphan.jpg');

  await recoverImports(services);

  await waitFor(async () =>
    expect(await services.imageStore.listPaths()).toEqual([pages[0].imageUri]),
  );
});

it('deletes the kept PDF with its interrupted source', async () => {
  const { services, source } = await restartDuringImport(SCANNED_PDF);

  await deleteSources(services, [source.id]);

  expect(await services.imageStore.listPaths()).toEqual([]);
});

describe('retryImport', () => {
  it.each([
    ['photo', buildImageFile()],
    ['PDF', SCANNED_PDF],
  ])('reads an interrupted %s without picking it again', async (_name, file) => {
    const { services, source } = await restartDuringImport(file);

    await retryImport(services, {
      sourceId: source.id,
      signal: new AbortController().signal,
      onProgress: () => {},
    });

    expect(await readStoredSource(services, source.id)).toMatchObject({
      status: 'ready',
      pages: [{ text: RECOGNIZED_TEXT }],
    });
  });

  it('leaves the source ready for another retry after a cancellation', async () => {
    const { services, source } = await restartDuringImport(SCANNED_PDF);
    const controller = new AbortController();

    await expect(
      retryImport(services, {
        sourceId: source.id,
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toThrow(CancelledError);

    expect(await readStoredSource(services, source.id)).toMatchObject({ errorCode: 'INTERRUPTED' });
    expect(await services.imageStore.listPaths()).toEqual([`${source.id}.pdf`]);
  });
});
