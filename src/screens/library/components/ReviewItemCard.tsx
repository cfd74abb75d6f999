import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { formatLapses, formatNextReviewTime } from '@/features/review/review-labels';
import { useRemoveFromReview } from '@/features/review/use-remove-from-review';
import type { ReviewItem } from '@/types/review';

export function ReviewItemCard({ item, now }: { item: ReviewItem; now: number }): ReactNode {
  const removal = useRemoveFromReview();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={item.state === 'suspended' ? 'lock' : 'repeat'} tone="info" />}
        title="In review"
        subtitle={`${formatLapses(item.lapses)} · ${formatSchedule(item, now)}`}
      />
      <TextButton
        icon="minus-circle"
        label="Remove from review"
        color="primary-text"
        size="sm"
        onPress={() => removal.mutate(item.questionId)}
      />
    </ListCard>
  );
}

function formatSchedule({ state, dueAt }: ReviewItem, now: number): string {
  if (state === 'suspended') return 'Paused on Free';
  return dueAt <= now ? 'Due now' : `Due at ${formatNextReviewTime(dueAt, now)}`;
}
