import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useUpgradePrompt } from '@/features/billing/use-upgrade-prompt';

/** The whole Analytics screen for a Free learner. */
export function AnalyticsOffer(): ReactNode {
  const promptUpgrade = useUpgradePrompt();
  return (
    <Screen
      footer={
        <ScreenFooter>
          <Button
            label="Unlock with Pro"
            icon="unlock"
            onPress={() => void promptUpgrade('analytics')}
          />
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
