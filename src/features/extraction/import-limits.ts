import { MAX_PAGE_COUNT } from '@/features/notes/note-limits';
import type { PickedFile } from '@/types/extraction';

export const MAX_BATCH_FILE_COUNT = 20;

export const MAX_FILE_MEGABYTES = 200;

const BYTES_IN_MEGABYTE = 1_000_000;

/** Zero-based and inclusive. */
export type PageRange = { firstPageIndex: number; lastPageIndex: number };

export type LimitViolation =
  { limit: 'fileCount'; fileCount: number } | { limit: 'fileSize'; fileName: string | null };

export class ImportLimitError extends Error {
  override name = 'ImportLimitError';
  readonly violation: LimitViolation;

  constructor(violation: LimitViolation) {
    super(`The picked files exceed the ${violation.limit} limit`);
    this.violation = violation;
  }
}

export function findLimitViolation(files: readonly PickedFile[]): LimitViolation | null {
  if (files.length > MAX_BATCH_FILE_COUNT) return { limit: 'fileCount', fileCount: files.length };
  const largeFile = files.find((file) => file.byteCount > MAX_FILE_MEGABYTES * BYTES_IN_MEGABYTE);
  return largeFile ? { limit: 'fileSize', fileName: largeFile.name } : null;
}

export function isValidPageRange(
  { firstPageIndex, lastPageIndex }: PageRange,
  pageCount: number,
): boolean {
  return (
    firstPageIndex >= 0 &&
    firstPageIndex <= lastPageIndex &&
    lastPageIndex < Math.min(pageCount, firstPageIndex + MAX_PAGE_COUNT)
  );
}
