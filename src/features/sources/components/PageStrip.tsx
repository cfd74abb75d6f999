import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PageThumbnail } from '@/features/sources/components/PageThumbnail';
import { spacing } from '@/theme/tokens';
import type { SourcePage } from '@/types/source';

type PageStripProps = {
  pages: readonly SourcePage[];
  selectedPageIndex?: number;
  onSelect: (pageIndex: number) => void;
};

/** A horizontal list of page thumbnails that scrolls to the edges of the screen. */
export function PageStrip({ pages, selectedPageIndex, onSelect }: PageStripProps): ReactNode {
  const selectedItemIndex = pages.findIndex((page) => page.pageIndex === selectedPageIndex);
  const [initialScrollIndex] = useState(selectedItemIndex > 1 ? selectedItemIndex - 1 : undefined);
  return (
    <View className="-mx-screen">
      <FlashList
        horizontal
        data={pages}
        keyExtractor={(page) => page.id}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: spacing.screen }}
        renderItem={({ item: page }) => (
          <PageThumbnail
            page={page}
            isSelected={page.pageIndex === selectedPageIndex}
            onPress={() => onSelect(page.pageIndex)}
          />
        )}
      />
    </View>
  );
}
