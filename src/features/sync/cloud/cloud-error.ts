/** A failure of `ProgressSync`, as opposed to one of the local database. */
export class CloudError extends Error {
  override name = 'CloudError';

  constructor(cause: unknown) {
    super('A ProgressSync call failed', { cause });
  }
}

export function throwCloudError(cause: unknown): never {
  throw new CloudError(cause);
}
