import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';

export function ReportedCard({ onRestore }: { onRestore: () => void }): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="flag" tone="danger" />}
        title="You reported this question"
        subtitle="It’s left out of your quizzes."
      />
      <TextButton
        icon="rotate-ccw"
        label="Restore question"
        color="primary-text"
        size="sm"
        onPress={onRestore}
      />
    </ListCard>
  );
}
