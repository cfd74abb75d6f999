import { Directory, File, Paths } from 'expo-file-system';

import { ExtractionError } from '@/features/extraction/extraction-error';
import type { ImageStore } from '@/types/extraction';

const STORE_DIRECTORY_NAME = 'page-images';

/** Where expo-image-picker, expo-document-picker and the native PDF renderer write. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'rendered-pages'];

/** An import stops while the database still has room to record the failure. */
const MIN_FREE_BYTE_COUNT = 20_000_000;

export const deviceImageStore: ImageStore = {
  saveFile: async (fileUri, path) => {
    if (Paths.availableDiskSpace < MIN_FREE_BYTE_COUNT) throw new ExtractionError('DISK_FULL');
    getStoreDirectory().create({ idempotent: true });
    await new File(fileUri).move(getStoredFile(path), { overwrite: true });
  },
  resolveUri: async (path) => getStoredFile(path).uri,
  // `list` would create a native object for each file.
  listPaths: async () => getStoreDirectory().info().files ?? [],
  deleteImages: async (paths) => paths.map(getStoredFile).forEach(deleteIfPresent),
  deleteTemporaryFiles: async () =>
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
  deleteAllFiles: async () => {
    // The directory itself stays, because it carries the iOS backup exclusion.
    await deviceImageStore.deleteImages(await deviceImageStore.listPaths());
    await deviceImageStore.deleteTemporaryFiles();
  },
};

export function deleteDeviceFile(fileUri: string): void {
  deleteIfPresent(new File(fileUri));
}

function getStoreDirectory(): Directory {
  return new Directory(Paths.document, STORE_DIRECTORY_NAME);
}

function getStoredFile(path: string): File {
  return new File(Paths.document, STORE_DIRECTORY_NAME, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
