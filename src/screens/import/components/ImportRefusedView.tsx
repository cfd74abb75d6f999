import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import {
  type LimitViolation,
  MAX_BATCH_FILE_COUNT,
  MAX_FILE_MEGABYTES,
} from '@/features/extraction/import-limits';

type ImportRefusedViewProps = { violation: LimitViolation; onClose: () => void };

export function ImportRefusedView({ violation, onClose }: ImportRefusedViewProps): ReactNode {
  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button label="Choose again" onPress={onClose} />
        </ScreenFooter>
      }
    >
      <EmptyState pose="confused" {...describeViolation(violation)} />
    </Screen>
  );
}

function describeViolation(violation: LimitViolation): { title: string; message: string } {
  if (violation.limit === 'fileCount') {
    return {
      title: 'That’s too many files.',
      message: `You chose ${violation.fileCount}, and the limit is ${MAX_BATCH_FILE_COUNT} at once. Nothing was imported. Add them in smaller groups.`,
    };
  }
  return {
    title: 'That file is too large.',
    message: `${violation.fileName ?? 'It'} is over the ${MAX_FILE_MEGABYTES} MB limit, so nothing was imported. Split it, or save a smaller copy.`,
  };
}
