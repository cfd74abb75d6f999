import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWindowLayout } from '@/components/ui/use-window-layout';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'book-open', label: 'Unlimited library' },
  { icon: 'repeat', label: 'Unlimited reviews' },
  { icon: 'layers', label: 'Batch imports' },
  { icon: 'clock', label: 'Adaptive exams' },
  { icon: 'bar-chart-2', label: 'Analytics' },
  { icon: 'cloud', label: 'Progress sync' },
];

export function BenefitList(): ReactNode {
  const widthClassName = useWindowLayout().isNarrow ? 'w-full' : 'w-1/2';
  return (
    <Card className="flex-row flex-wrap gap-y-element">
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} className={clsx('flex-row items-center gap-2', widthClassName)}>
          <Icon name={icon} size="sm" color="primary-text" />
          <Text variant="captionStrong" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
