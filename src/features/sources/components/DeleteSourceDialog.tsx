import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { deleteSources } from '@/features/sources/delete-sources';
import { DeleteProgressDialog } from '@/features/sync/DeleteProgressDialog';
import { useWrite } from '@/lib/use-write';
import type { Source } from '@/types/source';

type DeleteSourceDialogProps = {
  source: Source;
  isVisible: boolean;
  onDeleted: () => void;
  onClose: () => void;
};

export function DeleteSourceDialog({
  source,
  isVisible,
  onDeleted,
  onClose,
}: DeleteSourceDialogProps): ReactNode {
  const deletion = useWrite(deleteSources, { onSuccess: onDeleted });
  // An unsaved source has no progress on other devices.
  const Dialog = source.isSaved ? DeleteProgressDialog : ConfirmDialog;
  return (
    <Dialog
      isVisible={isVisible}
      title={`Delete ${source.title}?`}
      message="This removes its pages, questions and progress. It can’t be undone."
      confirmLabel="Delete"
      cancelLabel="Keep source"
      onConfirm={() => deletion.mutate([source.id])}
      onClose={onClose}
    />
  );
}
