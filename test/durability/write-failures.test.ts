import { type FailureRule, type ProcessServices, startProcess } from '@test/durability/app-process';
import { listStorageFaults, readTables } from '@test/durability/inspect-storage';
import { seedLibrary, syncProgress } from '@test/durability/seed-library';
import {
  ATOMIC_ACTIONS,
  IMPORT_ACTIONS,
  type SeededAction,
  TASK_OPTIONS,
} from '@test/durability/write-actions';
import { asyncNoop, attemptAsync, delay, once } from 'es-toolkit';

import { recoverImports } from '@/features/extraction/recover-imports';
import { retryImport } from '@/features/extraction/retry-import';
import { deleteAllData } from '@/features/settings/delete-all-data';
import { listSavedSources } from '@/features/sources/source-repository';

type Recovery = (services: ProcessServices) => Promise<void>;

const getSeed = once(seedLibrary);
const getUnchangedRun = once(() => runAndRestart(asyncNoop, asyncNoop));

/** Runs `action` on the seeded library, kills the app, restarts it and then runs `recover`. */
async function runAndRestart(action: SeededAction, recover: Recovery, shouldFail?: FailureRule) {
  const { state, rows } = await getSeed();
  const firstProcess = await startProcess(state, shouldFail);
  const [error] = await attemptAsync(() => action(firstProcess.services, rows));

  const { services, killProcess } = await startProcess(await firstProcess.killProcess());
  await recoverImports(services);
  // The launch does not await its sweep of orphaned files.
  await delay(0);
  const faults = await listStorageFaults(services);
  const tables = await readTables(services.database);

  await recover(services);
  return {
    isRejected: error !== null,
    writeCount: firstProcess.getWriteCount(),
    faults,
    tables,
    recoveredTables: await readTables(services.database),
    recoveredCloudFiles: JSON.parse((await killProcess()).cloudText),
  };
}

/** Runs `action` twice for each of its writes: with that write failing, and with all from it on. */
async function failEachWrite(action: SeededAction, recover: Recovery = asyncNoop) {
  const unchanged = await getUnchangedRun();
  const completed = await runAndRestart(action, recover);
  expect(completed).toMatchObject({ isRejected: false, faults: [] });
  expect(completed.tables).not.toEqual(unchanged.tables);

  const failures = [];
  for (let failingIndex = 0; failingIndex < completed.writeCount; failingIndex += 1) {
    failures.push(
      await runAndRestart(action, recover, (writeIndex) => writeIndex === failingIndex),
      await runAndRestart(action, recover, (writeIndex) => writeIndex >= failingIndex),
    );
  }
  return { unchanged, completed, failures };
}

describe.each(Object.entries(ATOMIC_ACTIONS))('A failed write while %s', (_name, action) => {
  const getRuns = once(() => failEachWrite(action));

  it('leaves consistent rows and files', async () => {
    for (const { faults } of (await getRuns()).failures) expect(faults).toEqual([]);
  });

  it('stores nothing if the action rejects, and everything if it resolves', async () => {
    const { unchanged, completed, failures } = await getRuns();
    for (const { isRejected, tables } of failures) {
      expect(tables).toEqual(isRejected ? unchanged.tables : completed.tables);
    }
  });
});

describe.each(Object.entries(IMPORT_ACTIONS))('A failed write while %s', (_name, action) => {
  const getRuns = once(() =>
    failEachWrite(action, async (services) => {
      for (const { id } of await listSavedSources(services.database)) {
        await retryImport(services, { ...TASK_OPTIONS, sourceId: id });
      }
    }),
  );

  it('leaves consistent rows and files', async () => {
    for (const { faults } of (await getRuns()).failures) expect(faults).toEqual([]);
  });

  it('loses no answer', async () => {
    const { unchanged, failures } = await getRuns();
    for (const { tables } of failures) expect(tables.Attempt).toEqual(unchanged.tables.Attempt);
  });

  it('does not reject once every source is stored', async () => {
    const { completed, failures } = await getRuns();
    for (const { tables } of failures.filter((failure) => failure.isRejected)) {
      expect(tables).not.toEqual(completed.tables);
    }
  });

  it('leaves each source readable by a retry, or failed with the real cause', async () => {
    const { failures } = await getRuns();
    for (const { errorCode } of failures.flatMap((failure) => failure.recoveredTables.Source)) {
      expect([null, 'DISK_FULL']).toContain(errorCode);
    }
  });
});

describe('A failed write while deleting all data', () => {
  const getRuns = once(() => failEachWrite(deleteAllData));

  it('leaves consistent rows and files', async () => {
    for (const { faults } of (await getRuns()).failures) expect(faults).toEqual([]);
  });

  it('deletes every row or none', async () => {
    const { unchanged, completed, failures } = await getRuns();
    for (const { tables } of failures) {
      expect([unchanged.tables, completed.tables]).toContainEqual(tables);
    }
  });
});

describe('A failed write while syncing', () => {
  const getRuns = once(() => failEachWrite(syncProgress, syncProgress));

  it('leaves consistent rows and files', async () => {
    for (const { faults } of (await getRuns()).failures) expect(faults).toEqual([]);
  });

  it('rejects without recording a cloud error', async () => {
    for (const failure of (await getRuns()).failures) {
      expect(failure).toMatchObject({
        isRejected: true,
        tables: { SyncState: [{ errorCode: null }] },
      });
    }
  });

  it('loses no pulled answer once sync runs again', async () => {
    const { completed, failures } = await getRuns();
    for (const { recoveredTables } of failures) {
      expect(recoveredTables.Attempt).toEqual(completed.tables.Attempt);
    }
  });

  it('loses no queued change once sync runs again', async () => {
    const { completed, failures } = await getRuns();
    for (const { recoveredCloudFiles } of failures) {
      expect(recoveredCloudFiles).toEqual(completed.recoveredCloudFiles);
    }
  });
});
