import { clsx } from 'clsx';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/tokens';

const VARIANT_CLASSES = {
  plain: 'border-border bg-card p-card',
  list: 'border-border bg-card px-card py-1',
  info: 'border-info-border bg-info-soft p-card',
  primary: 'border-transparent bg-primary-soft p-card',
};

type CardProps = Omit<ViewProps, 'style'> & { variant?: keyof typeof VARIANT_CLASSES };

export function Card({ variant = 'plain', className, ...viewProps }: CardProps): ReactNode {
  return (
    <View
      className={clsx('rounded-card border', VARIANT_CLASSES[variant], className)}
      style={{ boxShadow: shadows.card }}
      {...viewProps}
    />
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card variant="list">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={clsx('border-border', index > 0 && 'border-t')}>{row}</View>
      ))}
    </Card>
  );
}

type ListCardSegmentProps = PropsWithChildren<{ index: number; rowCount: number }>;

/** One row of a virtualised list that as a whole looks like a `ListCard`. */
export function ListCardSegment({ index, rowCount, children }: ListCardSegmentProps): ReactNode {
  return (
    <View
      className={clsx(
        'border-x border-border bg-card px-card',
        index === 0 && 'rounded-t-card border-t pt-1',
        index === rowCount - 1 && 'rounded-b-card border-b pb-1',
      )}
    >
      <View className={clsx('border-border', index > 0 && 'border-t')}>{children}</View>
    </View>
  );
}
