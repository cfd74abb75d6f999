import { once } from 'es-toolkit';

import { ExtractionError } from '@/features/extraction/extraction-error';
import type { ImageStore } from '@/types/extraction';

import { writeFile } from './file-worker';

const objectUrlsByPath = new Map<string, string>();

const getStoreDirectory = once(async (): Promise<FileSystemDirectoryHandle> => {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('page-images', { create: true });
});

/** Keeps files in the origin private file system. A temporary file is an object URL. */
export const browserImageStore: ImageStore = {
  saveFile: async (fileUri, path) => {
    try {
      await writeFile(await getStoreDirectory(), path, fileUri);
    } catch (error) {
      if (!isDomException(error, 'QuotaExceededError')) throw error;
      throw new ExtractionError('DISK_FULL', { cause: error });
    }
    URL.revokeObjectURL(fileUri);
    releaseObjectUrl(path);
  },

  resolveUri: async (path) => {
    const directory = await getStoreDirectory();
    const file = await (await directory.getFileHandle(path)).getFile();
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(file);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },

  listPaths: async () => {
    const paths: string[] = [];
    for await (const path of (await getStoreDirectory()).keys()) paths.push(path);
    return paths;
  },

  deleteImages: async (paths) => {
    const directory = await getStoreDirectory();
    for (const path of paths) {
      releaseObjectUrl(path);
      await directory.removeEntry(path).catch((error: unknown) => {
        if (!isDomException(error, 'NotFoundError')) throw error;
      });
    }
  },

  // The browser releases object URLs when the page unloads.
  deleteTemporaryFiles: () => Promise.resolve(),

  deleteAllFiles: async () => browserImageStore.deleteImages(await browserImageStore.listPaths()),
};

function releaseObjectUrl(path: string): void {
  const objectUrl = objectUrlsByPath.get(path);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByPath.delete(path);
}

function isDomException(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}
