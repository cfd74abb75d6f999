import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createFilePicker } from '@/features/extraction/device/create-file-picker';

jest.mock('expo-image-picker');

const filePicker = createFilePicker(() => {});

it('reports a denied camera without opening it', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await filePicker.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

describe('claimPendingPhoto', () => {
  it('returns the pending image as a scan', async () => {
    const assets = [{ uri: 'file:///cache/shot.jpeg', width: 1, height: 1, fileName: 'shot.jpeg' }];
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });

    expect(await filePicker.claimPendingPhoto()).toMatchObject({
      uri: 'file:///cache/shot.jpeg',
      name: null,
      kind: 'scan',
    });
  });

  it.each([null, { canceled: true, assets: null }] as const)(
    'returns null for %j',
    async (result) => {
      jest.mocked(getPendingResultAsync).mockResolvedValue(result);

      expect(await filePicker.claimPendingPhoto()).toBeNull();
    },
  );

  it('rejects for an error result', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'No file' });

    await expect(filePicker.claimPendingPhoto()).rejects.toThrow('ERR_READ');
  });
});

it.each([
  ['image/png', 'screenshot'],
  ['image/heic', 'photo'],
])('gives a picked %s the kind %s', async (mimeType, kind) => {
  const assets = [{ uri: 'file:///cache/image', width: 1, height: 1, mimeType }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await filePicker.pickImages({ allowsMultiple: false })).toMatchObject([{ kind }]);
});

it('returns no files when the picker is dismissed', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickImages({ allowsMultiple: true })).toEqual([]);
});
