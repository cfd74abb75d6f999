import type { SourceErrorCode } from '@/types/source';

/** A full disk gives SQLITE_FULL or SQLITE_IOERR. expo-sqlite exposes only their messages. */
const FULL_DISK_MESSAGE = /database or disk is full|disk I\/O error/;

export const EXTRACTION_ERROR_CODES = [
  'PASSWORD_PROTECTED',
  'DAMAGED_FILE',
  'RECOGNITION_UNSUPPORTED',
  'DISK_FULL',
] as const satisfies readonly SourceErrorCode[];

export type ExtractionErrorCode = (typeof EXTRACTION_ERROR_CODES)[number];

/** What `TextRecognizer`, `PdfReader` and `ImageStore` reject with. */
export class ExtractionError extends Error {
  override name = 'ExtractionError';
  readonly code: ExtractionErrorCode;

  constructor(code: ExtractionErrorCode, options?: ErrorOptions) {
    super(`Extraction failed with code ${code}`, options);
    this.code = code;
  }
}

/** An error without a code counts as a damaged file, so that it fails only its own source. */
export function getErrorCode(error: unknown): ExtractionErrorCode {
  if (error instanceof ExtractionError) return error.code;
  return FULL_DISK_MESSAGE.test(String(error)) ? 'DISK_FULL' : 'DAMAGED_FILE';
}
