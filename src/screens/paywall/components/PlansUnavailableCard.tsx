import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function PlansUnavailableCard(): ReactNode {
  return (
    <Card variant="info" aria-live="polite" className="items-center gap-1">
      <Icon name="cloud-off" size="lg" color="info" />
      <Text variant="label" className="text-center">
        The store’s prices didn’t load.
      </Text>
      <Text variant="caption" color="info" className="text-center">
        Will retry when online.
      </Text>
    </Card>
  );
}
