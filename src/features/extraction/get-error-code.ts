import { ExtractionError, type ExtractionErrorCode } from '@/types/extraction';

/** SQLite's message for SQLITE_FULL. expo-sqlite does not expose the result code. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** An error without a code counts as a damaged file, so that it fails only its own source. */
export function getErrorCode(error: unknown): ExtractionErrorCode {
  if (error instanceof ExtractionError) return error.code;
  return String(error).includes(SQLITE_FULL_MESSAGE) ? 'DISK_FULL' : 'DAMAGED_FILE';
}
