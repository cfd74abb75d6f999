import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { applyPageDrafts, countUngroundedQuestions } from '@/features/sources/apply-page-drafts';
import { listEditablePages } from '@/features/sources/page-draft-repository';
import { getSource } from '@/features/sources/source-repository';
import { DeleteProgressDialog } from '@/features/sync/DeleteProgressDialog';
import { formatCount } from '@/lib/format';
import { useScreenQuery } from '@/lib/use-screen-query';
import { useWrite } from '@/lib/use-write';
import type { StackScreenProps } from '@/navigation/types';
import { SourceTextEditor } from '@/screens/import/components/SourceTextEditor';

/** This route and the source detail below it. */
const SOURCE_ROUTE_COUNT = 2;

export function SourceEditorScreen({
  navigation,
  route,
}: StackScreenProps<'SourceEditor'>): ReactNode {
  const { sourceId, pageIndex } = route.params;
  const [ungroundedCount, setUngroundedCount] = useState(0);
  const query = useScreenQuery(['sourceEditor', sourceId], async ({ database }) => ({
    source: await getSource(database, sourceId),
    pages: await listEditablePages(database, sourceId),
  }));
  const save = useWrite(applyPageDrafts, { onSuccess: () => navigation.goBack() });
  const validation = useWrite(({ database }) => countUngroundedQuestions(database, sourceId), {
    onSuccess: (count) => (count === 0 ? save.mutate(sourceId) : setUngroundedCount(count)),
  });
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button
            label="Done"
            isBusy={validation.isPending || save.isPending}
            onPress={validation.mutate}
          />
        </ScreenFooter>
      }
    >
      <SourceTextEditor
        {...query.data}
        initialPageIndex={pageIndex}
        onSourceDeleted={() => navigation.pop(SOURCE_ROUTE_COUNT)}
      />
      <DeleteProgressDialog
        isVisible={ungroundedCount > 0}
        title={`Remove ${formatCount(ungroundedCount, 'question')}?`}
        message="When the passage behind a question is changed or deleted, the question and its progress are removed."
        confirmLabel="Apply edits"
        cancelLabel="Keep editing"
        onConfirm={() => save.mutate(sourceId)}
        onClose={() => setUngroundedCount(0)}
      />
    </Screen>
  );
}
