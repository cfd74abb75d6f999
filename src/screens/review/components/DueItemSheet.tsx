import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/show-toast';
import { ExcerptSheet } from '@/features/questions/ExcerptSheet';
import { removeFromReview } from '@/features/review/review-actions';
import { useWrite } from '@/lib/use-write';

type DueItemSheetProps = { questionId: string; onClose: () => void };

export function DueItemSheet({ questionId, onClose }: DueItemSheetProps): ReactNode {
  const removal = useWrite(removeFromReview, {
    onSuccess: () => {
      onClose();
      showToast('Removed from review. It comes back if you miss it again.');
    },
  });

  return (
    <ExcerptSheet questionId={questionId} onClose={onClose}>
      <Button
        label="Remove from review"
        icon="minus-circle"
        variant="secondary"
        className="mt-2"
        onPress={() => removal.mutate(questionId)}
      />
    </ExcerptSheet>
  );
}
