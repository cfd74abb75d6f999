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

const ERROR_ADVICE: Record<SourceErrorCode, string> = {
  NO_TEXT: 'Try again with more light and the page filling the frame.',
  PASSWORD_PROTECTED: 'Open it in a PDF app, save a copy without the password and import that.',
  DAMAGED_FILE: 'It may be damaged or only partly downloaded. Get a fresh copy and try again.',
  RECOGNITION_UNSUPPORTED:
    'You can still type or paste your notes, or import a PDF whose text can be selected.',
  DISK_FULL: 'Free up some storage, then import this again.',
  INTERRUPTED: 'Dogear closed before it had read every page.',
};

export function getErrorAdvice(errorCode: SourceErrorCode, kind: SourceKind): string {
  const isPhotographed = kind !== 'pdf' && kind !== 'paste';
  return errorCode === 'NO_TEXT' && !isPhotographed
    ? 'These pages are blank, or have too few words to make questions from.'
    : ERROR_ADVICE[errorCode];
}
