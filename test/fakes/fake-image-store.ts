import { encodeFakeUri } from '@test/fakes/fake-files';

export function createFakeImageStore(urisByPath = new Map<string, string>()) {
  return {
    saveFile: async (fileUri: string, path: string) => void urisByPath.set(path, fileUri),
    resolveUri: async (path: string) => urisByPath.get(path) ?? encodeFakeUri({}),
    listPaths: async () => [...urisByPath.keys()],
    deleteImages: async (paths: readonly string[]) =>
      paths.forEach((path) => urisByPath.delete(path)),
    deleteTemporaryFiles: async () => {},
    deleteAllFiles: async () => urisByPath.clear(),
  };
}
