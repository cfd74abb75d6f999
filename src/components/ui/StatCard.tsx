import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const LABEL_COLORS = { plain: 'muted-foreground', info: 'info' } as const;

type StatCardProps = {
  stats: readonly { label: string; value: string | number }[];
  variant?: keyof typeof LABEL_COLORS;
};

export function StatCard({ stats, variant = 'plain' }: StatCardProps): ReactNode {
  return (
    <Card variant={variant} className="flex-row flex-wrap justify-around gap-element">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="items-center"
        >
          <Text variant="title">{value}</Text>
          <Text variant="caption" color={LABEL_COLORS[variant]}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
