export type SourceKind = 'photo' | 'screenshot' | 'scan' | 'pdf' | 'paste';

export type SourceStatus = 'extracting' | 'ready' | 'failed';

export type SourceErrorCode =
  | 'NO_TEXT'
  | 'PASSWORD_PROTECTED'
  | 'DAMAGED_FILE'
  | 'RECOGNITION_UNSUPPORTED'
  | 'DISK_FULL'
  | 'INTERRUPTED';

export type Source = {
  id: string;
  /** Null until a quick quiz's source is saved to a subject. */
  subjectId: string | null;
  title: string;
  kind: SourceKind;
  pageCount: number;
  status: SourceStatus;
  errorCode: SourceErrorCode | null;
  createdAt: number;
  isSaved: boolean;
  /** True while the source is beyond the Free limit: readable and deletable, but not studied. */
  isLocked: boolean;
};

export type SourcePage = {
  id: string;
  sourceId: string;
  /** Zero-based index in the original document. A page range or a deletion leaves gaps. */
  pageIndex: number;
  text: string;
  /** Path relative to the image store; `ImageStore.resolveUri` makes it displayable. */
  imageUri: string | null;
  /** From 0 to 1. Pasted text and PDF text layers have 1. */
  ocrConfidence: number;
};

export type PageText = Pick<SourcePage, 'pageIndex' | 'text'>;
