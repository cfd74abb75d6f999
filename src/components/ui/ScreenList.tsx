import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { spacing } from '@/theme/tokens';

type ScreenListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualised list that fills a `Screen` whose `isScrollable` is false, margins included. */
export function ScreenList<Item>(listProps: ScreenListProps<Item>): ReactNode {
  return (
    <View className="-mx-screen flex-1">
      <FlashList
        // Otherwise new data scrolls the list to wherever the first visible row has moved.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: spacing.card }}
        {...listProps}
      />
    </View>
  );
}
