import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { ConfirmDialog, type ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { isRecordingChanges } from '@/features/sync/sync-state-repository';
import { useScreenQuery } from '@/lib/use-screen-query';

/** Confirms a deletion that removes progress, and says so if sync will spread it. */
export function DeleteProgressDialog(props: Omit<ConfirmDialogProps, 'children'>): ReactNode {
  const { data: isRecording } = useScreenQuery(['syncRecording'], ({ database }) =>
    isRecordingChanges(database),
  );
  return (
    <ConfirmDialog {...props}>
      {isRecording && (
        <Callout
          icon="cloud"
          message="The progress goes from your other devices too, at the next sync. Their notes stay."
        />
      )}
    </ConfirmDialog>
  );
}
