import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { DeleteSourceDialog } from '@/features/sources/components/DeleteSourceDialog';
import type { EditablePage } from '@/features/sources/page-draft-repository';
import { DeleteProgressDialog } from '@/features/sync/DeleteProgressDialog';
import { formatCount } from '@/lib/format';
import { usePageDeletion } from '@/screens/import/use-page-deletion';
import type { Source } from '@/types/source';

type DeletePageButtonProps = {
  source: Source;
  page: EditablePage;
  onSourceDeleted: () => void;
};

/** Asks first if the deletion cannot be undone: the page has questions or is its source's last. */
export function DeletePageButton({
  source,
  page,
  onSourceDeleted,
}: DeletePageButtonProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'page' | 'source' | null>(null);
  const deletePage = usePageDeletion();

  function requestDeletion(): void {
    if (source.pageCount <= 1) setOpenDialog('source');
    else if (page.questionCount > 0) setOpenDialog('page');
    else deletePage(page);
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        variant="muted"
        accessibilityLabel="Delete page"
        onPress={requestDeletion}
      />
      <DeleteProgressDialog
        isVisible={openDialog === 'page'}
        title={`Delete page ${page.pageIndex + 1}?`}
        message={`This also removes ${formatCount(page.questionCount, 'question')} and your progress on that page. It can’t be undone.`}
        confirmLabel="Delete"
        cancelLabel="Keep page"
        onConfirm={() => deletePage(page)}
        onClose={() => setOpenDialog(null)}
      />
      <DeleteSourceDialog
        source={source}
        isVisible={openDialog === 'source'}
        onDeleted={onSourceDeleted}
        onClose={() => setOpenDialog(null)}
      />
    </>
  );
}
