import type { PropsWithChildren, ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/show-toast';
import { TextButton } from '@/components/ui/TextButton';
import { ExcerptCard } from '@/features/questions/ExcerptCard';
import { setQuestionFlag } from '@/features/questions/set-question-flag';
import { getSourcePassage } from '@/features/questions/source-passage';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import { ViewPageButton } from '@/features/sources/components/ViewPageButton';
import { useDoubleTapGuard } from '@/lib/use-double-tap-guard';
import { useScreenQuery } from '@/lib/use-screen-query';
import { useWrite } from '@/lib/use-write';

/** `children` are further actions, shown above the report button. */
type ExcerptSheetProps = PropsWithChildren<{ questionId: string; onClose: () => void }>;

export function ExcerptSheet({ questionId, onClose, children }: ExcerptSheetProps): ReactNode {
  const query = useScreenQuery(['sourcePassage', questionId], ({ database }) =>
    getSourcePassage(database, questionId),
  );
  const isInert = useDoubleTapGuard();
  const restore = useWrite((services) => setQuestionFlag(services, { questionId, flagged: false }));
  const report = useWrite((services) => setQuestionFlag(services, { questionId, flagged: true }), {
    onSuccess: () => {
      onClose();
      showToast('Reported. You won’t be asked it again.', {
        action: { label: 'Undo', onPress: restore.mutate },
      });
    },
  });

  // The sheet takes the height of its content, so it opens once the passage has loaded.
  if (query.isPending) return null;
  if (query.isError) {
    return (
      <Sheet onClose={onClose}>
        <LoadErrorState onRetry={query.refetch} />
      </Sheet>
    );
  }

  const { question, source, page } = query.data;
  return (
    <Sheet onClose={onClose}>
      <ListRow
        leading={<SourceKindTile kind={source.kind} />}
        title={source.title}
        subtitle={`Page ${page.pageIndex + 1}`}
        trailing={<ViewPageButton page={page} variant="pill" />}
      />
      <ExcerptCard passage={query.data} backdrop="card" />
      {children}
      {question.flagged ? (
        <TextButton icon="rotate-ccw" label="Restore question" onPress={restore.mutate} />
      ) : (
        <TextButton
          icon="flag"
          label="Report bad question"
          isInert={isInert}
          onPress={report.mutate}
        />
      )}
    </Sheet>
  );
}
