import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { deleteSubject } from '@/features/subjects/subject-actions';
import { DeleteProgressDialog } from '@/features/sync/DeleteProgressDialog';
import { useWrite } from '@/lib/use-write';
import type { Subject } from '@/types/subject';

type DeleteSubjectButtonProps = { subject: Subject; onDeleted: () => void };

export function DeleteSubjectButton({ subject, onDeleted }: DeleteSubjectButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const queryClient = useQueryClient();
  const deletion = useWrite(deleteSubject, {
    onSuccess: () => {
      // While it reloads, Home would still offer the deleted subject.
      void queryClient.resetQueries({ queryKey: ['home'] });
      onDeleted();
    },
  });

  return (
    <>
      <TextButton
        label={deletion.isPending ? 'Deleting…' : 'Delete subject'}
        color="danger"
        isBusy={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteProgressDialog
        isVisible={isConfirming}
        title={`Delete ${subject.name}?`}
        message="This removes its sources, questions and progress. It can’t be undone."
        confirmLabel="Delete"
        cancelLabel="Keep subject"
        onConfirm={() => deletion.mutate(subject.id)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
