export class CancelledError extends Error {
  override name = 'CancelledError';

  constructor() {
    super('The operation was cancelled');
  }
}

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new CancelledError();
}
