import { createFakeClock } from '@test/fakes/fake-clock';
import { createFakeFilePicker } from '@test/fakes/fake-file-picker';
import { createFakeImageStore } from '@test/fakes/fake-image-store';
import { fixedPdfReader } from '@test/fakes/fake-pdf-reader';
import { fixedTextRecognizer } from '@test/fakes/fake-text-recognizer';
import { nodeCrypto } from '@test/fakes/node-crypto';
import { wrapSqlJsDatabase } from '@test/fakes/sqlite-connection';
import initSqlJs from 'sql.js';

import { ExtractionError } from '@/features/extraction/extraction-error';
import { ruleBasedGenerator } from '@/features/generation/rule-based-generator';
import { createProgressSync } from '@/features/sync/cloud/create-progress-sync';
import { createDatabase } from '@/lib/database/create-database';
import type { SqliteConnection } from '@/types/database';

import {
  createFakeCloudFileStore,
  createMemoryJsonFile,
} from '../../dev/sync/fake-cloud-file-store';

/** Everything that outlives a process. */
export type StoredState = {
  databaseFile: Uint8Array;
  imageUrisByPath: ReadonlyMap<string, string>;
  cloudText: string;
  now: number;
  /** Processes that start from one state create the same ids, so their results are comparable. */
  idCount: number;
};

/** Tells whether the write with this zero-based index fails. */
export type FailureRule = (writeIndex: number) => boolean;

export type ProcessServices = Awaited<ReturnType<typeof startProcess>>['services'];

export const EMPTY_STATE: StoredState = {
  databaseFile: new Uint8Array(),
  imageUrisByPath: new Map(),
  cloudText: '',
  now: Date.UTC(2027, 0, 8, 10),
  idCount: 0,
};

/** Starts the app's services on a copy of `state`. Statements, commits and file changes are writes. */
export async function startProcess(state: StoredState, shouldFail: FailureRule = () => false) {
  const { Database } = await initSqlJs();
  const sqlJsDatabase = new Database(state.databaseFile.slice());
  const imageUrisByPath = new Map(state.imageUrisByPath);
  const cloudFile = createMemoryJsonFile();
  await cloudFile.writeText(state.cloudText);
  let { idCount } = state;
  let writeCount = 0;

  function injectFailure<Input extends unknown[], Result>(
    write: (...input: Input) => Promise<Result>,
    error: Error,
  ) {
    return (...input: Input) =>
      shouldFail(writeCount++) ? Promise.reject(error) : write(...input);
  }

  const databaseError = new Error('database or disk is full');
  const deletionError = new Error('The file could not be deleted');
  const { execAsync, runAsync, getAllAsync } = wrapSqlJsDatabase(sqlJsDatabase);
  const commitTransaction = injectFailure(() => execAsync('COMMIT'), databaseError);
  const connection: SqliteConnection = {
    execAsync: (script) => (script === 'COMMIT' ? commitTransaction() : execAsync(script)),
    runAsync: injectFailure(runAsync, databaseError),
    getAllAsync,
  };
  const imageStore = createFakeImageStore(imageUrisByPath);
  const filePicker = createFakeFilePicker();

  const services = {
    database: createDatabase(async () => connection),
    imageStore: {
      ...imageStore,
      saveFile: injectFailure(imageStore.saveFile, new ExtractionError('DISK_FULL')),
      deleteImages: injectFailure(imageStore.deleteImages, deletionError),
      deleteAllFiles: injectFailure(imageStore.deleteAllFiles, deletionError),
    },
    filePicker: {
      ...filePicker,
      discardFiles: injectFailure(filePicker.discardFiles, deletionError),
    },
    clock: createFakeClock(state.now),
    crypto: { ...nodeCrypto, createId: () => `id-${String(++idCount).padStart(4, '0')}` },
    progressSync: createProgressSync(createFakeCloudFileStore(cloudFile)),
    textRecognizer: fixedTextRecognizer,
    pdfReader: fixedPdfReader,
    questionGenerator: ruleBasedGenerator,
  };

  /** Ends the process without warning. An open transaction is lost. */
  async function killProcess(): Promise<StoredState> {
    const databaseFile = sqlJsDatabase.export();
    sqlJsDatabase.close();
    const cloudText = await cloudFile.readText();
    return { databaseFile, imageUrisByPath, cloudText, now: services.clock.getNow(), idCount };
  }

  return { services, getWriteCount: () => writeCount, killProcess };
}
