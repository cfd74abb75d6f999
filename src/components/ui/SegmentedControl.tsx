import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  segments: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={clsx('flex-row rounded-tile bg-muted px-1', className)}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel}
            aria-checked={isSelected}
            className="min-h-target flex-1 py-1"
            onPress={() => onChange(segment.value)}
          >
            <View
              className={clsx(
                'grow justify-center rounded-xl px-1',
                isSelected ? 'bg-card' : 'bg-muted',
              )}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? 'foreground' : 'muted-foreground'}
                maxFontSizeMultiplier={1.4}
                className="text-center"
              >
                {segment.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
