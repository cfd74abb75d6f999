import { assertNotCancelled } from '@/lib/cancellation';
import type { Database } from '@/types/database';

/** Returns a view of `database` that rejects each call made after `signal` has aborted. */
export function createCancellableDatabase(database: Database, signal: AbortSignal): Database {
  async function runUnlessCancelled<Result>(call: () => Promise<Result>): Promise<Result> {
    assertNotCancelled(signal);
    return call();
  }

  return {
    getAll: (query) => runUnlessCancelled(() => database.getAll(query)),
    getFirst: (query) => runUnlessCancelled(() => database.getFirst(query)),
    getOne: (query) => runUnlessCancelled(() => database.getOne(query)),
    runTransaction: (work) => runUnlessCancelled(() => database.runTransaction(work)),
  };
}
