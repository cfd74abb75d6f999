import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { SubjectLabel } from '@/features/subjects/SubjectLabel';

type LegendItemProps = { name: string; color: string; isSelected: boolean; onPress: () => void };

export function LegendItem({ name, color, isSelected, onPress }: LegendItemProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={`Highlight ${name}`}
      aria-checked={isSelected}
      className="min-h-target max-w-full justify-center"
      onPress={onPress}
    >
      <View
        className={clsx(
          'rounded-card border px-2.5 py-2',
          isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-card',
        )}
      >
        <SubjectLabel color={color} label={name} />
      </View>
    </Pressable>
  );
}
