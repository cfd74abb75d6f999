import { type ReactNode, useState } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { FailedSourceView } from '@/features/sources/components/FailedSourceView';
import { listEditablePages } from '@/features/sources/page-draft-repository';
import { useScreenQuery } from '@/lib/use-screen-query';
import { SourceLimitNotice } from '@/screens/import/components/SourceLimitNotice';
import { SourceTextEditor } from '@/screens/import/components/SourceTextEditor';
import type { Source } from '@/types/source';

type SourceReviewProps = {
  source: Source;
  isInBatch: boolean;
  isManualEntry: boolean;
  footer: ReactNode;
  onSourceDeleted: () => void;
};

/** One imported source: its editable text, or its error. */
export function SourceReview({
  source,
  isInBatch,
  isManualEntry,
  footer,
  onSourceDeleted,
}: SourceReviewProps): ReactNode {
  // Once open, the editor stays open, although erasing all the text fails the source.
  const [isEditorOpen, setIsEditorOpen] = useState(isManualEntry);
  if (source.errorCode === null && !isEditorOpen) setIsEditorOpen(true);

  const [wasSaved] = useState(source.isSaved);
  const query = useScreenQuery(['editablePages', source.id], ({ database }) =>
    listEditablePages(database, source.id),
  );

  if (source.errorCode !== null && !isEditorOpen) {
    return (
      <FailedSourceView
        source={source}
        errorCode={source.errorCode}
        isInBatch={isInBatch}
        onManualEntry={() => setIsEditorOpen(true)}
      />
    );
  }
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <Screen footer={footer}>
      {wasSaved && !source.isSaved && <SourceLimitNotice />}
      <SourceTextEditor source={source} pages={query.data} onSourceDeleted={onSourceDeleted} />
    </Screen>
  );
}
