import { ExtractionError, type ExtractionErrorCode } from '@/types/extraction';

/** A full disk gives SQLITE_FULL or SQLITE_IOERR. expo-sqlite exposes only their messages. */
const FULL_DISK_MESSAGE = /database or disk is full|disk I\/O error/;

/** An error without a code counts as a damaged file, so that it fails only its own source. */
export function getErrorCode(error: unknown): ExtractionErrorCode {
  if (error instanceof ExtractionError) return error.code;
  return FULL_DISK_MESSAGE.test(String(error)) ? 'DISK_FULL' : 'DAMAGED_FILE';
}
