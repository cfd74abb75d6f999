import { omit } from 'es-toolkit';

import { SignedOutError } from '@/features/sync/cloud/signed-out-error';
import type { CloudFileStore } from '@/types/sync';

export const SYNC_MODES = ['working', 'failing', 'unavailable', 'stalled'] as const;

type SyncMode = (typeof SYNC_MODES)[number];

/** The file that holds a fake cloud. Stores that share one are devices on one account. */
export type JsonFile = {
  /** Resolves to an empty string until the first write. */
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
};

type FakeCloudFileStore = CloudFileStore & {
  /** Stalled calls continue in the new mode. */
  setMode: (mode: SyncMode) => void;
};

export function createMemoryJsonFile(): JsonFile {
  let content = '';
  return {
    readText: async () => content,
    writeText: async (text) => {
      content = text;
    },
  };
}

/** A cloud directory kept as one JSON object that maps file names to their content. */
export function createFakeCloudFileStore(jsonFile: JsonFile): FakeCloudFileStore {
  let mode: SyncMode = 'working';
  const stalledCallResolvers: (() => void)[] = [];

  async function loadFiles(): Promise<Record<string, string>> {
    while (mode === 'stalled') {
      await new Promise<void>((resolve) => stalledCallResolvers.push(resolve));
    }
    if (mode === 'failing') throw new Error('The fake cloud is in mode "failing"');
    if (mode === 'unavailable') throw new SignedOutError('fake');
    return JSON.parse((await jsonFile.readText()) || '{}');
  }

  function saveFiles(files: Record<string, string>): Promise<void> {
    return jsonFile.writeText(JSON.stringify(files));
  }

  return {
    requestAccess: () => Promise.resolve(),
    listFiles: async () => Object.keys(await loadFiles()),
    async readFile(fileName) {
      const content = (await loadFiles())[fileName];
      if (content === undefined) throw new Error(`The fake cloud has no fileName ${fileName}`);
      return content;
    },
    writeFile: async (fileName, content) =>
      saveFiles({ ...(await loadFiles()), [fileName]: content }),
    deleteFile: async (fileName) => saveFiles(omit(await loadFiles(), [fileName])),
    setMode(nextMode) {
      mode = nextMode;
      stalledCallResolvers.splice(0).forEach((resolve) => resolve());
    },
  };
}
