import { type ReactNode, useState } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import { deleteQuestion } from '@/features/library/question-actions';
import { DeleteProgressDialog } from '@/features/sync/DeleteProgressDialog';
import { useWrite } from '@/lib/use-write';

type DeleteQuestionButtonProps = { questionId: string; onDeleted: () => void };

export function DeleteQuestionButton({
  questionId,
  onDeleted,
}: DeleteQuestionButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useWrite(deleteQuestion, { onSuccess: onDeleted });

  return (
    <>
      <TextButton
        icon="trash-2"
        label="Delete question"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteProgressDialog
        isVisible={isConfirming}
        title="Delete this question?"
        message="This removes the question and your answers to it. It can’t be undone."
        confirmLabel="Delete"
        cancelLabel="Keep question"
        onConfirm={() => deletion.mutate(questionId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
