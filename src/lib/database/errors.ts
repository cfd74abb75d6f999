export class DatabaseVersionError extends Error {
  override name = 'DatabaseVersionError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version ${storedVersion} exceeds the supported version ${supportedVersion}`);
  }
}

export class RowNotFoundError extends Error {
  override name = 'RowNotFoundError';

  constructor(statement: string) {
    super(`Query returned no row: ${statement}`);
  }
}
