import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';

const MESSAGES = {
  outdatedApp: {
    title: 'Dogear needs an update.',
    message:
      'Your notes were saved by a newer version. They’re untouched, and will open once you update the app.',
    actionLabel: 'Try again',
  },
  storage: {
    title: 'Your notes didn’t open.',
    message: 'Nothing was deleted. Check that your phone has some free space, then try again.',
    actionLabel: 'Try again',
  },
  crash: {
    title: 'Something went wrong.',
    message: 'Your notes and answers are safe. You can carry on from Home.',
    actionLabel: 'Back to Home',
  },
};

type FatalErrorScreenProps = { cause: keyof typeof MESSAGES; onRetry: () => void };

export function FatalErrorScreen({ cause, onRetry }: FatalErrorScreenProps): ReactNode {
  const { title, message, actionLabel } = MESSAGES[cause];
  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button label={actionLabel} onPress={onRetry} />
        </ScreenFooter>
      }
    >
      <EmptyState pose="confused" title={title} message={message} />
    </Screen>
  );
}
