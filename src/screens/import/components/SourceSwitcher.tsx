import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { Source } from '@/types/source';

type SourceSwitcherProps = {
  sources: readonly Source[];
  selectedSourceId: string;
  onSelect: (sourceId: string) => void;
};

export function SourceSwitcher({
  sources,
  selectedSourceId,
  onSelect,
}: SourceSwitcherProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="w-full max-w-column grow-0 self-center"
    >
      <View role="tablist" aria-label="Sources" className="flex-row gap-2 px-screen pb-1">
        {sources.map(({ id, title, status }) => {
          const isSelected = id === selectedSourceId;
          const isFailed = status === 'failed';
          return (
            <Pressable
              key={id}
              role="tab"
              aria-label={isFailed ? `${title}, not read` : title}
              aria-selected={isSelected}
              className={clsx(
                'min-h-target max-w-56 flex-row items-center gap-1.5 rounded-full border-2 px-3.5',
                isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-card',
              )}
              onPress={() => onSelect(id)}
            >
              <Icon
                name={isFailed ? 'alert-circle' : 'check'}
                size="sm"
                color={isFailed ? 'danger' : 'success'}
              />
              <Text variant="captionStrong" numberOfLines={1} className="shrink">
                {title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
