import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFakeCloudFileStore, type JsonFile } from './fake-cloud-file-store';

const FILE_NAME = 'dev-cloud.json';

async function getBrowserFileHandle(): Promise<FileSystemFileHandle> {
  const directory = await navigator.storage.getDirectory();
  return directory.getFileHandle(FILE_NAME, { create: true });
}

const browserJsonFile: JsonFile = {
  async readText() {
    const handle = await getBrowserFileHandle();
    return (await handle.getFile()).text();
  },
  async writeText(text) {
    const stream = await (await getBrowserFileHandle()).createWritable();
    await stream.write(text);
    await stream.close();
  },
};

const deviceJsonFile: JsonFile = {
  async readText() {
    const file = new File(Paths.document, FILE_NAME);
    return file.exists ? file.text() : '';
  },
  writeText: async (text) => new File(Paths.document, FILE_NAME).write(text),
};

export const devCloudFileStore = createFakeCloudFileStore(
  Platform.OS === 'web' ? browserJsonFile : deviceJsonFile,
);
