import { CloudStorage } from 'react-native-cloud-storage';

import { createICloudFileStore } from '@/features/sync/cloud/icloud-file-store';
import { SignedOutError } from '@/features/sync/cloud/signed-out-error';

jest.mock('react-native-cloud-storage');
jest.mock('@react-native-google-signin/google-signin', () => {
  throw new Error('The native module RNGoogleSignin is not linked on iOS');
});

const storage = jest.mocked(CloudStorage.prototype);

beforeEach(() => {
  jest.resetAllMocks();
  storage.isCloudAvailable.mockResolvedValue(true);
});

it('lists a file that is not downloaded under its real name', async () => {
  storage.readdir.mockResolvedValue(['a.json', '.b.json.icloud']);

  expect(await createICloudFileStore().listFiles()).toEqual(['a.json', 'b.json']);
});

it('downloads a file that is not on the device, and waits for it', async () => {
  storage.exists.mockResolvedValue(false);
  storage.readFile.mockRejectedValueOnce(new Error('File not found')).mockResolvedValue('content');

  expect(await createICloudFileStore().readFile('b.json')).toBe('content');
  expect(storage.triggerSync).toHaveBeenCalledWith('b.json');
});

it('throws SignedOutError without an iCloud account', async () => {
  storage.isCloudAvailable.mockResolvedValue(false);

  await expect(createICloudFileStore().listFiles()).rejects.toThrow(SignedOutError);
});

it('pulls on iOS without loading Google sign-in', async () => {
  storage.readdir.mockResolvedValue([]);
  const { deviceProgressSync } = require('@/features/sync/cloud/device-progress-sync');

  expect(await deviceProgressSync.pull({})).toMatchObject({ changes: [] });
});
