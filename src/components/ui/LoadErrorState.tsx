import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      pose="confused"
      title="This didn’t load."
      message="Nothing was deleted. Try again, and if it keeps happening, close Dogear and open it again."
    >
      <Button label="Try again" icon="refresh-cw" onPress={onRetry} />
    </EmptyState>
  );
}
