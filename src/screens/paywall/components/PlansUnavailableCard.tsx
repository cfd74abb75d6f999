import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/use-announcement';

const TITLE = 'The store’s prices didn’t load.';

export function PlansUnavailableCard(): ReactNode {
  useAnnouncement(TITLE);
  return (
    <Card variant="info" className="items-center gap-1">
      <Icon name="cloud-off" size="lg" color="info" />
      <Text variant="label" className="text-center">
        {TITLE}
      </Text>
      <Text variant="caption" color="info" className="text-center">
        Will retry when online.
      </Text>
    </Card>
  );
}
