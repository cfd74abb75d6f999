import type { ReactNode } from 'react';

import { ProgressView } from '@/components/ui/ProgressView';
import type { ImportProgress } from '@/features/extraction/import-progress';

type ImportProgressViewProps = {
  /** Null until the first file has been opened. */
  progress: ImportProgress | null;
  onCancel: () => void;
};

export function ImportProgressView({ progress, onCancel }: ImportProgressViewProps): ReactNode {
  return (
    <ProgressView
      title="Reading your pages"
      message={progress ? formatProgress(progress) : 'Getting ready…'}
      fraction={progress ? getCompletedFraction(progress) : 0}
      isIndeterminate={progress?.fileCount === 1 && progress.pageCount === 1}
      onCancel={onCancel}
    />
  );
}

function formatProgress({
  title,
  fileIndex,
  fileCount,
  completedPageCount,
  pageCount,
}: ImportProgress): string {
  const filePosition = fileCount > 1 ? `File ${fileIndex + 1} of ${fileCount} · ` : '';
  const pageNumber = Math.min(completedPageCount + 1, pageCount);
  return `${title}\n${filePosition}Page ${pageNumber} of ${pageCount}`;
}

function getCompletedFraction({
  fileIndex,
  fileCount,
  completedPageCount,
  pageCount,
}: ImportProgress): number {
  // The current page counts as half done, so that the bar is never empty while a page is read.
  const fileFraction = Math.min(1, (completedPageCount + 0.5) / pageCount);
  return (fileIndex + fileFraction) / fileCount;
}
