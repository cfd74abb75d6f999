import { retry } from 'es-toolkit';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import { SignedOutError } from '@/features/sync/cloud/signed-out-error';
import type { CloudFileStore } from '@/types/sync';

/** iCloud lists a file that it has not downloaded as `.<name>.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
const DOWNLOAD_POLLING = { retries: 20, delay: 500 };

export function createICloudFileStore(): CloudFileStore {
  const storage = new CloudStorage(CloudStorageProvider.ICloud, {
    scope: CloudStorageScope.AppData,
  });

  async function runSignedIn<Result>(request: () => Promise<Result>): Promise<Result> {
    if (!(await storage.isCloudAvailable())) throw new SignedOutError(CloudStorageProvider.ICloud);
    return request();
  }

  async function listFiles(): Promise<string[]> {
    const entries = await storage.readdir('/');
    return entries.map((entry) => entry.replace(PLACEHOLDER_PATTERN, '$1'));
  }

  async function readFile(fileName: string): Promise<string> {
    if (await storage.exists(fileName)) return storage.readFile(fileName);
    // `triggerSync` only starts the download, and nothing reports its end.
    await storage.triggerSync(fileName);
    return retry(() => storage.readFile(fileName), DOWNLOAD_POLLING);
  }

  return {
    // The learner signs in to iCloud in the system settings; an app cannot ask.
    requestAccess: () => Promise.resolve(),
    listFiles: () => runSignedIn(listFiles),
    readFile: (fileName) => runSignedIn(() => readFile(fileName)),
    writeFile: (fileName, content) => runSignedIn(() => storage.writeFile(fileName, content)),
    deleteFile: (fileName) => runSignedIn(() => storage.unlink(fileName)),
  };
}
