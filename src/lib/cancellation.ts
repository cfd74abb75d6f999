export class CancelledError extends Error {
  override name = 'CancelledError';

  constructor() {
    super('The operation was cancelled');
  }
}

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancelledError();
}

/** Runs `work`, but rejects as soon as `signal` aborts, without waiting for `work` to end. */
export async function rejectOnCancel<Result>(
  work: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  assertNotCancelled(signal);
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new CancelledError());
    signal.addEventListener('abort', handleAbort);
    void work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
