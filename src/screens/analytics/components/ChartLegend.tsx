import { clsx } from 'clsx';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { SubjectLabel } from '@/features/subjects/SubjectLabel';

/** A longer legend scrolls sideways in two rows, so that the chart stays in view beside it. */
const MAX_WRAPPED_ITEM_COUNT = 4;

type ChartLegendProps = {
  lines: readonly { key: string; name: string; color: string }[];
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
};

export function ChartLegend({ lines, selectedKey, onSelect }: ChartLegendProps): ReactNode {
  const items = lines.map(({ key, name, color }) => (
    <Pressable
      key={key}
      role="checkbox"
      aria-label={`Highlight ${name}`}
      aria-checked={key === selectedKey}
      className="min-h-target max-w-60 justify-center"
      onPress={() => onSelect(key === selectedKey ? null : key)}
    >
      <View
        className={clsx(
          'my-0.5 rounded-card border px-2.5 py-2',
          key === selectedKey ? 'border-primary bg-primary-soft' : 'border-border bg-card',
        )}
      >
        <SubjectLabel color={color} label={name} />
      </View>
    </Pressable>
  ));
  if (items.length <= MAX_WRAPPED_ITEM_COUNT) {
    return <View className="flex-row flex-wrap gap-x-1.5">{items}</View>;
  }

  return (
    <View className="-mx-card">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="px-card">
          {chunk(items, Math.ceil(items.length / 2)).map((row, rowIndex) => (
            <View key={rowIndex} className="flex-row gap-x-1.5">
              {row}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
