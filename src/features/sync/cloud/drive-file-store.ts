import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import { isRejectedTokenError } from '@/features/sync/cloud/drive-errors';
import { SignedOutError } from '@/features/sync/cloud/signed-out-error';
import type { CloudFileStore } from '@/types/sync';

type GoogleSignInModule = typeof import('@react-native-google-signin/google-signin');

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const REQUEST_TIMEOUT_MS = 60_000;

export function createDriveFileStore(): CloudFileStore {
  // A top-level import would throw on iOS, where the package's native module is not linked.
  const { GoogleSignin }: GoogleSignInModule = require('@react-native-google-signin/google-signin');
  GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });

  const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, {
    scope: CloudStorageScope.AppData,
    timeout: REQUEST_TIMEOUT_MS,
  });

  async function requestAccess(): Promise<void> {
    await GoogleSignin.hasPlayServices();
    await GoogleSignin.signIn();
  }

  async function authorizeStorage(): Promise<string> {
    const { type } = await GoogleSignin.signInSilently();
    if (type !== 'success') throw new SignedOutError(CloudStorageProvider.GoogleDrive);
    const { accessToken } = await GoogleSignin.getTokens();
    storage.setProviderOptions({ accessToken });
    return accessToken;
  }

  async function runSignedIn<Result>(request: () => Promise<Result>): Promise<Result> {
    if (!GoogleSignin.hasPreviousSignIn()) {
      throw new SignedOutError(CloudStorageProvider.GoogleDrive);
    }
    const accessToken = await authorizeStorage();
    try {
      return await request();
    } catch (error) {
      if (!isRejectedTokenError(error)) throw error;
      await GoogleSignin.clearCachedAccessToken(accessToken);
      await authorizeStorage();
      return request();
    }
  }

  return {
    requestAccess,
    listFiles: () => runSignedIn(() => storage.readdir('/')),
    readFile: (fileName) => runSignedIn(() => storage.readFile(fileName)),
    writeFile: (fileName, content) => runSignedIn(() => storage.writeFile(fileName, content)),
    deleteFile: (fileName) => runSignedIn(() => storage.unlink(fileName)),
  };
}
