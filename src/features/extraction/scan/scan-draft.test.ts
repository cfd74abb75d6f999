import { createTestServices } from '@test/create-test-services';
import { createFakeFilePicker } from '@test/fakes/fake-file-picker';
import { buildImageFile } from '@test/fakes/fake-files';
import { slowTextRecognizer } from '@test/fakes/fake-text-recognizer';
import { readStoredSource } from '@test/run-import';
import { addShots, dropScanDraftFromMemory, leaveCameraOpen } from '@test/scan-draft';
import { setTier } from '@test/set-tier';
import { delay } from 'es-toolkit';

import { TierLimitError } from '@/features/billing/tier-rules';
import { recoverImports } from '@/features/extraction/recover-imports';
import { importScanDraft } from '@/features/extraction/scan/import-scan-draft';
import {
  discardScanDraft,
  removeShot,
  takeRecoverablePhoto,
} from '@/features/extraction/scan/scan-actions';
import {
  findScanDraft,
  listShotPaths,
  setScanDraft,
} from '@/features/extraction/scan/scan-draft-store';
import { deleteAllData } from '@/features/settings/delete-all-data';
import { CancelledError } from '@/lib/cancellation';
import type { Services } from '@/types/services';

const FIRST_TEXT = 'Ribosomes assemble proteins from amino acids.';
const SECOND_TEXT = 'Lysosomes digest worn-out organelles.';
const FIRST_SHOT = buildImageFile({ text: FIRST_TEXT });
const SECOND_SHOT = buildImageFile({ text: SECOND_TEXT });

async function restartProcess(services: Services) {
  await dropScanDraftFromMemory();
  await recoverImports(services);
  // The launch does not await its deletion of orphaned files.
  await delay(0);
}

function listShotUris({ imageStore }: Services) {
  return Promise.all(listShotPaths().map(imageStore.resolveUri));
}

function submitDraft(services: Services, options = {}) {
  const signal = new AbortController().signal;
  return importScanDraft(services, {
    draft: findScanDraft()!,
    signal,
    onProgress: () => {},
    ...options,
  });
}

function createServicesWithPendingPhoto(claimPendingPhoto = async () => SECOND_SHOT) {
  return createTestServices({ filePicker: { ...createFakeFilePicker(), claimPendingPhoto } });
}

describe('after a restart', () => {
  it('has the shots in their order', async () => {
    const services = createTestServices();
    await addShots(services, [FIRST_SHOT, SECOND_SHOT]);

    await restartProcess(services);

    expect(await listShotUris(services)).toEqual([FIRST_SHOT.uri, SECOND_SHOT.uri]);
  });

  it('omits a shot whose file is missing', async () => {
    const services = createTestServices();
    await addShots(services, [FIRST_SHOT, SECOND_SHOT]);
    await services.imageStore.deleteImages(listShotPaths().slice(0, 1));

    await restartProcess(services);

    expect(await listShotUris(services)).toEqual([SECOND_SHOT.uri]);
  });

  it('has no draft for shots that had already become a source', async () => {
    const services = createTestServices();
    await addShots(services, [FIRST_SHOT]);
    const draft = findScanDraft()!;
    await submitDraft(services);
    setScanDraft(draft);

    await restartProcess(services);

    expect(findScanDraft()).toBeNull();
  });
});

describe('a pending photo', () => {
  it('becomes the last shot if the camera was open', async () => {
    const services = createServicesWithPendingPhoto();
    await addShots(services, [FIRST_SHOT]);
    leaveCameraOpen(services);

    await restartProcess(services);

    expect(await listShotUris(services)).toEqual([FIRST_SHOT.uri, SECOND_SHOT.uri]);
  });

  it('is ignored if the camera had closed', async () => {
    const services = createServicesWithPendingPhoto();
    await addShots(services, [FIRST_SHOT]);
    await takeRecoverablePhoto(services, null);

    await restartProcess(services);

    expect(await listShotUris(services)).toEqual([FIRST_SHOT.uri]);
  });

  it('is stored before the temporary files are deleted', async () => {
    const services = createServicesWithPendingPhoto();
    const saveFile = jest.spyOn(services.imageStore, 'saveFile');
    const deleteTemporaryFiles = jest.spyOn(services.imageStore, 'deleteTemporaryFiles');
    leaveCameraOpen(services);

    await restartProcess(services);

    expect(saveFile.mock.invocationCallOrder[0]).toBeLessThan(
      deleteTemporaryFiles.mock.invocationCallOrder[0],
    );
  });

  it('leaves the earlier shots if it cannot be read', async () => {
    const services = createServicesWithPendingPhoto(() => Promise.reject(new Error('No file')));
    await addShots(services, [FIRST_SHOT]);
    leaveCameraOpen(services);

    await restartProcess(services);

    expect(await listShotUris(services)).toEqual([FIRST_SHOT.uri]);
  });

  it('leaves no draft if there is none', async () => {
    const services = createTestServices();
    leaveCameraOpen(services);

    await restartProcess(services);

    expect(findScanDraft()).toBeNull();
  });
});

describe('importScanDraft', () => {
  it('makes a page from each shot, in order', async () => {
    const services = createTestServices();
    await setTier(services, 'pro');
    await addShots(services, [FIRST_SHOT, SECOND_SHOT]);

    const sourceId = await submitDraft(services);

    expect(await readStoredSource(services, sourceId)).toMatchObject({
      kind: 'scan',
      pages: [{ text: FIRST_TEXT }, { text: SECOND_TEXT }],
    });
  });

  it('ends the draft before the pages are read', async () => {
    const services = createTestServices({ textRecognizer: slowTextRecognizer });
    await addShots(services, [FIRST_SHOT]);

    await new Promise((resolve) => void submitDraft(services, { onProgress: resolve }));

    expect(findScanDraft()).toBeNull();
  });

  it('keeps the shots if Free refuses them', async () => {
    const services = createTestServices();
    await addShots(services, [FIRST_SHOT, SECOND_SHOT]);

    await expect(submitDraft(services)).rejects.toThrow(TierLimitError);

    expect(await listShotUris(services)).toEqual([FIRST_SHOT.uri, SECOND_SHOT.uri]);
  });

  it('leaves no file after a cancellation', async () => {
    const services = createTestServices();
    await addShots(services, [FIRST_SHOT]);
    const controller = new AbortController();

    await expect(
      submitDraft(services, { signal: controller.signal, onProgress: () => controller.abort() }),
    ).rejects.toThrow(CancelledError);

    expect(await services.imageStore.listPaths()).toEqual([]);
  });
});

it('deletes the file of a removed shot', async () => {
  const services = createTestServices();
  await addShots(services, [FIRST_SHOT, SECOND_SHOT]);
  const [firstPath, secondPath] = listShotPaths();

  await removeShot(services, firstPath);

  expect(await services.imageStore.listPaths()).toEqual([secondPath]);
});

it('deletes the files of a discarded draft', async () => {
  const services = createTestServices();
  await addShots(services, [FIRST_SHOT, SECOND_SHOT]);

  await discardScanDraft(services);

  expect(await services.imageStore.listPaths()).toEqual([]);
});

it('has no draft after "Delete all data"', async () => {
  const services = createTestServices();
  await addShots(services, [FIRST_SHOT]);

  await deleteAllData(services);

  expect(findScanDraft()).toBeNull();
});
