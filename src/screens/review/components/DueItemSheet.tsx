import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ExcerptSheet } from '@/features/questions/ExcerptSheet';
import { useRemoveFromReview } from '@/features/review/use-remove-from-review';

type DueItemSheetProps = { questionId: string; onClose: () => void };

export function DueItemSheet({ questionId, onClose }: DueItemSheetProps): ReactNode {
  const removal = useRemoveFromReview(onClose);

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
