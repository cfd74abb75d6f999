import type { SourceErrorCode, SourceKind } from '@/types/source';

export const SOURCE_KIND_LABELS: Record<SourceKind, string> = {
  photo: 'Photo',
  screenshot: 'Screenshot',
  scan: 'Scan',
  pdf: 'PDF',
  paste: 'Pasted',
};

export const SOURCE_ERROR_TITLES: Record<SourceErrorCode, string> = {
  NO_TEXT: 'No readable text found.',
  PASSWORD_PROTECTED: 'This PDF needs a password.',
  DAMAGED_FILE: 'This file couldn’t be opened.',
  RECOGNITION_UNSUPPORTED: 'This device can’t read images.',
  DISK_FULL: 'Your phone is out of space.',
  INTERRUPTED: 'This import was interrupted.',
};
