import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getPageQuality, type PageQuality } from '@/features/extraction/page-quality';
import { useImageUri } from '@/features/sources/use-image-uri';
import type { SourcePage } from '@/types/source';

const WARNING_LABELS: Record<PageQuality, string | null> = {
  readable: null,
  empty: 'empty',
  lowConfidence: 'hard to read',
};

type PageThumbnailProps = { page: SourcePage; isSelected: boolean; onPress: () => void };

export function PageThumbnail({ page, isSelected, onPress }: PageThumbnailProps): ReactNode {
  const imageUri = useImageUri(page.imageUri);
  const quality = getPageQuality(page);
  const warning = WARNING_LABELS[quality];
  const pageNumber = page.pageIndex + 1;
  const labels = [`Page ${pageNumber}`, warning, isSelected && 'selected'];

  return (
    <Pressable
      aria-label={compact(labels).join(', ')}
      className="gap-1 pr-element pt-1.5"
      onPress={onPress}
    >
      <View
        className={clsx(
          'h-20 w-16 overflow-hidden rounded-xl bg-card',
          isSelected ? 'border-[3px] border-primary' : 'border border-border',
        )}
      >
        {imageUri !== undefined && (
          // A disk cache would keep a copy of the page after its source is deleted.
          <Image
            source={imageUri}
            alt=""
            cachePolicy="memory"
            recyclingKey={page.id}
            contentPosition="top left"
            style={{ flex: 1 }}
          />
        )}
        {page.imageUri === null && quality !== 'empty' && <TextLines />}
      </View>
      {warning !== null && (
        <View className="absolute right-1 top-0 h-6 w-6 items-center justify-center rounded-full bg-primary-soft">
          <Icon name="alert-triangle" size="xs" color="primary-text" />
        </View>
      )}
      <Text
        variant="microStrong"
        color={isSelected ? 'foreground' : 'muted-foreground'}
        className="text-center"
      >
        {pageNumber}
      </Text>
    </Pressable>
  );
}

/** The placeholder for a page that has text and no image. */
function TextLines(): ReactNode {
  return (
    <View className="flex-1 justify-center gap-[5px] px-2">
      <View className="h-[3px] w-3/5 rounded-full bg-muted-foreground" />
      <View className="gap-[5px] opacity-40">
        <View className="h-[3px] rounded-full bg-muted-foreground" />
        <View className="h-[3px] w-11/12 rounded-full bg-muted-foreground" />
        <View className="h-[3px] rounded-full bg-muted-foreground" />
        <View className="h-[3px] w-2/3 rounded-full bg-muted-foreground" />
        <View className="h-[3px] rounded-full bg-muted-foreground" />
        <View className="h-[3px] w-5/6 rounded-full bg-muted-foreground" />
      </View>
    </View>
  );
}
