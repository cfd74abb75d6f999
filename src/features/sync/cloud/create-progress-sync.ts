import { orderBy, uniqBy } from 'es-toolkit';

import {
  formatFileContent,
  formatFileName,
  parseFileContent,
  parseFileName,
  type SyncFile,
} from '@/features/sync/cloud/sync-file';
import type {
  ChangeBatch,
  CloudFileStore,
  ProgressSync,
  PullResult,
  SyncCursor,
} from '@/types/sync';

/** A pull stops reading files at this many changes, which keeps each merge's transaction short. */
const PULL_PAGE_SIZE = 5000;

/** Keeps each batch in a file that only its own installation writes, so writes never conflict. */
export function createProgressSync(store: CloudFileStore): ProgressSync {
  return {
    requestAccess: () => store.requestAccess(),
    push: (batch) => pushBatch(store, batch),
    pull: (since) => pullChanges(store, since),
  };
}

async function pushBatch(store: CloudFileStore, batch: ChangeBatch): Promise<void> {
  await store.writeFile(formatFileName(batch), formatFileContent(batch.changes));
  for (const { name, batchId, changeCount } of await listSyncFiles(store)) {
    if (batchId === batch.id && changeCount < batch.changes.length) await store.deleteFile(name);
  }
}

async function pullChanges(store: CloudFileStore, since: SyncCursor): Promise<PullResult> {
  const files = selectLatestVersions(await listSyncFiles(store));
  const result: PullResult = {
    changes: [],
    cursor: { ...since },
    hasMore: false,
    hasLostChanges: isBehindCursor(files, since),
    errorCode: null,
  };

  for (const file of files) {
    const seenCount = since[file.batchId] ?? 0;
    if (file.changeCount <= seenCount) continue;
    if (result.changes.length >= PULL_PAGE_SIZE) return { ...result, hasMore: true };

    const content = parseFileContent(await store.readFile(file.name));
    if ('errorCode' in content) {
      result.errorCode = content.errorCode;
    } else {
      result.changes.push(...content.changes.slice(seenCount));
      result.cursor[file.batchId] = file.changeCount;
    }
  }
  return result;
}

function isBehindCursor(files: readonly SyncFile[], cursor: SyncCursor): boolean {
  const countsByBatchId = new Map(files.map((file) => [file.batchId, file.changeCount]));
  return Object.entries(cursor).some(
    ([batchId, seenCount]) => (countsByBatchId.get(batchId) ?? 0) < seenCount,
  );
}

async function listSyncFiles(store: CloudFileStore): Promise<SyncFile[]> {
  const fileNames = await store.listFiles();
  return fileNames.flatMap((name) => parseFileName(name) ?? []);
}

function selectLatestVersions(files: readonly SyncFile[]): SyncFile[] {
  return uniqBy(orderBy(files, ['changeCount'], ['desc']), (file) => file.batchId);
}
