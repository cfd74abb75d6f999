import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { LeaveGuard } from '@/lib/use-leave-guard';

/** Asks before a form with unsaved input closes. */
export function DiscardChangesDialog({ guard }: { guard: LeaveGuard }): ReactNode {
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.resumeNavigation}
      onClose={guard.closeConfirmation}
    />
  );
}
