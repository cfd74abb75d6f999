import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

export type FoldedCornerCardProps = PropsWithChildren<{
  /** The colour behind the card, which shows where the corner is folded away. */
  backdrop?: 'background' | 'card';
  className?: string;
}>;

export function FoldedCornerCard({
  backdrop = 'background',
  className,
  children,
}: FoldedCornerCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={clsx('rounded-card rounded-tr-none border border-border bg-note', className)}>
      {children}
      <View aria-hidden className="pointer-events-none absolute -right-0.5 -top-0.5">
        <Svg width={33} height={33}>
          <Path d="M-1 0H33V34Z" fill={colors[backdrop]} />
          <Path d="M0 1L32 33H10A10 10 0 0 1 0 23Z" fill={colors.primary} />
        </Svg>
      </View>
    </View>
  );
}
