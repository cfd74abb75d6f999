import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { deleteSources } from '@/features/sources/delete-sources';
import type { LeaveGuard } from '@/lib/use-leave-guard';
import { useWrite } from '@/lib/use-write';

type DiscardSourcesDialogProps = { guard: LeaveGuard; sourceIds: readonly string[] };

/** Asks before the learner leaves an unsaved quick quiz, then deletes its sources. */
export function DiscardSourcesDialog({ guard, sourceIds }: DiscardSourcesDialogProps): ReactNode {
  const deletion = useWrite(deleteSources, { onSuccess: guard.resumeNavigation });
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      title="Leave without saving?"
      message="These notes and any questions made from them will be removed from Dogear."
      confirmLabel="Discard notes"
      cancelLabel="Stay here"
      onConfirm={() => deletion.mutate(sourceIds)}
      onClose={guard.closeConfirmation}
    />
  );
}
