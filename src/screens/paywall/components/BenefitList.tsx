import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const MIN_TWO_COLUMN_WIDTH = 360;

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'book-open', label: 'Unlimited library' },
  { icon: 'repeat', label: 'Unlimited reviews' },
  { icon: 'layers', label: 'Batch imports' },
  { icon: 'clock', label: 'Adaptive exams' },
  { icon: 'bar-chart-2', label: 'Analytics' },
  { icon: 'cloud', label: 'Progress sync' },
];

export function BenefitList(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const widthClassName = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 'w-1/2' : 'w-full';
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
