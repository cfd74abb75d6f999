/** Photos that are imported together count as one file with a page each. */
export type ImportProgress = {
  title: string;
  fileIndex: number;
  fileCount: number;
  completedPageCount: number;
  pageCount: number;
};

export type PageProgress = Pick<ImportProgress, 'completedPageCount' | 'pageCount'>;

export type ProgressOptions<Progress> = {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
};
