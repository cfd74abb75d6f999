import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { UnlockButton } from '@/features/billing/UnlockButton';

/** The whole Analytics screen for a Free learner. */
export function AnalyticsOffer(): ReactNode {
  return (
    <Screen
      footer={
        <ScreenFooter>
          <UnlockButton reason="analytics" />
        </ScreenFooter>
      }
    >
      <EmptyState
        pose="graduate"
        title="See what’s sticking."
        message="Pro charts your progress, back to your very first answer."
      />
      <ListCard>
        <ListRow
          leading={<IconTile icon="trending-up" tone="success" />}
          title="Accuracy over time"
          subtitle="A line for each subject"
        />
        <ListRow
          leading={<IconTile icon="bar-chart-2" tone="info" />}
          title="The next two weeks"
          subtitle="What’s due on each day"
        />
        <ListRow
          leading={<IconTile icon="target" tone="danger" />}
          title="Your weakest sources"
          subtitle="One tap from practice"
        />
      </ListCard>
    </Screen>
  );
}
