import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { useSyncActive } from '@/features/sync/use-sync-active';

/** Confirms a deletion that removes progress, and says so if sync will spread it. */
export function DeleteProgressDialog(props: Omit<ConfirmDialogProps, 'children'>): ReactNode {
  const isSyncActive = useSyncActive();
  return (
    <ConfirmDialog {...props}>
      {isSyncActive && (
        <Callout
          icon="cloud"
          message="The progress goes from your other devices too. Their notes stay."
        />
      )}
    </ConfirmDialog>
  );
}
